import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { settingsEn } from './settings.en';

export const settingsAr: ArabicTranslations<typeof settingsEn> = {
  groups: { business: 'نشاطك', replies: 'الرد على العملاء', team: 'الفريق والبيانات' },
  descriptions: {
    Profile: 'الاسم واللغة والإشعارات والحساب',
    BusinessSettings: 'البيانات وساعات العمل وحد الانتظار',
    Catalog: 'ما تقدّمه وأسعاره وما يتوفر منه',
    SavedReplies: 'نصوص وملفات يرسلها فريقك كثيراً',
    Faq: 'الأجوبة التي يرد بها المساعد على العملاء',
    Channels: 'من أين يراسلك عملاؤك',
    AiSettings: 'موافقتك، وما الذي يُرسَل',
    Team: 'الموظفون وصلاحياتهم',
    Storage: 'المساحة المستخدمة وحذف الملفات القديمة',
    AuditLog: 'من غيّر ماذا ومتى',
  },
  editName: 'تعديل الاسم',
  account: 'الحساب',
  language: { title: 'اللغة', restartHint: 'يُعاد تشغيل التطبيق عند تغييرها.' },
  appearance: { title: 'المظهر', system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
};
