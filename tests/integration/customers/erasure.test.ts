import { postWebhook } from '@tafaddal/dev/fakes/graph/graph-api';
import { HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { ERASURE_RULES } from '@tafaddal/functions/src/features/erasure/erasure-rules';
import { getCachedPreviewRef } from '@tafaddal/functions/src/features/link-previews/build-link-preview';
import { beforeEach, expect, it, vi } from 'vitest';
import { createAssistantProject, DELIVERY_QUESTION, enableAssistant } from '../../support/assistant-project';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { expectRefusal } from '../../support/expect-refusal';
import { listServerCollections } from '../../support/source-matches';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';
import { createAssistantFixture } from '../assistant/assistant-fixture';

const server = await startTestServer();
const { clock, graphApi } = server;

beforeEach(() => server.deleteTasks());

const findCopies = async (...texts) => (await takeDatabaseSnapshot(server)).findCollectionsContaining(texts);

it('has an erasure rule for every collection', () => {
  expect(Object.keys(ERASURE_RULES).sort()).toEqual(listServerCollections());
});

it('leaves nothing of a customer in the whole database, and all of another', async () => {
  const { project, owner, addOrder } = await createAssistantFixture(server);
  const [channel, secondChannel] = [
    await connectTestChannel(server, project),
    await connectTestChannel(server, project),
  ];
  const other = await channel.startConversation({ type: 'photo' }, { name: 'Omar' });
  await addOrder((await other.readConversation()).customerId, { notes: 'No nuts' });
  await owner.call('saveFaqEntry', { question: DELIVERY_QUESTION, answer: 'نعم.' });
  await enableAssistant(server, project, channel.id);

  const profile = { name: 'Zubaida', phone: '+962795550777' };
  const first = await channel.startConversation('هل تبيعون quinces؟', profile);
  const second = await secondChannel.startConversation({ type: 'document', fileName: 'quinces.txt' }, profile);
  const { conversationId } = first;
  const { customerId } = await first.readConversation();
  await server.runTasks();
  const url = 'https://shop.test/quinces';
  const expiresAt = new Date(+clock.now() + HOUR_MS);
  await getCachedPreviewRef(project.ref, url).set({ preview: { url, title: 'quinces', image: null }, expiresAt });
  await second.customer.sendMessage(url);
  const renumbered = await graphApi.changeCustomerNumber(second.customer);
  const items = [{ name: 'Cake for Zubaida', qty: 2, unitPrice: 65 }];
  const orderId = await addOrder(customerId, {
    conversationId,
    items,
    notes: 'With quinces',
    address: 'By the quinces',
  });
  await owner.proposeAction('mark order 1002 ready');
  clock.advance(20 * MINUTE_MS);
  await server.runJob('sendWaitAlerts');
  await server.runTasks();
  await second.customer.sendMessage({ type: 'photo' });
  await graphApi.editCustomerMessage(first.customer, 'wamid.unknown', 'More quinces');
  for (const task of await server.listTasks()) {
    await project.ref.collection('abandonedTasks').add({ type: task.type, payload: task.payload, expiresAt });
  }
  await graphApi.editCustomerMessage(other.customer, 'wamid.unknown', 'More dates');
  const pendingSend = graphApi.deferNextResponse();
  const sendCall = owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'Hello Zubaida' });
  await pendingSend.received;
  await graphApi.sendProviderAppReply(first.customer, 'Dear Zubaida');

  const ids = [customerId, conversationId, second.conversationId, first.customer.id, second.customer.id, renumbered.id];
  const traces = [...ids, 'ubaida', 'quinces', '795550777', renumbered.phone.slice(4)];
  expect(await findCopies(...traces)).toEqual([
    'abandonedTasks',
    'activities',
    'aiRequests',
    'alerts',
    'assistantActions',
    'attachments',
    'conversations',
    'customers',
    'identities',
    'linkPreviews',
    'messages',
    'notifications',
    'orders',
    'outboxes',
    'tasks',
    'unansweredQuestions',
  ]);
  const otherTraces = [other.conversationId, 'Omar', 'More dates'];
  const otherCopies = await findCopies(...otherTraces);

  await owner.call('eraseCustomer', { customerId });
  await owner.call('eraseCustomer', { customerId });
  await server.runTasks({ type: 'purgeCustomerData' });
  pendingSend.respond();
  await sendCall;

  expect(await findCopies(...traces)).toEqual([]);
  expect(await findCopies(...otherTraces)).toEqual(otherCopies);
  expect(await project.readDocument(`orders/${orderId}`)).toMatchObject({
    number: 1002,
    items: [{ qty: 2, unitPrice: 65 }],
    total: 130,
    status: 'new',
  });
  const order = await project.readDocument(`orders/${orderId}`);
  await addOrder(order.customerId, { orderId, items: order.items, paidAmount: 130 });
  await expectRefusal(addOrder(order.customerId), 'not_found');
  await expectRefusal(owner.call('saveCustomer', { customerId: order.customerId, ...profile }), 'invalid_input');
  const [attachment] = await project.listDocuments('attachments');
  const usageShards = await project.listDocuments('attachmentUsage');
  expect(usageShards.reduce((sum, { byteCount }) => sum + byteCount, 0)).toBe(attachment.byteCount);
  expect((await server.db.collectionGroup('chunks').get()).size).toBe(1);
  expect((await project.listDocuments('auditEvents')).filter(({ type }) => type === 'customer_erased')).toMatchObject([
    { actorUserId: owner.id },
  ]);
});

it("names an erased order's items from the catalog, so that the best sellers keep them", async () => {
  const { project, owner, addCustomer, addOrder } = await createAssistantFixture(server);
  const addItem = async (name) => ({
    ...(await owner.call('saveCatalogItem', { name, price: 5 })),
    name: `${name} for Thuraya`,
    qty: 2,
    unitPrice: 5,
  });
  const items = [await addItem('Kunafa'), await addItem('Baklava'), await addItem('Maamoul')];
  const customerId = await addCustomer('Thuraya');
  const orderId = await addOrder(customerId, { items });
  await owner.call('deleteCatalogItem', { catalogItemId: items[2].catalogItemId });

  await owner.call('eraseCustomer', { customerId });
  await server.runTasks({ type: 'purgeCustomerData' });

  const order = await project.readDocument(`orders/${orderId}`);
  expect(order.items.map(({ name }) => name)).toEqual(['Kunafa', 'Baklava', '—']);
  expect((await owner.call('getSales', { periodDays: 30 })).bestSellers).toMatchObject([
    { name: 'Kunafa', qty: 2 },
    { name: 'Baklava', qty: 2 },
  ]);
});

it('resumes an interrupted erasure, and keeps the messages that arrive meanwhile as a new customer', async () => {
  const { project, owner, addAppointment } = await createAssistantFixture(server, { type: 'clinic' });
  const channel = await connectTestChannel(server, project);
  const { customer, conversationId, firstWebhook, readConversation } = await channel.startConversation('My biopsy');
  const { customerId } = await readConversation();
  const start = new Date(+clock.now() + HOUR_MS);
  const appointmentId = await addAppointment(customerId, start.toISOString(), {
    service: 'Second biopsy',
    note: 'Bring the biopsy',
    familyMember: 'Lubna',
  });

  await owner.call('eraseCustomer', { customerId });
  await customer.sendMessage('a');
  await expectRefusal(owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'Hello' }), 'not_found');
  vi.spyOn(ERASURE_RULES.conversations, 'purge').mockRejectedValueOnce(new Error('Instance stopped'));
  await expect(server.runTasks()).rejects.toThrow('Instance stopped');
  await customer.sendMessage('b');
  clock.advance(MINUTE_MS);
  await server.runJob('runDueTasks');
  await postWebhook(`${server.url}/channelWebhook`, firstWebhook);
  await customer.sendMessage('c');

  expect(await findCopies(customerId, conversationId, 'biopsy', 'Lubna')).toEqual([]);
  expect(await project.listDocuments('conversations')).toMatchObject([{ inboundSequence: 3, lastPreview: 'c' }]);
  expect(await project.readDocument(`appointments/${appointmentId}`)).toMatchObject({
    customerName: null,
    customerPhone: null,
    start,
    durationMin: 30,
    status: 'booked',
  });
});

it('stores and sends no assistant reply that was being written during the erasure', async () => {
  const { project, channel } = await createAssistantProject(server);
  await server.runTasks();
  const aiRequest = server.aiService.deferNextResponse();
  const { customer, conversationId, readConversation } = await channel.startConversation(DELIVERY_QUESTION);
  const { customerId } = await readConversation();
  const replyTask = server.runTasks({ type: 'generateAssistantReply' });
  await aiRequest.received;
  await project.owner.call('eraseCustomer', { customerId });
  await server.runTasks();
  aiRequest.respond();
  await replyTask;
  expect(await findCopies(customerId, conversationId)).toEqual([]);
  expect(customer.getReceivedTexts()).toEqual([]);
});

it("starts a new conversation for an erased visitor's token", async () => {
  const project = await createTestProject(server);
  const visitor = await (await connectWebchat(project)).startVisitor('My passport');
  const customerId = (await visitor.conversationRef.get()).get('customerId');
  await project.owner.call('eraseCustomer', { customerId });
  expect(await visitor.listTexts()).toEqual([]);
  await visitor.sendMessage('Hello again');
  await server.runTasks();
  expect(await visitor.listTexts()).toEqual(['Hello again']);
  expect(await findCopies(customerId, visitor.conversationRef.id, 'passport')).toEqual([]);
});
