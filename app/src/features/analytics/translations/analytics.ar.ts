import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { analyticsEn } from './analytics.en';

export const analyticsAr: ArabicTranslations<typeof analyticsEn> = {
  title: 'التحليلات',
  period: 'الفترة',
  periods: { days7: '7 أيام', days30: '30 يوماً', days90: '90 يوماً' },
  metricPicker: 'الرقم المعروض في الرسم',
  metrics: {
    conversations: 'المحادثات',
    newCustomers: 'العملاء الجدد',
    assistantResolved: 'أنجزها المساعد',
    handovers: 'حُوّلت إلى موظف',
  },
  previous: 'الفترة السابقة: {{value}}',
  chart: {
    title: '{{metric}} حسب اليوم',
    range: 'من {{from}} إلى {{to}}',
    dayValue: '{{date}}: {{value}}',
    empty: 'لا شيء في هذه الفترة بعد. تظهر الأرقام عندما يراسلك العملاء.',
  },
  performance: {
    title: 'أداء الفريق',
    description: 'عدد المحادثات وسرعة أول رد لكل موظف',
    conversations: 'محادثات تولّاها',
    medianFirstResponse: 'وسيط زمن أول رد',
    formerMember: 'عضو سابق',
    emptyTitle: 'لا ردود من الموظفين في هذه الفترة',
    emptyMessage: 'يظهر الموظف هنا بعد أول رد له على عميل. جرّب فترة أطول.',
  },
};
