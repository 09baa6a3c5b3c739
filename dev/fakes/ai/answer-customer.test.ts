import { createKnowledge } from '@tafaddal/functions/src/features/auto-reply/knowledge';
import { expect, it } from 'vitest';
import { answerCustomer } from './answer-customer';

const { instructions } = createKnowledge(
  {
    name: 'متجر',
    hours: [{ day: 0, open: '08:00', close: '20:00' }],
    businessInfo: 'محل ورد. العنوان: شارع الملك فهد.',
  },
  [
    { id: 'hours', question: 'Opening hours?', answer: '9 to 5' },
    { id: 'bouquet', question: 'كم سعر الباقة؟', answer: 'الباقة بـ 80 ريالاً.' },
    { id: 'delivery', question: 'هل عندكم توصيل؟', answer: 'نعم، بـ 15 ريالاً.' },
  ],
);

function askQuestion(message: string, currentTopicSourceIds: string[] = []) {
  return answerCustomer([
    { role: 'system', content: instructions },
    { role: 'user', content: JSON.stringify({ message, currentTopicSourceIds }) },
  ]);
}

it.each([
  'What are your opening hours?',
  'When do you open?',
  'السلام عليكم، متى تفتحون؟',
  'ما هي ساعات العمل؟',
  'شو دوامكم',
])('answers "%s" in Arabic from an English entry', (message) => {
  expect(askQuestion(message)).toEqual({ decision: 'answer', reply: 'حسب معلوماتنا: 9 إلى 5', sourceIds: ['hours'] });
});

it.each([
  ['بكم الباقه', 'answer', ['bouquet']],
  ['Do you deliver?', 'answer', ['delivery']],
  ['وين موقعكم؟', 'answer', ['businessInfo']],
  ['مرحبا', 'greeting', []],
  ['كم سعر الشوكولاتة؟', 'handover', []],
  ['أبغى أطلب باقة', 'handover', []],
])('decides "%s" as %s', (message, decision, sourceIds) => {
  expect(askQuestion(message)).toMatchObject({ decision, sourceIds });
});

it('answers a follow-up from the current topic', () => {
  expect(askQuestion('وبكم؟', ['delivery'])).toMatchObject({ sourceIds: ['delivery'] });
});
