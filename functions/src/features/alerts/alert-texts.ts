import { MINUTE_MS, type Conversation, type Locale } from '@tafaddal/domain';

const MAX_LISTED_COUNT = 10;

const TEXTS = {
  ar: {
    getTitle: (count: number, projectName: string) =>
      count === 1 ? `عميل ينتظر الرد في ${projectName}` : `عملاء ينتظرون الرد في ${projectName} (${count})`,
    getLine: (customer: string, duration: string) => `${customer} — مدة الانتظار: ${duration}`,
    getRemainder: (count: number) => `محادثات أخرى تنتظر: ${count}`,
    unnamedCustomer: 'عميل بلا اسم',
    linkLabel: 'افتح قائمة الانتظار',
    footnote: 'يمكنك إيقاف هذه الرسائل من إعدادات الإشعارات في تفضّل.',
  },
  en: {
    getTitle: (count: number, projectName: string) =>
      count === 1 ? `A customer is waiting at ${projectName}` : `${count} customers are waiting at ${projectName}`,
    getLine: (customer: string, duration: string) => `${customer} has waited ${duration}`,
    getRemainder: (count: number) => `And ${count} more`,
    unnamedCustomer: 'A customer',
    linkLabel: 'Open the waiting list',
    footnote: 'You can turn these e-mails off in your notification settings in Tafaddal.',
  },
};

interface AlertText {
  title: string;
  lines: string[];
  linkLabel: string;
  footnote: string;
}

/** Names who is waiting and for how long. It holds no message text, because mail and push leave the product. */
export function composeAlertText(
  locale: Locale,
  { projectName, conversations, now }: { projectName: string; conversations: Conversation[]; now: Date },
): AlertText {
  const { getTitle, getLine, getRemainder, unnamedCustomer, linkLabel, footnote } = TEXTS[locale];
  const minuteFormat = new Intl.NumberFormat(`${locale}-u-nu-latn`, {
    style: 'unit',
    unit: 'minute',
    unitDisplay: 'long',
  });
  const lines = conversations.slice(0, MAX_LISTED_COUNT).map(({ customerName, customerPhone, waitingSince }) => {
    const waitMs = now.getTime() - (waitingSince ?? now).getTime();
    // The isolate keeps the + of a phone number on its left in Arabic text.
    const customer = customerName ?? (customerPhone ? `\u2066${customerPhone}\u2069` : unnamedCustomer);
    return getLine(customer, minuteFormat.format(Math.floor(waitMs / MINUTE_MS)));
  });
  if (conversations.length > MAX_LISTED_COUNT) lines.push(getRemainder(conversations.length - MAX_LISTED_COUNT));
  return { title: getTitle(conversations.length, projectName), lines, linkLabel, footnote };
}
