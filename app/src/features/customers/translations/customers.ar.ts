import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { customersEn } from './customers.en';

export const customersAr: ArabicTranslations<typeof customersEn> = {
  unnamed: {
    whatsapp: 'عميل واتساب',
    instagram: 'عميل إنستغرام',
    messenger: 'عميل ماسنجر',
    webchat: 'زائر الموقع',
    other: 'عميل بدون اسم',
  },
  searchPlaceholder: 'ابحث بالاسم أو الرقم',
  noMatch: 'لا يوجد عميل بهذا الاسم أو الرقم',
  newCustomer: 'عميل جديد',
  details: 'بيانات العميل',
  editCustomer: 'تعديل البيانات',
  name: 'الاسم',
  phone: 'رقم الهاتف',
  phoneHint: 'رقم محلي، أو مع رمز الدولة.',
  call: 'اتصال',
  firstSeen: 'أول تواصل: {{date}}',
  openConversation: 'فتح المحادثة',
  showOlder: 'عرض الأقدم',
  erasedCustomer: 'عميل محذوف',
  erasure: {
    action: 'حذف العميل وبياناته',
    title: 'حذف بيانات {{name}}؟',
    deleted:
      'يُحذف الاسم والرقم والمحادثات والملفات عند الفريق كله، ولا يمكن التراجع. إن راسلكم العميل مجدداً ظهر عميلاً جديداً.',
    kept: {
      shop: 'تبقى من طلباته أرقامها ومبالغها فقط، ولا تُلغى الطلبات المفتوحة.',
      clinic: 'يبقى من مواعيده الوقت والموظف والحالة فقط، ولا تُلغى المواعيد القادمة.',
    },
    confirm: 'حذف نهائي',
    done: 'حُذف العميل، ويجري حذف بقية بياناته.',
  },
  picker: {
    label: 'العميل',
    title: 'اختر العميل',
    required: 'اختر عميلاً أو أضف عميلاً جديداً.',
    prompt: 'ابحث عن العميل',
    promptHint: 'اكتب جزءاً من الاسم أو رقم الهاتف.',
    noMatchHint: 'تأكد من الكتابة، أو أضفه عميلاً جديداً.',
  },
  errors: {
    phone_invalid: 'رقم الهاتف غير صحيح. تأكد منه أو أضف رمز الدولة.',
    phone_in_use: 'هذا الرقم مسجّل لعميل آخر.',
    customer_blocked: 'هذا العميل محظور. ألغِ الحظر أولاً.',
    customer_outside_scope: 'لهذا العميل محادثة خارج صلاحياتك. اطلب ذلك من المالك.',
    customer_merge_limit_reached: 'بلغ هذا العميل الحد الأقصى لعمليات الدمج.',
    customer_notes_too_long: 'الملاحظتان معاً أطول من المسموح. اختصر إحداهما ثم أعد الدمج.',
    customer_phone_required: 'أضف رقم هاتف العميل أولاً.',
    customer_name_or_phone_required: 'اكتب اسم العميل أو رقم هاتفه.',
  },
};
