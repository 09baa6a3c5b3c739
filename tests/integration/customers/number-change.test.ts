import { signWebhook } from '@tafaddal/dev/fakes/graph/webhook-payloads';
import { postWebhook } from '@tafaddal/dev/fakes/graph/graph-api';
import { MINUTE_MS } from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const { graphApi, clock } = server;
const [OLD_DIGITS, NEW_DIGITS] = ['962795550101', '962795550102'];
const [OLD_PHONE, NEW_PHONE] = [`+${OLD_DIGITS}`, `+${NEW_DIGITS}`];

function createMessage(from, userId, fields) {
  clock.advance(MINUTE_MS);
  return { id: randomUUID(), from, from_user_id: userId, timestamp: clock.now().getTime() / 1000, ...fields };
}

const createText = (from, userId, body) => createMessage(from, userId, { type: 'text', text: { body } });
const createNotice = (oldId, newId, digits = NEW_DIGITS) =>
  createMessage(OLD_DIGITS, oldId, {
    type: 'system',
    system: { wa_id: digits, user_id: newId, previous_user_id: oldId },
  });

async function createShop() {
  const project = await createTestProject(server);
  const channel = await connectTestChannel(server, project);
  return {
    project,
    channel,
    sendReply: ({ conversationId }, text) =>
      project.owner.call('sendMessage', { conversationId, messageId: randomUUID(), text }),
    postMessages(...messages) {
      const value = { metadata: { phone_number_id: channel.account.externalId }, messages };
      const payload = { object: 'whatsapp_business_account', entry: [{ changes: [{ field: 'messages', value }] }] };
      return postWebhook(`${server.url}/channelWebhook`, signWebhook(payload, channel.account.appSecret));
    },
    /** Each conversation's reply address and number, by its joined texts. */
    async readAddresses() {
      await server.runTasks();
      const addresses = {};
      for (const { id, customerExternalId, customerPhone } of await project.listDocuments('conversations')) {
        const messages = await project.listDocuments(`conversations/${id}/messages`);
        addresses[
          messages
            .map(({ text }) => text)
            .sort()
            .join('')
        ] = [customerExternalId, customerPhone];
      }
      return addresses;
    },
  };
}

it.each([true, false])(
  "keeps a customer's replies from the next holder of her number, hasNotice=%s",
  async (hasNotice) => {
    const { channel, sendReply } = await createShop();
    const original = await channel.startConversation('a', { name: 'هدى', phone: OLD_PHONE });
    const current = hasNotice
      ? await graphApi.changeCustomerNumber(original.customer)
      : { ...original.customer, phone: null };
    const stranger = await channel.startConversation('x', { name: 'رامي', phone: OLD_PHONE });
    await server.runTasks();
    await sendReply(original, 'نتيجة التحليل جاهزة');
    expect(graphApi.sentMessages.at(-1).customerId).toBe(current.id);
    expect(stranger.customer.getReceivedTexts()).toEqual([]);
    expect(await original.readConversation()).toMatchObject({ customerName: 'هدى', customerPhone: current.phone });
    expect(await stranger.readConversation()).toMatchObject({
      customerName: 'رامي',
      customerPhone: OLD_PHONE,
      inboundSequence: 1,
    });
  },
);

it.each([
  ['user ids', 'JO.1', 'JO.2', 'JO.3'],
  ['only numbers', undefined, undefined, undefined],
])('follows a change with %s through delayed and repeated events', async (_description, oldId, newId, strangerId) => {
  const { postMessages, readAddresses } = await createShop();
  const [first, delayed] = [createText(OLD_DIGITS, oldId, 'a'), createText(OLD_DIGITS, oldId, 'b')];
  const notice = createNotice(oldId, newId);
  await postMessages(first, notice, createText(NEW_DIGITS, newId, 'c'));
  await postMessages(first, delayed);
  await postMessages(createText(OLD_DIGITS, strangerId, 'x'));
  await postMessages(notice);
  expect(await readAddresses()).toEqual({
    abc: [newId ?? NEW_DIGITS, NEW_PHONE],
    x: [strangerId ?? OLD_DIGITS, OLD_PHONE],
  });
});

it('continues the first conversation after a notice that arrives late', async () => {
  const { postMessages, readAddresses } = await createShop();
  await postMessages(createText(OLD_DIGITS, 'JO.1', 'a'));
  const notice = createNotice('JO.1', 'JO.2');
  await postMessages(createText(NEW_DIGITS, 'JO.2', 'b'));
  await postMessages(notice, createText(NEW_DIGITS, 'JO.2', 'c'));
  expect(await readAddresses()).toEqual({ ac: ['JO.2', NEW_PHONE], b: ['JO.2', NEW_PHONE] });
});

it('keeps one conversation while a number gains, changes and omits its user id', async () => {
  const { postMessages, readAddresses } = await createShop();
  await postMessages(createText(OLD_DIGITS, undefined, 'a'));
  await postMessages(createText(OLD_DIGITS, 'JO.1', 'b'));
  await postMessages(createNotice('JO.1', 'JO.2', OLD_DIGITS), createText(OLD_DIGITS, 'JO.2', 'c'));
  await postMessages(createText(OLD_DIGITS, undefined, 'd'));
  expect(await readAddresses()).toEqual({ abcd: ['JO.2', OLD_PHONE] });
});

it('keeps her conversation from a stranger whom the number first matched on another channel', async () => {
  const { project, postMessages, readAddresses } = await createShop();
  await postMessages(createText(OLD_DIGITS, 'JO.1', 'a'));
  const { customer } = await (await connectTestChannel(server, project)).startConversation('x', { phone: OLD_PHONE });
  await postMessages(createText(OLD_DIGITS, customer.id, 'y'));
  expect(await readAddresses()).toMatchObject({ a: ['JO.1', null], y: [customer.id, OLD_PHONE] });
});
