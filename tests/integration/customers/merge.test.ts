import { CHANNEL_KINDS, DAY_MS, ERASED_CUSTOMER_ID } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createChannelCustomer } from '../../support/channel-customer';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { getOutcome } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';

const server = await startTestServer();

const ORDER_FIELDS = { items: [{ name: 'كنافة', qty: 1, unitPrice: 5 }], notes: '', status: 'new' };

it.each(CHANNEL_KINDS)(
  'gives a WhatsApp customer the history of one on %s, and keeps each chat to itself',
  async (kind) => {
    const project = await createTestProject(server);
    const { owner } = project;
    const kept = await createChannelCustomer(server, project, 'whatsapp');
    const duplicate = await createChannelCustomer(server, project, kind);
    const [{ customerId }, { customerId: duplicateId, conversationId }] = [kept, duplicate];
    await owner.call('saveCustomer', {
      customerId: duplicateId,
      name: 'Other',
      phone: '+962795550177',
      note: 'حساسية',
    });
    await owner.call('saveOrder', { ...ORDER_FIELDS, customerId: duplicateId, conversationId });
    const { customerName, customerPhone } = await kept.readConversation();
    await owner.call('mergeCustomers', { customerId, duplicateId });
    await owner.call('mergeCustomers', { customerId, duplicateId });
    // A form that was opened before the merge.
    await owner.call('saveOrder', { ...ORDER_FIELDS, customerId: duplicateId, conversationId });
    await duplicate.sendMessage('later');
    await owner.call('sendMessage', { conversationId: kept.conversationId, messageId: 'a', text: 'for-kept' });
    await owner.call('sendMessage', { conversationId, messageId: 'b', text: 'for-duplicate' });
    await server.runTasks();

    const link = { customerId, customerName, customerPhone };
    expect(await project.listDocuments('customers')).toMatchObject([{ id: customerId, note: 'حساسية\n+962795550177' }]);
    expect(await project.listDocuments('conversations')).toMatchObject([link, link]);
    expect(await project.listDocuments('orders')).toMatchObject(Array(2).fill({ ...link, conversationId }));
    expect(await duplicate.listTexts()).toEqual(['for-duplicate', 'later', 'مرحبا']);
    expect(new Set((await duplicate.readReceivedData()).match(/for-\w+/g))).toEqual(new Set(['for-duplicate']));
  },
);

it('keeps apart the chats of two merged visitors of one web chat, and blocks both if one was', async () => {
  const project = await createTestProject(server);
  const { startVisitor } = await connectWebchat(project);
  const visitors = [await startVisitor('first'), await startVisitor('second')];
  const [customerId, duplicateId] = await Promise.all(
    visitors.map(async ({ conversationRef }) => (await conversationRef.get()).get('customerId')),
  );
  await project.owner.call('setCustomerBlocked', { customerId: duplicateId, blocked: true });
  await project.owner.call('mergeCustomers', { customerId, duplicateId });
  expect(await Promise.all(visitors.map((visitor) => visitor.listTexts()))).toEqual([['first'], ['second']]);
  expect(await project.listDocuments('conversations')).toMatchObject(Array(2).fill({ customerId, isBlocked: true }));
});

/** Two merges in a row, none of whose tasks has run. */
async function startChainedMerge() {
  const project = await createTestProject(server);
  const customers = [];
  for (const kind of ['instagram', 'webchat', 'whatsapp'] as const) {
    const customer = await createChannelCustomer(server, project, kind);
    const { customerId } = customer;
    await project.owner.call('saveOrder', { ...ORDER_FIELDS, customerId });
    await project.owner.call('addNote', { conversationId: customer.conversationId, noteId: 'note', text: customerId });
    if (customers.length > 0) {
      await project.owner.call('mergeCustomers', { customerId, duplicateId: customers.at(-1).customerId });
    }
    customers.push(customer);
  }
  return { project, customerIds: customers.map(({ customerId }) => customerId), firstCustomer: customers[0] };
}

it('completes an unfinished merge after a further one, and refuses to merge an earlier id again', async () => {
  const { project, customerIds, firstCustomer } = await startChainedMerge();
  const other = await project.owner.call('saveCustomer', { name: 'Other', phone: null });
  const staleMerge = project.owner.call('mergeCustomers', { ...other, duplicateId: customerIds[0] });
  expect(await getOutcome(staleMerge)).toBe('not_found');
  await firstCustomer.sendMessage('later');
  await server.runTasks();
  expect(await firstCustomer.readConversation()).toMatchObject({ customerId: customerIds[2], inboundSequence: 2 });
  expect(await project.listDocuments('orders')).toMatchObject(Array(3).fill({ customerId: customerIds[2] }));
});

it('erases every history of a customer whose merge is unfinished', async () => {
  const { project, customerIds } = await startChainedMerge();
  await project.owner.call('eraseCustomer', { customerId: customerIds[2] });
  await server.runTasks();
  expect(await project.listDocuments('orders')).toMatchObject(Array(3).fill({ customerId: ERASED_CUSTOMER_ID }));
  expect(await (await takeDatabaseSnapshot(server)).findCollectionsContaining(customerIds)).toEqual([]);
});

it('finds a merged customer by their second number, also after an edit', async () => {
  const { owner } = await createTestProject(server);
  const { customerId } = await owner.call('saveCustomer', { name: 'هدى', phone: '+962795550177' });
  const duplicate = await owner.call('saveCustomer', { name: 'Huda', phone: '+962795550188' });
  await owner.call('mergeCustomers', { customerId, duplicateId: duplicate.customerId });
  const searchCustomers = async () => (await owner.call('searchCustomers', { query: '0795550188' })).customers;
  expect(await searchCustomers()).toMatchObject([{ id: customerId }]);
  await owner.call('saveCustomer', { customerId, name: 'هدى سالم', phone: '+962795550177', note: '' });
  expect(await searchCustomers()).toMatchObject([{ id: customerId }]);
});

it('tells a merged web visitor only of the orders from their own chat', async () => {
  const project = await createTestProject(server);
  const { owner } = project;
  const kept = await createChannelCustomer(server, project, 'whatsapp');
  const visitor = await createChannelCustomer(server, project, 'webchat');
  async function previewRoute(customerId, conversationId) {
    const { orderId } = await owner.call('saveOrder', { ...ORDER_FIELDS, customerId, conversationId });
    return (await owner.call('previewRecordNotice', { recordId: orderId })).route;
  }
  const visitorRoute = { type: 'text', conversationId: visitor.conversationId };
  expect(await previewRoute(visitor.customerId, null)).toMatchObject(visitorRoute);

  const { customerId } = kept;
  await owner.call('mergeCustomers', { customerId, duplicateId: visitor.customerId });
  server.clock.advance(DAY_MS);
  await visitor.sendMessage('later');
  const templateRoute = { type: 'template', channelId: kept.channelId };
  expect(await previewRoute(customerId, kept.conversationId)).toEqual(templateRoute);
  expect(await previewRoute(customerId, null)).toEqual(templateRoute);
  expect(await previewRoute(customerId, visitor.conversationId)).toMatchObject(visitorRoute);
});
