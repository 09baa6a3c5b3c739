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
  chart: {
    title: '{{metric}} per day',
    range: '{{from}} – {{to}}',
    dayValue: '{{date}}: {{value}}',
    empty: 'Nothing in this period yet. Figures appear as customers write to you.',
  },
  performance: {
    title: 'Team performance',
    description: 'Conversations handled and first response time for each employee',
    conversations: 'Conversations handled',
    medianFirstResponse: 'Median first response',
    formerMember: 'Former member',
    emptyTitle: 'No staff replies in this period',
    emptyMessage: 'An employee appears here after their first reply to a customer. Try a longer period.',
  },
} as const;
