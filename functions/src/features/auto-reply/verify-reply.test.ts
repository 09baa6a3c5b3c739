import { expect, it } from 'vitest';
import { createKnowledge } from './knowledge';
import { verifyReply } from './verify-reply';

const knowledge = createKnowledge(
  { name: 'متجر الياسمين', hours: [{ day: 0, open: '09:00', close: '17:00' }], businessInfo: 'هاتفنا 0112345678' },
  [
    { id: 'delivery', question: 'هل عندكم توصيل؟', answer: 'التوصيل بـ 15 ريالاً.' },
    { id: 'wrapping', question: 'هل تغلفون الهدايا؟', answer: 'التغليف بـ 20 ريالاً.' },
  ],
);
const PLACEHOLDERS = { '[NUMBER_1]': '0112345678', '[NUMBER_2]': '0559876543' };

const verifyAnswer = (reply: string, sourceIds: string[]) =>
  verifyReply({ decision: 'answer', reply, sourceIds }, knowledge, PLACEHOLDERS);

it('accepts an answer from the opening hours', () => {
  expect(verifyAnswer('نفتح الأحد من 9 صباحاً إلى 5 مساءً.', ['businessInfo', 'businessInfo'])).toEqual({
    type: 'answer',
    text: 'نفتح الأحد من 9 صباحاً إلى 5 مساءً.',
    sourceIds: ['businessInfo'],
  });
});

it('resolves a placeholder whose value the business wrote too', () => {
  expect(verifyAnswer('نعم، رقمنا [NUMBER_1]', ['businessInfo'])).toMatchObject({ text: 'نعم، رقمنا 0112345678' });
});

it.each([
  ['cites no source', 'نعم، نوصل.', []],
  ['cites an unknown source beside a known one', 'التوصيل بـ 15 ريالاً.', ['delivery', 'constructor']],
  ['takes a price from a source that it does not cite', 'التوصيل بـ 20 ريالاً.', ['delivery']],
  ['repeats a number that only the customer wrote', 'نعم، رقمنا [NUMBER_2]', ['businessInfo']],
  ['invents a placeholder', 'تواصل معنا على الرقم التالي من فضلك [NUMBER_9]', ['businessInfo']],
  ['is blank', ' \n', ['delivery']],
  ['exceeds the length of a message', 'نعم '.repeat(1100), ['delivery']],
])('rejects an answer that %s', (_description, reply, sourceIds) => {
  expect(verifyAnswer(reply, sourceIds)).toEqual({ type: 'handover', reason: 'unverified_answer' });
});

it('replaces the text of a greeting', () => {
  expect(
    verifyReply({ decision: 'greeting', reply: 'أهلاً، لك خصم 90%', sourceIds: ['delivery'] }, knowledge, {}),
  ).toEqual({
    type: 'answer',
    text: 'حيّاك الله! يسعدنا خدمتك، تفضّل بأي سؤال.',
    sourceIds: [],
  });
});

it.each([
  ['needs_person', 'needs_person'],
  ['any other text', 'no_answer'],
])('maps the handover code "%s" to reason %s', (reply, reason) => {
  expect(verifyReply({ decision: 'handover', reply, sourceIds: [] }, knowledge, {})).toEqual({
    type: 'handover',
    reason,
  });
});
