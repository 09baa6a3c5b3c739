import { seedDatabase } from '@tafaddal/dev/seed/seed-database';
import { beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { db, graphApi } = server;

beforeAll(() => seedDatabase({ ...server.dependencies, graphApi }));

it.each(['shop', 'clinic'])('seeds the %s with a conversation in every status', async (projectId) => {
  const { docs } = await db.collection(`projects/${projectId}/conversations`).get();
  expect(new Set(docs.map((document) => document.get('status')))).toEqual(
    new Set(['bot', 'waiting', 'assigned', 'closed']),
  );
});

it('seeds a priced draft order, and a draft appointment with free slots', async () => {
  const { docs } = await db.collectionGroup('recordDrafts').get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { kind: 'appointments', slots: [{}, {}, {}] },
    { kind: 'orders', items: [{ qty: 2 }, { qty: 0.5 }], fulfillment: 'delivery' },
  ]);
});

it('lets a seeded customer continue their conversation and get an answer', async () => {
  const customer = [...graphApi.customers.values()].find(({ name }) => name === 'طارق زيدان');
  await graphApi.sendCustomerMessage(customer, 'ما هي طرق الدفع؟');
  await server.runTasks();

  expect(graphApi.sentMessages).toMatchObject([
    { text: 'ما هي طرق الدفع؟\nنقبل الدفع نقداً وبالبطاقة وعبر كليك، في المحل وعند التوصيل.' },
  ]);
  const { docs } = await db.collection('projects/shop/conversations').where('customerId', '==', 'tareq').get();
  expect(docs.map((document) => document.data())).toMatchObject([{ status: 'bot', inboundSequence: 2 }]);
});
