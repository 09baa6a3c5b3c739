import { applyConversationEvent } from '@tafaddal/functions/src/features/conversations/apply-conversation-event';
import { runConversationTransaction } from '@tafaddal/functions/src/features/conversations/run-conversation-transaction';
import { CONVERSATIONS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const HANDOVER = 'عميل يحتاج إلى موظف';
let project, owner, channel;

beforeEach(async () => {
  project = await createTestProject(server);
  owner = project.owner;
  channel = await connectTestChannel(server, project);
});

/** Runs the tasks, and returns each push since the previous call as `<recipient> <priority> <event>`. */
async function takePushes() {
  await server.runTasks();
  return server.pushGateway.notifications
    .splice(0)
    .map(
      ({ userId, payload }) =>
        `${userId === owner.id ? 'owner' : 'agent'} ${payload.priority} ${payload.title.split(' · ')[0]}`,
    )
    .sort();
}

it('notifies the inbox of a handover, and the assignee of the assignment and of later messages', async () => {
  const agent = await project.insertMember({ permissions: ['inbox'] });
  const { conversationId, customer } = await channel.startConversation();
  await customer.sendMessage('هل من أحد؟');
  expect(await takePushes()).toEqual([`agent normal ${HANDOVER}`, `owner normal ${HANDOVER}`]);

  await owner.call('assignConversation', { conversationId, assigneeId: agent.id });
  await owner.call('assignConversation', { conversationId, assigneeId: agent.id });
  expect(await takePushes()).toEqual(['agent normal أُسندت إليك محادثة']);

  await customer.sendMessage('شكراً');
  expect(await takePushes()).toEqual(['agent normal رسالة جديدة']);

  await owner.call('takeOverConversation', { conversationId });
  expect(await takePushes()).toEqual([]);
});

it('tells the sender of a failed reply, and the others that the customer waits again', async () => {
  const agent = await project.insertMember({ permissions: ['inbox'] });
  const { conversationId } = await channel.startConversation();
  await takePushes();
  server.graphApi.enqueueResponse({ error: { code: 131026 } });
  await agent.call('sendMessage', { conversationId, messageId: randomUUID(), text: 'أهلاً' });
  expect(await takePushes()).toEqual(['agent normal تعذّر إرسال ردّك', `owner normal ${HANDOVER}`]);
});

it.each([
  ['after closing time', { hours: [{ day: 3, open: '08:00', close: '11:00' }] }, 'silent'],
  [
    'on a dated closure',
    { hoursExceptions: [{ name: 'عطلة', from: '2030-01-16', to: '2030-01-16', hours: [] }] },
    'silent',
  ],
  ['in a project without hours', { hours: [] }, 'normal'],
])('%s sets the priority of a handover, which an urgent one overrides', async (_description, changes, priority) => {
  await owner.call('updateProject', changes);
  const { conversationId } = await channel.startConversation();
  expect(await takePushes()).toEqual([`owner ${priority} ${HANDOVER}`]);

  await runConversationTransaction(
    server,
    getDocumentRef(project.ref, CONVERSATIONS, conversationId),
    (context, conversation) => applyConversationEvent(context, conversation, { type: 'handover', reason: 'urgent' }),
  );
  expect(await takePushes()).toEqual([`owner urgent عاجل: ${HANDOVER}`]);
});

it('does not notify of a handover in which no customer awaits an answer', async () => {
  const agent = await project.insertMember({ permissions: ['inbox'] });
  const { conversationId, customer, readConversation } = await channel.startConversation();
  await agent.call('sendMessage', { conversationId, messageId: randomUUID(), text: 'أهلاً' });
  await takePushes();
  await owner.call('removeMember', { memberId: agent.id });
  expect([await takePushes(), (await readConversation()).status]).toEqual([[], 'waiting']);
  await customer.sendMessage('سؤال آخر');
  expect(await takePushes()).toEqual([`owner normal ${HANDOVER}`]);
});

it('omits only the kind whose switch is off', async () => {
  await server.db.doc(`users/${owner.id}`).update({ 'notificationSettings.handovers': false });
  const { conversationId, customer } = await channel.startConversation();
  expect(await takePushes()).toEqual([]);
  await owner.call('takeOverConversation', { conversationId });
  await customer.sendMessage('شكراً');
  expect(await takePushes()).toEqual(['owner normal رسالة جديدة']);
});

it('stores one notification for the open app although the push fails and the task repeats', async () => {
  const { conversationId } = await channel.startConversation();
  server.pushGateway.enqueueResponse({ refuse: true });
  const tasks = await server.listTasks();
  await Promise.all([...tasks, ...tasks].map(server.triggerTask));
  const { docs } = await server.db.collection(`users/${owner.id}/notifications`).get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { kind: 'handovers', projectId: project.id, conversationId },
  ]);
  expect(await takePushes()).toEqual([]);
});
