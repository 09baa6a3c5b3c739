import { createContactsWebhook, createHistoryWebhook } from '@tafaddal/dev/fakes/graph/business-app-data';
import { createWhatsAppPayload, signWebhook } from '@tafaddal/dev/fakes/graph/webhook-payloads';
import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { enableAssistant } from '../../support/assistant-project';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { connectWithLogin } from '../../support/meta-login';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { graphApi, clock } = server;
const { deliverWebhook } = graphApi.behavior;

const getPastInstant = (ageMs) => new Date(clock.now().getTime() - ageMs);

async function importWebhooks(...webhooks) {
  for (const webhook of webhooks) await deliverWebhook(webhook);
  await server.runTasks();
}

/** Returns the webhooks that the fake's sample phone would post, without delivering them. */
async function connectBusinessApp(state = {}) {
  const project = await createTestProject(server);
  const account = graphApi.createAccount('whatsapp', {}, { isOnBusinessApp: true, ...state });
  const sampleWebhooks = [];
  graphApi.behavior.deliverWebhook = async (webhook) => sampleWebhooks.push(webhook);
  const channel = await connectWithLogin(server, project, account);
  await server.runTasks();
  await graphApi.waitForWebhooks();
  async function listMessages() {
    const [{ id }] = await project.listDocuments('conversations');
    return (await project.listDocuments(`conversations/${id}/messages`)).sort(
      (first, second) => first.sentAt - second.sentAt,
    );
  }
  return { project, account, sampleWebhooks, listMessages, ...channel };
}

it('imports unordered chunks once, as closed conversations, with no reply, alert or analytics event', async () => {
  const { project, channelId, readChannel, sampleWebhooks } = await connectBusinessApp();
  const [contacts, firstChunk, secondChunk, lastChunk] = sampleWebhooks;
  expect(graphApi.requests.filter(({ path }) => path.endsWith('/register'))).toEqual([]);
  await enableAssistant(server, project, channelId);

  await importWebhooks(secondChunk, firstChunk);
  expect((await readChannel()).historyImport).toMatchObject({ state: 'importing', percent: 66 });
  await importWebhooks(lastChunk, contacts);
  expect(await readChannel()).toMatchObject({ historyImport: { state: 'completed' }, firstEventAt: null });
  const idleFields = {
    status: 'closed',
    unreadCount: 0,
    lastCustomerMessageAt: null,
    replyDueAt: null,
    alertDueAt: null,
  };
  expect(
    (await project.listDocuments('conversations')).sort((first, second) => first.lastMessageAt - second.lastMessageAt),
  ).toMatchObject([
    { ...idleFields, customerName: 'خالد المصري', lastSender: 'customer', lastPreview: 'يعطيكم العافية' },
    { ...idleFields, customerName: 'أم يوسف', lastSender: 'employee' },
  ]);
  const customers = await project.listDocuments('customers');
  expect(customers).toHaveLength(3);
  for (const { id, customerId } of await project.listDocuments('conversations')) {
    const sentTimes = (await project.listDocuments(`conversations/${id}/messages`)).map(({ sentAt }) => +sentAt);
    expect(+customers.find((customer) => customer.id === customerId).firstSeenAt).toBe(Math.min(...sentTimes));
  }
  expect([
    await project.listDocuments('analyticsEvents'),
    server.aiService.requests,
    server.pushGateway.notifications,
    graphApi.sentMessages,
  ]).toEqual([[], [], [], []]);

  const snapshot = await takeDatabaseSnapshot(server);
  await importWebhooks(...sampleWebhooks);
  expect(await snapshot.revertChanges()).toEqual([]);
});

it('reports history that was declined, or that has not arrived after a day', async () => {
  const [declined, stalled] = [await connectBusinessApp({ declinesHistory: true }), await connectBusinessApp()];
  await importWebhooks(...declined.sampleWebhooks);
  clock.advance(DAY_MS + MINUTE_MS);
  await server.runJob('checkChannels');
  expect((await declined.readChannel()).historyImport.state).toBe('declined');
  expect((await stalled.readChannel()).historyImport.state).toBe('failed');
});

it('does not report an import as completed if a disconnection dropped its chunks', async () => {
  const { project, account, channelId, readChannel, sampleWebhooks } = await connectBusinessApp();
  for (const webhook of sampleWebhooks) await deliverWebhook(webhook);
  await project.owner.call('disconnectChannel', { channelId });
  await server.runTasks();
  await connectWithLogin(server, project, account);
  expect(await project.listDocuments('conversations')).toEqual([]);
  expect((await readChannel()).historyImport).toMatchObject({ state: 'importing', percent: 0 });
});

it('does not restore an erased customer from a repeated, a pending or a later chunk', async () => {
  const { project, account, listMessages } = await connectBusinessApp();
  const customer = graphApi.createCustomer(account);
  const createChunk = (text) =>
    createHistoryWebhook(account, [{ customer, messages: [{ text, sentAt: getPastInstant(90 * DAY_MS) }] }]);
  const firstChunk = createChunk('عنواني القديم');
  await importWebhooks(firstChunk);
  await deliverWebhook(createChunk('رسالة معلّقة'));

  const [{ id: customerId }] = await project.listDocuments('customers');
  await project.owner.call('eraseCustomer', { customerId });
  await server.runTasks({ type: 'purgeCustomerData' });
  expect(await project.listDocuments('historyBatches')).toMatchObject([{ threads: [] }]);
  await importWebhooks(firstChunk, createChunk('رسالة لاحقة'), createContactsWebhook(account, [customer]));
  expect([await project.listDocuments('customers'), await project.listDocuments('conversations')]).toEqual([[], []]);

  clock.advance(MINUTE_MS);
  await importWebhooks(graphApi.createCustomerWebhook(customer, 'رجعت'), firstChunk);
  expect(await listMessages()).toMatchObject([{ text: 'رجعت' }]);
});

it('leaves a message from after the connection to the live webhook, and keeps its conversation waiting', async () => {
  const { project, account, listMessages } = await connectBusinessApp();
  const customer = graphApi.createCustomer(account);
  const liveWebhook = graphApi.createCustomerWebhook(customer, 'جديدة');
  const createChunk = (message) => createHistoryWebhook(account, [{ customer, messages: [message] }]);
  await importWebhooks(createChunk({ text: 'جديدة', sentAt: clock.now(), fields: { id: liveWebhook.messageId } }));
  await importWebhooks(
    liveWebhook,
    createChunk({ text: 'قديمة', sentAt: getPastInstant(HOUR_MS), isFromBusiness: true }),
  );
  expect(await project.listDocuments('conversations')).toMatchObject([
    { status: 'waiting', unreadCount: 1, lastPreview: 'جديدة' },
  ]);
  expect(await listMessages()).toMatchObject([{ text: 'قديمة' }, { text: 'جديدة' }]);
});

it('does not duplicate a reply that was sent from here before a reconnection', async () => {
  const { project, account, listMessages } = await connectBusinessApp();
  const customer = graphApi.createCustomer(account);
  await importWebhooks(graphApi.createCustomerWebhook(customer, 'مرحبا'));
  const [{ id: conversationId }] = await project.listDocuments('conversations');
  await project.owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'أهلاً' });
  const reply = {
    text: 'أهلاً',
    sentAt: clock.now(),
    isFromBusiness: true,
    fields: { id: graphApi.sentMessages[0].id },
  };
  clock.advance(HOUR_MS);
  await connectWithLogin(server, project, account);
  await importWebhooks(createHistoryWebhook(account, [{ customer, messages: [reply] }]));
  expect(await listMessages()).toHaveLength(2);
});

it('fills a media placeholder from its follow-up, which is not a live message', async () => {
  const { project, account, listMessages } = await connectBusinessApp();
  const customer = graphApi.createCustomer(account, { phone: null });
  const sentAt = getPastInstant(HOUR_MS);
  const placeholder = { text: '', sentAt, fields: { id: 'wamid.photo', type: 'media_placeholder' } };
  const chunk = createHistoryWebhook(account, [{ customer, messages: [placeholder] }]);
  const image = { id: graphApi.addMedia(account.externalId, readSample('photo')), mime_type: 'image/jpeg' };
  const messages = [
    { id: 'wamid.photo', from_user_id: customer.id, timestamp: sentAt.getTime() / 1000, type: 'image', image },
  ];
  const followUp = signWebhook(createWhatsAppPayload(account, 'history', { messages }), account.appSecret);
  for (const webhook of [chunk, followUp, chunk]) await importWebhooks(webhook);
  expect(await listMessages()).toMatchObject([
    { sender: 'customer', contentType: 'image', attachments: [{ state: 'stored' }] },
  ]);
  expect(await project.listDocuments('conversations')).toMatchObject([{ status: 'closed', lastContentType: 'image' }]);
});
