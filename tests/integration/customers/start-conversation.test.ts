import { postWebhook } from '@tafaddal/dev/fakes/graph/graph-api';
import { signWebhook } from '@tafaddal/dev/fakes/graph/webhook-payloads';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getOutcome } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';

const server = await startTestServer();
const DIGITS = '962795550177';
const USER_ID = 'JO.1001';

async function createShop() {
  const project = await createTestProject(server);
  const channel = await connectTestChannel(server, project);
  const { customerId } = await project.owner.call('saveCustomer', { name: 'هدى', phone: `+${DIGITS}` });
  const input = { customerId, channelId: channel.id, text: '', template: { name: 'follow_up', language: 'ar' } };
  return {
    project,
    customerId,
    sendTemplate: (fields = {}) => project.owner.call('startConversation', { ...input, messageId: 'first', ...fields }),
    postChange(fields) {
      const value = { metadata: { phone_number_id: channel.account.externalId }, ...fields };
      const payload = { object: 'whatsapp_business_account', entry: [{ changes: [{ field: 'messages', value }] }] };
      return postWebhook(`${server.url}/channelWebhook`, signWebhook(payload, channel.account.appSecret));
    },
  };
}

it.each([
  ['a number', { from: DIGITS }, false],
  ['a user id and a number', { from: DIGITS, from_user_id: USER_ID }, false],
  ['only the user id of the receipt', { from_user_id: USER_ID }, true],
])('sends a template once, and adds a reply with %s to its conversation', async (_title, sender, hasReceipt) => {
  const { project, customerId, sendTemplate, postChange } = await createShop();
  const { conversationId } = await sendTemplate();
  expect(await sendTemplate()).toMatchObject({ conversationId });
  expect(server.graphApi.sentMessages).toMatchObject([{ type: 'template', body: { to: `+${DIGITS}` } }]);

  const [{ id }] = server.graphApi.sentMessages;
  if (hasReceipt) {
    await postChange({ statuses: [{ id, status: 'delivered', recipient_id: DIGITS, recipient_user_id: USER_ID }] });
  }
  await postChange({ messages: [{ ...sender, id: randomUUID(), type: 'text', text: { body: 'تمام' } }] });
  expect(await project.listDocuments('customers')).toMatchObject([{ id: customerId }]);
  expect(await project.listDocuments('conversations')).toMatchObject([
    { id: conversationId, customerName: 'هدى', inboundSequence: 1, assigneeId: project.owner.id, openedBy: 'employee' },
  ]);
});

it('writes to a corrected number in a conversation of its own', async () => {
  const { project, customerId, sendTemplate } = await createShop();
  const { conversationId } = await sendTemplate();
  await project.owner.call('saveCustomer', { customerId, name: 'هدى', phone: '+962795550178' });
  expect(await sendTemplate({ messageId: 'second' })).not.toMatchObject({ conversationId });
  expect(server.graphApi.sentMessages.map(({ body }) => body.to)).toEqual([`+${DIGITS}`, '+962795550178']);
});

it('refuses a channel without templates, a customer without a number, and another customer’s number', async () => {
  const { project, sendTemplate } = await createShop();
  const { channelId, startVisitor } = await connectWebchat(project);
  expect(await getOutcome(sendTemplate({ channelId }))).toBe('invalid_input');
  const visitor = await startVisitor();
  const customerId = (await visitor.conversationRef.get()).get('customerId');
  expect(await getOutcome(sendTemplate({ customerId }))).toBe('customer_phone_required');
  await visitor.call('details', { name: null, phone: `+${DIGITS}` });
  expect(await getOutcome(sendTemplate({ customerId }))).toBe('phone_in_use');
  expect(server.graphApi.sentMessages).toEqual([]);
});

it('joins a conversation that the customer opened meanwhile, and leaves their message unanswered', async () => {
  const { project, sendTemplate, postChange } = await createShop();
  await postChange({ messages: [{ from: DIGITS, id: randomUUID(), type: 'text', text: { body: 'مرحبا' } }] });
  const { conversationId } = await sendTemplate();
  expect(await project.listDocuments('conversations')).toMatchObject([
    { id: conversationId, inboundSequence: 1, answeredSequence: 0, unreadCount: 1 },
  ]);
});
