import { expect, it } from 'vitest';
import { createQuickReplySearch, fillCustomerName } from './quick-replies';

it.each([
  ['أهلاً {الاسم}، تفضّل', 'عبد الرحمن سالم', 'أهلاً عبد الرحمن، تفضّل'],
  ['أهلاً يا {الإسم}، تفضّل', '🌸 سلمى', 'أهلاً يا سلمى، تفضّل'],
  ['أهلاً يا {الاسم}، تفضّل', null, 'أهلاً، تفضّل'],
  ['Hi {{ Name }}!', 'A$&b Smith', 'Hi A$&b!'],
  ['{name}, welcome', '❤️', 'welcome'],
  ['Use {code}', 'Omar', 'Use {code}'],
])('fills %j for customerName=%j', (text, customerName, expected) => {
  expect(fillCustomerName(text, customerName)).toBe(expected);
});

it('ranks shortcuts before texts and the FAQ, and marks a file that the channel refuses', () => {
  const savedReplies = [
    { id: 'text', shortcut: 'دفع', text: 'حوّل إلى الآيبان 1', attachment: null },
    { id: 'prefix', shortcut: 'ايبان 12', text: '', attachment: { mime: 'text/plain' } },
    { id: 'exact', shortcut: 'آيبان 1', text: '', attachment: { mime: 'application/pdf' } },
    { id: 'other', shortcut: 'شكر', text: 'شكراً', attachment: null },
  ];
  const faqEntries = [{ id: 'entry', question: 'ما رقم الايبان؟', answer: 'الرقم هو 1' }];
  expect(createQuickReplySearch(savedReplies, faqEntries, { channelKind: 'instagram' })('/أيبان ١')).toMatchObject([
    { title: 'آيبان 1', isSendable: true },
    { title: 'ايبان 12', isSendable: false },
    { title: 'دفع' },
    { source: 'faq' },
  ]);
});
