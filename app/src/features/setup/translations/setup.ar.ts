import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { setupEn } from './setup.en';

export const setupAr: ArabicTranslations<typeof setupEn> = {
  title: 'الخطوات الأولى',
  progress: '{{doneCount}} من {{stepCount}}',
  resume: 'إكمال',
  completed: 'اكتملت',
  steps: {
    channel: 'ربط قناتك الأولى',
    answers: 'كتابة أجوبتك',
    assistant: 'السماح بالرد الآلي',
    preview: 'تجربة سؤال',
    notifications: 'السماح بالإشعارات',
    team: 'دعوة موظفيك',
  },
  hints: {
    awaitingMessage: 'أرسل إليها الآن رسالة كما يفعل العميل، لتتأكد أنها تعمل.',
    assistantOff: 'وافقت عليه، وبقي تشغيله في إحدى قنواتك.',
  },
};
