import { REMINDER_BUTTONS } from '../appointments/reminder';
import type { ProjectType } from '../projects/project';

export const NOTICE_TEMPLATE_PREFIX = 'tafaddal_';
export const NOTICE_LANGUAGE = 'ar';

export interface NoticeTemplate {
  projectType: ProjectType;
  /** Meta refuses a body that starts or ends with a parameter, or has few words for each. */
  body: string;
  /** One for each parameter, for Meta's review. */
  examples: string[];
  buttons?: string[];
}

const TIME_EXAMPLE = 'الخميس 14 يناير الساعة 5:00 مساءً';
const ORDER_EXAMPLES = ['متجر النور', '1001'];
const APPOINTMENT_EXAMPLES = ['عيادة الابتسامة', TIME_EXAMPLE, 'د. عمر'];

const TEMPLATES = {
  order_confirmed: {
    projectType: 'shop',
    body: 'تم تأكيد طلبك لدى {{1}}.\nرقم الطلب: {{2}}\nالأصناف: {{3}}\nالمجموع: {{4}}\nموعد التسليم: {{5}}\nلتعديل الطلب، يمكنك الرد على هذه الرسالة.',
    examples: [...ORDER_EXAMPLES, '2 كيلو كنافة', '16 د.أ', `${TIME_EXAMPLE} (توصيل)`],
  },
  order_ready: {
    projectType: 'shop',
    body: 'طلبك لدى {{1}} رقم {{2}} أصبح {{3}}.\nلأي استفسار عن الطلب، يمكنك الرد على هذه الرسالة.',
    examples: [...ORDER_EXAMPLES, 'جاهزاً للاستلام'],
  },
  order_cancelled: {
    projectType: 'shop',
    body: 'تم إلغاء طلبك لدى {{1}} رقم {{2}}.\nلأي استفسار عن الطلب، يمكنك الرد على هذه الرسالة.',
    examples: ORDER_EXAMPLES,
  },
  appointment_confirmed: {
    projectType: 'clinic',
    body: 'تم تأكيد موعدك لدى {{1}} يوم {{2}} مع {{3}}.\nلتغيير الموعد، يمكنك الرد على هذه الرسالة.',
    examples: APPOINTMENT_EXAMPLES,
  },
  appointment_moved: {
    projectType: 'clinic',
    body: 'تم تغيير موعدك لدى {{1}} إلى يوم {{2}} مع {{3}}.\nإذا لم يناسبك الموعد الجديد، يمكنك الرد على هذه الرسالة.',
    examples: APPOINTMENT_EXAMPLES,
  },
  appointment_cancelled: {
    projectType: 'clinic',
    body: 'تم إلغاء موعدك لدى {{1}} يوم {{2}} مع {{3}}.\nلأي استفسار عن الموعد، يمكنك الرد على هذه الرسالة.',
    examples: APPOINTMENT_EXAMPLES,
  },
  appointment_reminder: {
    projectType: 'clinic',
    body: 'نذكّرك بموعدك لدى {{1}} يوم {{2}} مع {{3}}.\nيرجى تأكيد حضورك أو طلب تغيير الموعد.',
    examples: APPOINTMENT_EXAMPLES,
    buttons: Object.values(REMINDER_BUTTONS),
  },
} satisfies Record<string, NoticeTemplate>;

export type NoticeKind = keyof typeof TEMPLATES;

/** The messages about a record. Meta keeps the body that it approved, so another body needs another kind. */
export const NOTICE_TEMPLATES: Record<NoticeKind, NoticeTemplate> = TEMPLATES;

/** `missing`: the provider refused to create it. */
export type TemplateStatus = 'approved' | 'pending' | 'rejected' | 'paused' | 'missing';

export function listNoticeKinds(projectType: ProjectType): NoticeKind[] {
  return (Object.keys(TEMPLATES) as NoticeKind[]).filter((kind) => TEMPLATES[kind].projectType === projectType);
}
