import { expect, it } from 'vitest';
import { createAssistantProject, DELIVERY_REPLY, DELIVERY_QUESTION } from '../../support/assistant-project';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

it('keeps the totals and the creation time through repeated saves, edits and deletions', async () => {
  const { owner, listDocuments, readDocument } = await createTestProject(server);
  const createdAt = server.clock.now();
  const { faqEntryId } = await owner.call('saveFaqEntry', { question: 'first', answer: 'answer' });
  server.clock.advance(1000);
  await owner.call('saveFaqEntry', { faqEntryId, question: ' abc ', answer: 'de' });
  for (const name of ['saveFaqEntry', 'saveFaqEntry', 'deleteFaqEntry', 'deleteFaqEntry'] as const) {
    await owner.call(name, { faqEntryId: 'second', question: 'second', answer: 'answer' });
  }
  expect(await listDocuments('faqEntries')).toMatchObject([
    { id: faqEntryId, question: 'abc', answer: 'de', createdAt },
  ]);
  expect(await readDocument('faqTotals/current')).toMatchObject({ entryCount: 1, totalLength: 5 });
});

it.each([
  [{ entryCount: 499, totalLength: 0 }, 'faq_entry_limit_reached'],
  [{ entryCount: 0, totalLength: 99_998 }, 'faq_length_limit_reached'],
] as const)('from %o accepts one more entry, then refuses with %s until one is deleted', async (totals, reason) => {
  const { owner, ref } = await createTestProject(server);
  await ref.collection('faqTotals').doc('current').set(totals);
  const saveEntry = (faqEntryId) => owner.call('saveFaqEntry', { faqEntryId, question: 'q', answer: 'a' });
  await saveEntry('last');
  await expectRefusal(saveEntry('extra'), reason);
  await saveEntry('last');
  await owner.call('deleteFaqEntry', { faqEntryId: 'last' });
  expect(await saveEntry('extra')).toEqual({ faqEntryId: 'extra' });
});

it('refuses a blank question, an overlong answer and the reserved id', async () => {
  const { owner } = await createTestProject(server);
  for (const fields of [{ question: ' ' }, { answer: 'a'.repeat(1001) }, { faqEntryId: 'businessInfo' }]) {
    await expectRefusal(owner.call('saveFaqEntry', { question: 'q', answer: 'a', ...fields }), 'invalid_input');
  }
});

it('answers from each change to the FAQ or the business info at once', async () => {
  const { owner } = (await createAssistantProject(server)).project;
  const previewReply = () => owner.call('previewAssistantReply', { text: DELIVERY_QUESTION });
  expect(await previewReply()).toMatchObject({ reply: DELIVERY_REPLY });
  await owner.call('saveFaqEntry', {
    faqEntryId: 'delivery',
    question: DELIVERY_QUESTION,
    answer: 'التوصيل بـ 20 ريالاً.',
  });
  expect(await previewReply()).toMatchObject({ reply: `${DELIVERY_QUESTION}\nالتوصيل بـ 20 ريالاً.` });
  await owner.call('deleteFaqEntry', { faqEntryId: 'delivery' });
  expect(await previewReply()).toMatchObject({ handoverReason: 'no_answer' });
  await owner.call('updateProject', { businessInfo: 'التوصيل مجاني.' });
  expect(await previewReply()).toEqual({
    reply: 'التوصيل مجاني.',
    boldLines: [],
    sources: [{ type: 'info', id: 'info:1', title: 'التوصيل مجاني.' }],
    sourceFaqIds: ['businessInfo'],
  });
});
