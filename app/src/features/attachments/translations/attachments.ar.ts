import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { attachmentsEn } from './attachments.en';

export const attachmentsAr: ArabicTranslations<typeof attachmentsEn> = {
  units: { gigabytes: '{{amount}} غيغابايت', megabytes: '{{amount}} ميغابايت', kilobytes: '{{amount}} كيلوبايت' },
  notice: {
    warning: 'مساحة التخزين تكاد تمتلئ.',
    full: 'امتلأت مساحة التخزين، فلا تُحفظ الملفات الجديدة.',
    action: 'توفير مساحة',
  },
  usage: {
    title: 'المساحة المستخدمة',
    amount: '{{used}} من {{quota}}',
    normal: 'الصور والرسائل الصوتية والفيديو والمستندات في محادثاتك.',
    warning: 'إذا امتلأت فلن تُحفظ الصور والرسائل الصوتية الجديدة. الرسائل النصية لا تتأثر.',
    full: 'الصور والرسائل الصوتية الجديدة لا تُحفظ. وفّر مساحة وسنجلب ما وصل في آخر 7 أيام.',
  },
  oldFiles: {
    title: 'حذف الملفات القديمة',
    description: 'تبقى المحادثات ونصوصها، وتُحذف الملفات فقط.',
    ages: { days365: 'سنة', days180: '6 أشهر', days90: '3 أشهر', days30: 'شهر' },
    olderThan: 'أقدم من {{age}}',
    fileCount_zero: 'لا ملفات',
    fileCount_one: 'ملف واحد',
    fileCount_two: 'ملفان',
    fileCount_few: '{{amount}} ملفات',
    fileCount_many: '{{amount}} ملفاً',
    fileCount_other: '{{amount}} ملف',
    totals: '{{files}} · {{size}}',
    none: 'لا ملفات',
    deleteLabel: 'حذف الملفات الأقدم من {{age}}',
    confirmTitle: 'حذف الملفات الأقدم من {{age}}؟',
    confirmMessage: 'سيُحذف {{files}} عند الفريق كله، وتتوفر {{size}}. لا يمكن التراجع عن ذلك.',
    deleting: 'جارٍ الحذف… يمكنك مغادرة هذه الشاشة.',
  },
  picker: {
    photos: 'صورة',
    camera: 'الكاميرا',
    document: 'مستند',
    cameraDenied: 'اسمح باستخدام الكاميرا من إعدادات جهازك، ثم حاول من جديد.',
    attachment_type_unsupported: 'لا يمكن إرسال {{name}} هنا. استخدم ملف PDF أو صورة.',
    attachment_too_large: 'حجم {{name}} أكبر من {{megabytes}} ميغابايت. اختر ملفاً أصغر.',
    photo_unreadable: 'تعذّر فتح الصورة {{name}}. احفظها أولاً بصيغة JPEG أو PNG.',
  },
};
