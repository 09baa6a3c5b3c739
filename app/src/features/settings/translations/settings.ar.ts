import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { settingsEn } from './settings.en';

export const settingsAr: ArabicTranslations<typeof settingsEn> = {
  groups: { business: 'نشاطك', replies: 'الرد على العملاء', team: 'الفريق والبيانات' },
  descriptions: {
    Profile: 'الإشعارات واللغة والمظهر والاسم',
    BusinessSettings: 'ساعات العمل والعطل وحدّ الانتظار',
    Catalog: 'ما تقدّمه وأسعاره وما يتوفر منه',
    SavedReplies: 'نصوص وملفات يرسلها فريقك كثيراً',
    Faq: 'الأجوبة التي يرد بها المساعد على العملاء',
    Channels: 'من أين يراسلك عملاؤك',
    AiSettings: 'تشغيل المساعد، وما يُرسَل إليه',
    Team: 'الموظفون وصلاحياتهم',
    Storage: 'المساحة المستخدمة وحذف الملفات القديمة',
    AuditLog: 'من غيّر ماذا ومتى',
  },
  clinicBusinessDescription: 'ساعات العمل والعطل وتذكير المرضى',
  editName: 'تعديل الاسم',
  account: 'الحساب',
  licenses: 'تراخيص البرمجيات المفتوحة',
  language: { title: 'اللغة', restartHint: 'يُعاد تشغيل التطبيق عند تغييرها.' },
  appearance: { title: 'المظهر', system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
};
