import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { channelsEn } from './channels.en';

export const channelsAr: ArabicTranslations<typeof channelsEn> = {
  errors: {
    channel_credentials_invalid: 'لم تقبل ميتا هذه البيانات. تأكد من المعرّف ورمز الوصول.',
    channel_already_connected: 'هذا الحساب مربوط بمشروع من قبل.',
    channel_disconnected: 'هذه القناة غير مربوطة. أعد ربطها من الإعدادات.',
    channel_limit_reached: 'وصل المشروع إلى الحد الأقصى من القنوات.',
    channel_provider_unavailable: 'ميتا لا تستجيب الآن. حاول مرة أخرى بعد قليل.',
  },
};
