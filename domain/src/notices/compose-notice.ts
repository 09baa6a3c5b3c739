import type { Appointment } from '../appointments/appointment';
import type { TemplateUse } from '../conversations/message';
import { getOrderCurrency, type Order, type OrderItem, type OrderStatus } from '../orders/order';
import { getLocalDate, getLocalTime } from '../projects/local-date';
import type { Project } from '../projects/project';
import { formatArabicDate, formatArabicPrice, formatArabicTime } from '../text/arabic-format';
import { normalizeLine } from '../text/normalize';
import { NOTICE_LANGUAGE, NOTICE_TEMPLATE_PREFIX, NOTICE_TEMPLATES, type NoticeKind } from './notice-templates';

/** Keeps the rendered template within Meta's 1,024 characters. */
const MAX_ITEMS_LENGTH = 450;

const ORDER_NOTICE_KINDS: Record<OrderStatus, NoticeKind | null> = {
  new: 'order_confirmed',
  preparing: 'order_confirmed',
  ready: 'order_ready',
  delivered: null,
  cancelled: 'order_cancelled',
};

const FULFILLMENT_NOUNS = { pickup: 'استلام', delivery: 'توصيل' };

/** One message in both of its forms: `text` within the reply window, and `template` outside it. */
export interface RecordNotice {
  kind: NoticeKind;
  text: string;
  template: TemplateUse;
}

function createNotice(kind: NoticeKind, values: string[]): RecordNotice {
  // Meta refuses a parameter that has a line break, a tab or a run of spaces.
  const parameters = values.map(normalizeLine);
  const text = NOTICE_TEMPLATES[kind].body.replace(/\{\{(\d)\}\}/g, (_, position) => parameters[position - 1] ?? '');
  return { kind, text, template: { name: NOTICE_TEMPLATE_PREFIX + kind, language: NOTICE_LANGUAGE, parameters } };
}

/** Names no relative day, because the customer may read it days later. */
function formatDateTime(instant: Date, { timezone }: Project, now: Date): string {
  const date = formatArabicDate(getLocalDate(instant, timezone), getLocalDate(now, timezone));
  return `${date} الساعة ${formatArabicTime(getLocalTime(instant, timezone))}`;
}

function formatItems(items: OrderItem[]): string {
  const labels: string[] = [];
  for (const { qty, unit, name } of items) {
    const label = `${qty} ${unit || '×'} ${name}`;
    if ([...labels, label].join('، ').length > MAX_ITEMS_LENGTH) return [...labels, 'وأصناف أخرى'].join('، ');
    labels.push(label);
  }
  return labels.join('، ');
}

export function getOrderNoticeKind(status: OrderStatus): NoticeKind | null {
  return ORDER_NOTICE_KINDS[status];
}

/** `number` is a placeholder in the preview of an order that is not saved yet. */
export function composeOrderNotice(
  kind: NoticeKind,
  order: Pick<Order, 'items' | 'total' | 'currency' | 'dueAt' | 'fulfillment'> & { number: number | string },
  project: Project,
  now: Date,
): RecordNotice {
  const values = [project.name, String(order.number)];
  const noun = order.fulfillment && FULFILLMENT_NOUNS[order.fulfillment];
  if (kind === 'order_ready') values.push(noun ? `جاهزاً لل${noun}` : 'جاهزاً');
  if (kind === 'order_confirmed') {
    const due = order.dueAt ? formatDateTime(order.dueAt, project, now) : 'نبلغك عند الجاهزية';
    const total = formatArabicPrice(order.total, getOrderCurrency(order, project));
    values.push(formatItems(order.items), total, noun ? `${due} (${noun})` : due);
  }
  return createNotice(kind, values);
}

/** Null for an appointment that has started. */
export function getAppointmentNoticeKind(
  { status, start, isMoved }: Pick<Appointment, 'status' | 'start' | 'isMoved'>,
  now: Date,
): NoticeKind | null {
  if (start <= now) return null;
  if (status === 'cancelled') return 'appointment_cancelled';
  return isMoved ? 'appointment_moved' : 'appointment_confirmed';
}

/** Omits the service, because a locked phone shows the message to anyone. */
export function composeAppointmentNotice(
  kind: NoticeKind,
  { start, staffName }: { start: Date; staffName: string | undefined },
  project: Project,
  now: Date,
): RecordNotice {
  return createNotice(kind, [project.name, formatDateTime(start, project, now), staffName?.trim() || 'فريقنا']);
}
