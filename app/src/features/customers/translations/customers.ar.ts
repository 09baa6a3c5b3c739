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
  editCustomer: 'تعديل البيانات',
  name: 'الاسم',
  phone: 'رقم الهاتف',
  phoneHint: 'رقم محلي، أو مع رمز الدولة.',
  call: 'اتصال',
  firstSeen: 'أول تواصل: {{date}}',
  openConversation: 'فتح المحادثة',
  showOlder: 'عرض الأقدم',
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
    customer_name_or_phone_required: 'اكتب اسم العميل أو رقم هاتفه.',
  },
};
