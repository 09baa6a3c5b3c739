import { OPERATIONS } from '@tafaddal/domain/schemas';
import { expect, it } from 'vitest';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { getOutcome } from '../../support/expect-refusal';
import { CLAIMS, EVERYONE, INBOX, NOBODY } from '../../support/principals';
import { startAccessFixture } from './access-fixture';
import { OPERATION_MATRIX } from './operation-matrix';

const fixture = await startAccessFixture();
const { server, project, userIds, ids } = fixture;

const callAs = (principal, name, input) =>
  server.call(name, { projectId: project.id, ...input }, { userId: userIds[principal], ...CLAIMS[principal] });

const countOutgoingRequests = () =>
  server.smtpServer.mails.length + server.aiService.requests.length + server.graphApi.requests.length;

it('has a row in OPERATION_MATRIX for every operation', () => {
  expect(new Set(OPERATION_MATRIX.map(({ name }) => name))).toEqual(new Set(Object.keys(OPERATIONS)));
});

it.each(OPERATION_MATRIX.map((row) => [row.variant ? `${row.name} (${row.variant})` : row.name, row]))(
  '%s succeeds for its audience, and refuses all others without a side effect',
  async (_title, { name, allowed, refusals = [], createInput }) => {
    const input = await createInput?.(fixture);
    const snapshot = await takeDatabaseSnapshot(server);
    const requestCount = countOutgoingRequests();

    await Promise.all(
      EVERYONE.filter((principal) => !allowed.includes(principal)).map(async (principal) => {
        expect
          .soft(await getOutcome(callAs(principal, name, input)), principal)
          .toBeOneOf(['unauthenticated', 'permission_denied', ...refusals]);
      }),
    );
    expect(await snapshot.revertChanges()).toEqual([]);
    expect(countOutgoingRequests()).toBe(requestCount);

    for (const principal of allowed) {
      expect(await getOutcome(callAs(principal, name, input)), principal).toBe('succeeded');
      await snapshot.revertChanges();
    }
  },
);

const reassignConversation = (principal) =>
  callAs('owner', 'assignConversation', { conversationId: ids.conversationId, assigneeId: userIds[principal] });

async function fireWaitAlert() {
  await project.ref
    .collection('conversations')
    .doc(ids.waitingConversationId)
    .update({ alertDueAt: server.clock.now() });
  await server.runJob('sendWaitAlerts');
}

async function handOverConversation() {
  const stalledTurn = { status: 'bot', assigneeId: null, replyDueAt: server.clock.now() };
  await project.ref.collection('conversations').doc(ids.conversationId).update(stalledTurn);
  await server.runJob('recoverStalledConversations');
}

const revokeInbox = () => project.ref.collection('members').doc(userIds.scopedInbox).update({ permissions: [] });

it.each([
  ['a handover', INBOX, handOverConversation],
  ['a wait alert', INBOX, fireWaitAlert],
  ['an assignment', ['scopedInbox'], () => reassignConversation('scopedInbox')],
  [
    'a handover that was taken over since',
    NOBODY,
    () => handOverConversation().then(() => reassignConversation('owner')),
  ],
  [
    'an assignment whose assignee lost access since',
    NOBODY,
    () => reassignConversation('scopedInbox').then(revokeInbox),
  ],
])('notifies of %s only its audience', async (_title, audience, causeNotification) => {
  await causeNotification();
  await server.runTasks();
  const expectedIds = audience.map((principal) => userIds[principal]).sort();
  const { docs } = await server.db.collectionGroup('notifications').get();
  expect(server.pushGateway.notifications.map(({ userId }) => userId).sort()).toEqual(expectedIds);
  expect(docs.map(({ ref }) => ref.parent.parent.id).sort()).toEqual(expectedIds);
});

it('detects the documents that a successful call creates, changes and deletes', async () => {
  const snapshot = await takeDatabaseSnapshot(server);
  await callAs('noPermission', 'leaveProject');
  const changedCollections = (await snapshot.revertChanges()).map((path) => path.split('/').at(-2));
  expect(changedCollections.sort()).toEqual(['auditEvents', 'members', 'staff']);
});

it.each([
  [
    'onlyInbox',
    {
      'Customer Waiting': [ids.waitingConversationId],
      'Customer Own': [ids.ownConversationId],
      'Customer Other': [ids.conversationId],
    },
  ],
  ['scopedInbox', { 'Customer Waiting': [ids.waitingConversationId], 'Customer Own': [ids.ownConversationId] }],
  ['scopedAll', { 'Customer Waiting': [ids.waitingConversationId], 'Customer Own': [], 'Customer Other': [] }],
  ['scopedSameChannel', { 'Customer Waiting': [ids.waitingConversationId] }],
  ['otherChannel', {}],
  ['onlyOrders', { 'Customer Waiting': [], 'Customer Own': [], 'Customer Other': [] }],
])('limits the search results of %s to their scope', async (principal, expected) => {
  const { customers } = await callAs(principal, 'searchCustomers', { query: 'Customer' });
  expect(Object.fromEntries(customers.map(({ name, conversationIds }) => [name, conversationIds]))).toEqual(expected);
});
