import type { analyticsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const analyticsEn = {
  title: 'Analytics',
  period: 'Period',
  periods: { days7: '7 days', days30: '30 days', days90: '90 days' },
  metricPicker: 'Figure shown in the chart',
  metrics: {
    conversations: 'Conversations',
    newCustomers: 'New customers',
    assistantResolved: 'Resolved by the assistant',
    handovers: 'Handed over to staff',
  },
  previous: 'Previous period: {{value}}',
  resolvedSplit: '{{alone}} alone · {{withStaff}} with a staff reply',
  stale: 'Could not refresh. Last updated: {{time}}.',
  sales: {
    title: 'Sales',
    unpaid: 'Unpaid now',
    unpaidOrders: 'Orders, of any date: {{value}}',
    bestSellers: 'Best sellers',
    orderCount: 'Orders',
    quantity: 'Quantity',
    truncated: 'Best sellers cover the latest {{limit}} orders of this period.',
  },
  visits: { title: 'Completed visits', noShowRate: 'No-show rate' },
  export: {
    action: 'Export',
    title: 'Export to Excel',
    kind: 'What to export',
    kinds: { orders: 'Orders', appointments: 'Appointments', customers: 'Customers' },
    from: 'From',
    to: 'To',
    hints: {
      orders: 'The file lists the orders created in this period, and their items.',
      appointments: 'The file lists the appointments that fall in this period.',
      customers: 'The file lists everyone whose first contact was in this period.',
    },
    audited: 'The export is logged under your name.',
    endBeforeStart: 'The end is before the start.',
    empty: 'There is nothing to export in this period. Choose another.',
  },
  errors: {
    export_too_large: 'This period has too many records for one file. Choose a shorter one.',
  } satisfies ErrorTranslations<typeof analyticsErrors>,
  chart: {
    title: '{{metric}} per day',
    range: '{{from}} – {{to}}',
    dayValue: '{{date}}: {{value}}',
    empty: 'Nothing in this period yet. Figures appear as customers write to you.',
  },
  performance: {
    title: 'Team performance',
    description: 'Conversations and reply times',
    conversations: 'Conversations handled',
    medianFirstResponse: 'Typical time to first reply',
    formerMember: 'Former member',
    emptyTitle: 'No staff replies in this period',
    emptyMessage: 'An employee appears here after their first reply to a customer. Try a longer period.',
  },
} as const;
