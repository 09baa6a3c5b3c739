import { createKnowledge } from '@tafaddal/functions/src/features/auto-reply/knowledge';
import { expect, it } from 'vitest';
import { answerCustomer, createModelPlan } from './answer-customer';

const { instructions } = createKnowledge(
  { name: 'متجر', hours: [], businessInfo: 'محل ورد.\n\nالعنوان: شارع الملك فهد.' },
  [
    { id: 'hours', question: 'Opening hours?', answer: '9 to 5' },
    { id: 'delivery', question: 'هل عندكم توصيل؟', answer: 'نعم، بـ 15 ريالاً.' },
  ],
  [{ id: 'bouquet', name: 'باقة', price: 80, unit: '', soldByWeight: false }],
);

it.each([
  ['When do you open?', { faqIds: ['hours'] }],
  ['السلام عليكم، متى تفتحون؟', { faqIds: ['hours'], courtesy: 'salam' }],
  ['فاتحين الجمعة؟', { hours: '2030-01-18' }],
  [
    'بكم ٢ باقة ووين موقعكم؟ Do you deliver?',
    { prices: [{ id: 'bouquet', qty: 2 }], infoIndexes: [2], faqIds: ['delivery'] },
  ],
  ['وبكم؟', { faqIds: ['delivery'] }],
  ['مرحبا', { courtesy: 'greeting' }],
  ['كم سعر الشوكولاتة؟', { handover: 'no_answer' }],
  [
    'أبغى أطلب باقة',
    { handover: 'needs_person', draft: { ...createModelPlan().draft, items: [{ id: 'bouquet', qty: 0 }] } },
  ],
  ['النزيف مستمر', { handover: 'urgent' }],
])('plans the reply to "%s"', (message, choices) => {
  const userContent = { message, currentTopicSourceIds: ['delivery'], localTime: 'Wednesday 2030-01-16 12:00' };
  const plan = answerCustomer([
    { role: 'system', content: instructions },
    { role: 'user', content: JSON.stringify(userContent) },
  ]);
  expect(plan).toEqual({ ...createModelPlan(), ...choices });
});
