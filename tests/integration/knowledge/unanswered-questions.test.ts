import { HOUR_MS, LIMITS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createAssistantProject, DELIVERY_QUESTION } from '../../support/assistant-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const QUESTION = 'هل تؤجرون الدراجات؟';

async function askQuestion(channel, text) {
  server.clock.advance(1000);
  const conversation = await channel.startConversation(text);
  await server.runTasks();
  return conversation;
}

const listQuestions = async (member) => (await member.call('listUnansweredQuestions')).questions;

it('lists a question with the staff reply that followed, until it is added or dismissed', async () => {
  const {
    project: { owner },
    channel,
  } = await createAssistantProject(server);
  const { conversationId } = await askQuestion(channel, QUESTION);
  for (const text of [DELIVERY_QUESTION, 'أبغى أكلم موظف', 'هل تبيعون الزهور؟']) await askQuestion(channel, text);
  for (const [messageId, text, delayMs] of [
    ['a', 'نعم.', 1],
    ['b', 'بالساعة.', 1],
    ['c', 'مع السلامة', HOUR_MS],
  ]) {
    server.clock.advance(delayMs);
    await owner.call('sendMessage', { conversationId, messageId, text });
  }

  const questions = await listQuestions(owner);
  expect(questions).toMatchObject([
    { question: 'هل تبيعون الزهور؟', staffReply: '' },
    { question: QUESTION, staffReply: 'نعم.\nبالساعة.', conversationId },
  ]);
  await owner.call('saveFaqEntry', { question: QUESTION, answer: 'نعم.', answeredQuestion: questions[1] });
  expect(await listQuestions(owner)).toEqual([questions[0]]);
  await owner.call('dismissUnansweredQuestion', questions[0]);
  await owner.call('dismissUnansweredQuestion', questions[0]);
  expect(await listQuestions(owner)).toEqual([]);
});

it('shows only conversations that the viewer may read now, and no deleted message', async () => {
  const { project, channel } = await createAssistantProject(server);
  const { conversationId } = await askQuestion(channel, QUESTION);
  const scopedMember = await project.insertMember({ permissions: ['settings', 'inbox'], inboxScope: 'assigned' });
  expect(await listQuestions(await project.insertMember({ permissions: ['settings'] }))).toEqual([]);
  expect(await listQuestions(scopedMember)).toHaveLength(1);

  await project.owner.call('takeOverConversation', { conversationId });
  expect(await listQuestions(scopedMember)).toEqual([]);

  const [{ messageId }] = await listQuestions(project.owner);
  await project.ref
    .collection(`conversations/${conversationId}/messages`)
    .doc(messageId)
    .update({ contentType: 'deleted', text: '' });
  expect(await listQuestions(project.owner)).toEqual([]);
});

it('says when older questions are not listed', async () => {
  const { project, channel } = await createAssistantProject(server);
  await askQuestion(channel, QUESTION);
  const [record] = await project.listDocuments('unansweredQuestions');
  const records = project.ref.collection('unansweredQuestions');
  await Promise.all(Array.from({ length: LIMITS.listedUnansweredQuestions }, () => records.add(record)));
  const { questions, hasMore } = await project.owner.call('listUnansweredQuestions');
  expect([questions.length, hasMore]).toEqual([LIMITS.listedUnansweredQuestions, true]);
});
