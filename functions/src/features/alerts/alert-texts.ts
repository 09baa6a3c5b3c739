import {
  applyProjectWording,
  isUrgent,
  MINUTE_MS,
  type Conversation,
  type Locale,
  type NotificationKind,
  type PushPayload,
} from '@tafaddal/domain';
import type { NotifyingProject } from './tasks';

const MAX_LISTED_COUNT = 10;

const TEXTS = {
  ar: {
    getTitle: (count: number, { name, type }: NotifyingProject) =>
      count === 1
        ? `${applyProjectWording('عميل ينتظر الرد في', type)} ${name}`
        : `${applyProjectWording('عملاء ينتظرون الرد في', type)} ${name} (${count})`,
    getLine: (customer: string, duration: string) => `${customer} — مدة الانتظار: ${duration}`,
    getRemainder: (count: number) => `محادثات أخرى تنتظر: ${count}`,
    unnamedCustomer: 'عميل بدون اسم',
    linkLabel: 'افتح قائمة الانتظار',
    footnote: 'يمكنك إيقاف هذه الرسائل من إعدادات الإشعارات في تفضّل.',
    titles: {
      urgent: 'عاجل: عميل يحتاج إلى موظف',
      handovers: 'عميل يحتاج إلى موظف',
      assignments: 'أُسندت إليك محادثة',
      messages: 'رسالة جديدة',
      failedReplies: 'تعذّر إرسال ردّك',
    },
    test: { title: 'إشعار تجريبي', body: 'إشعارات تفضّل تصل إلى هذا الجهاز.' },
  },
  en: {
    getTitle: (count: number, { name, type }: NotifyingProject) =>
      `${applyProjectWording(count === 1 ? 'A customer is' : `${count} customers are`, type)} waiting at ${name}`,
    getLine: (customer: string, duration: string) => `${customer} has waited ${duration}`,
    getRemainder: (count: number) => `And ${count} more`,
    unnamedCustomer: 'A customer',
    linkLabel: 'Open the waiting list',
    footnote: 'You can turn these emails off in your notification settings in Tafaddal.',
    titles: {
      urgent: 'Urgent: a customer needs a person',
      handovers: 'A customer needs a person',
      assignments: 'Assigned to you',
      messages: 'New message',
      failedReplies: 'Your reply failed',
    },
    test: { title: 'Test notification', body: 'Notifications from Tafaddal reach this device.' },
  },
};

interface AlertText {
  title: string;
  lines: string[];
  linkLabel: string;
  footnote: string;
}

type NotificationText = Pick<PushPayload, 'title' | 'body'>;

function getCustomerLabel({ customerName, customerPhone }: Conversation, unnamedCustomer: string): string {
  // The isolate keeps the + of a phone number on its left in Arabic text.
  return customerName ?? (customerPhone ? `\u2066${customerPhone}\u2069` : unnamedCustomer);
}

/** Names who is waiting and for how long. It holds no message text, because mail and push leave the product. */
export function composeAlertText(
  locale: Locale,
  { project, conversations, now }: { project: NotifyingProject; conversations: Conversation[]; now: Date },
): AlertText {
  const { getTitle, getLine, getRemainder, linkLabel, footnote, unnamedCustomer } = applyProjectWording(
    TEXTS[locale],
    project.type,
  );
  const minuteFormat = new Intl.NumberFormat(`${locale}-u-nu-latn`, {
    style: 'unit',
    unit: 'minute',
    unitDisplay: 'long',
  });
  const lines = conversations.slice(0, MAX_LISTED_COUNT).map((conversation) => {
    const waitMs = now.getTime() - (conversation.waitingSince ?? now).getTime();
    return getLine(
      getCustomerLabel(conversation, unnamedCustomer),
      minuteFormat.format(Math.floor(waitMs / MINUTE_MS)),
    );
  });
  if (conversations.length > MAX_LISTED_COUNT) lines.push(getRemainder(conversations.length - MAX_LISTED_COUNT));
  return { title: getTitle(conversations.length, project), lines, linkLabel, footnote };
}

/** Names the event, the project and the customer, and holds no message text either. */
export function composeNotificationText(
  locale: Locale,
  {
    kind,
    project,
    conversation,
    now,
  }: { kind: NotificationKind; project: NotifyingProject; conversation: Conversation; now: Date },
): NotificationText {
  const { titles, unnamedCustomer } = applyProjectWording(TEXTS[locale], project.type);
  const urgentTitle = isUrgent(conversation) && kind !== 'failedReplies' ? `${titles.urgent} · ${project.name}` : null;
  if (kind !== 'waitAlerts') {
    return {
      title: urgentTitle ?? `${titles[kind]} · ${project.name}`,
      body: getCustomerLabel(conversation, unnamedCustomer),
    };
  }
  const { title, lines } = composeAlertText(locale, { project, conversations: [conversation], now });
  return { title: urgentTitle ?? title, body: lines.join('\n') };
}

export function getTestNotificationText(locale: Locale): NotificationText {
  return TEXTS[locale].test;
}
