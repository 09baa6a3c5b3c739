import { createSearchTokens } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function createShop() {
  const project = await createTestProject(server, { timezone: 'Asia/Amman' });
  return {
    ...project,
    saveCustomer: async (fields) =>
      (await project.owner.call('saveCustomer', { name: null, phone: null, ...fields })).customerId,
    searchIds: async (query, member = project.owner) =>
      (await member.call('searchCustomers', { query })).customers.map(({ id }) => id),
    countCreatedEvents: async () =>
      (await project.listDocuments('analyticsEvents')).filter(({ type }) => type === 'customer_created').length,
  };
}

describe('saveCustomer', () => {
  it('stores a retried walk-in once, with an E.164 number', async () => {
    const shop = await createShop();
    const walkIn = { customerId: 'rami', name: '  رامي   سعد ', phone: '٠٧٩ ٥٥٥ ٠١٤٨' };
    await shop.saveCustomer(walkIn);
    await shop.saveCustomer(walkIn);
    expect(await shop.listDocuments('customers')).toMatchObject([
      { id: 'rami', name: 'رامي سعد', phone: '+962795550148', channelIds: [], firstSeenAt: server.clock.now() },
    ]);
    expect(await shop.countCreatedEvents()).toBe(1);
  });

  it.each([
    [{ name: ' ', phone: '' }, 'customer_name_or_phone_required'],
    [{ name: 'رامي', phone: '079' }, 'phone_invalid'],
    [{ name: 'رامي', phone: '079555014' }, 'phone_invalid'],
    [{ name: 'ر'.repeat(101) }, 'invalid_input'],
    [{ name: 'هبة', phone: '+962 79 555 0148' }, 'phone_in_use'],
  ])('refuses %j', async (fields, reason) => {
    const shop = await createShop();
    await shop.saveCustomer({ phone: '0795550148' });
    await expectRefusal(shop.saveCustomer(fields), reason);
    expect(await shop.listDocuments('customers')).toHaveLength(1);
  });

  it('releases a replaced number for another customer', async () => {
    const shop = await createShop();
    await shop.saveCustomer({ customerId: 'rami', phone: '0795550148' });
    await shop.saveCustomer({ customerId: 'rami', phone: '0795550199' });
    await shop.saveCustomer({ customerId: 'hiba', phone: '0795550148' });
    expect(await shop.searchIds('0795550148')).toEqual(['hiba']);
  });

  it('copies the latest name to the conversations, orders and appointments of that customer', async () => {
    const shop = await createShop();
    const customerId = await shop.saveCustomer({ name: 'رامي' });
    await shop.insertConversation({ customerId });
    await shop.ref.collection('orders').doc('a').create({ customerId, customerName: 'رامي' });
    await shop.ref.collection('orders').doc('b').create({ customerId: 'hiba', customerName: 'هبة' });
    await shop.ref.collection('appointments').add({ customerId, customerName: 'رامي' });
    await shop.saveCustomer({ customerId, name: 'رامي س' });
    await shop.saveCustomer({ customerId, name: 'رامي سعد', phone: '0795550148' });
    await server.runTasks();
    expect(await shop.listDocuments('conversations')).toMatchObject([
      { customerName: 'رامي سعد', customerPhone: '+962795550148' },
    ]);
    expect(await shop.listDocuments('orders')).toMatchObject([{ customerName: 'رامي سعد' }, { customerName: 'هبة' }]);
    expect(await shop.listDocuments('appointments')).toMatchObject([{ customerName: 'رامي سعد' }]);
  });
});

describe('identities', () => {
  it('recognizes a walk-in who writes on WhatsApp, and keeps the saved name', async () => {
    const shop = await createShop();
    const channel = await connectTestChannel(server, shop);
    const customerId = await shop.saveCustomer({ name: 'رامي سعد', phone: '0795550148' });
    const { readConversation } = await channel.startConversation('مرحبا', { name: 'Rami 🚗', phone: '+962795550148' });
    expect(await readConversation()).toMatchObject({ customerId, customerName: 'رامي سعد' });
    expect(await shop.listDocuments('customers')).toMatchObject([{ name: 'رامي سعد', channelIds: [channel.id] }]);
    expect(await shop.countCreatedEvents()).toBe(1);
  });

  it("keeps two senders apart when staff saved one's number for the other", async () => {
    const shop = await createShop();
    const channel = await connectTestChannel(server, shop);
    const first = await channel.startConversation('مرحبا', { phone: '+962795550148' });
    await shop.saveCustomer({ customerId: (await first.readConversation()).customerId, phone: '0795550199' });
    const second = await channel.startConversation('مرحبا', { phone: '+962795550199' });

    await shop.owner.call('sendMessage', { conversationId: first.conversationId, messageId: 'reply', text: 'أهلاً' });
    expect([first, second].map(({ customer }) => customer.getReceivedTexts())).toEqual([['أهلاً'], []]);
  });

  it('names a nameless walk-in from their profile', async () => {
    const shop = await createShop();
    const channel = await connectTestChannel(server, shop);
    const customerId = await shop.saveCustomer({ phone: '0795550148' });
    await channel.startConversation('مرحبا', { name: 'رامي', phone: '+962795550148' });
    expect(await shop.searchIds('رامي')).toEqual([customerId]);
  });

  it('creates one customer for concurrent first messages from one number on two channels', async () => {
    const shop = await createShop();
    const channels = [await connectTestChannel(server, shop), await connectTestChannel(server, shop)];
    await Promise.all(channels.map((channel) => channel.startConversation('مرحبا', { phone: '+962795550148' })));
    const customers = await shop.listDocuments('customers');
    expect(customers.map(({ channelIds }) => channelIds.length)).toEqual([2]);
    expect(await shop.countCreatedEvents()).toBe(1);
  });
});

describe('searchCustomers', async () => {
  const shop = await createShop();
  // These ids sort first, so they fill any result that a filter does not narrow.
  const commonCustomers = Array.from({ length: 120 }, (_, index) => {
    const details = { name: ['محمد أحمد', 'محمد علي', 'أحمد علي'][index % 3], phone: null };
    return { id: `a${index}`, ...details, searchTokens: createSearchTokens(details) };
  });
  await insertDocuments(shop.ref.collection('customers'), commonCustomers);
  await shop.saveCustomer({ customerId: 'three-names', name: 'محمد أحمد علي', phone: '0795550148' });
  await shop.saveCustomer({ customerId: 'one-name', name: 'محمد' });
  await shop.saveCustomer({ customerId: 'waiting', name: 'محمد شاهين' });
  const agent = await shop.insertMember({ permissions: ['inbox'], inboxScope: 'assigned' });
  const ownConversationId = await shop.insertConversation({
    customerId: 'three-names',
    customerName: 'محمد أحمد علي',
    status: 'closed',
    assigneeId: agent.id,
  });
  const botConversationId = await shop.insertConversation({
    customerId: 'three-names',
    status: 'bot',
    lastMessageAt: new Date(0),
  });
  await shop.insertConversation({ customerId: 'waiting', customerName: 'محمد شاهين', status: 'waiting' });
  await shop.insertConversation({
    customerId: 'one-name',
    customerName: 'محمد',
    status: 'assigned',
    assigneeId: shop.owner.id,
  });

  it('finds the one customer who has three common names, with their conversations', async () => {
    expect(await shop.owner.call('searchCustomers', { query: 'على احمد مح' })).toEqual({
      customers: [
        {
          id: 'three-names',
          name: 'محمد أحمد علي',
          phone: '+962795550148',
          conversationIds: [ownConversationId, botConversationId],
        },
      ],
    });
  });

  it('returns 30 matches of a common name, the exact one first', async () => {
    const ids = await shop.searchIds('محمد');
    expect([ids.length, ids[0]]).toEqual([30, 'one-name']);
  });

  it.each(['٠٧٩٥٥٥٠١٤٨', '00962 79 555 0148', '+962 079 555 0148', '0148'])('finds a number by %s', async (query) => {
    expect(await shop.searchIds(query)).toEqual(['three-names']);
  });

  it.each(['', '%', '__name__', 'a.b/`c`', [...'ابتثجحخدذرزسشصضطظعغفقكلمabcdefghijklmnopqrstuvwxyz'].join(' ')])(
    'finds no customer by %j',
    async (query) => {
      expect(await shop.searchIds(query)).toEqual([]);
    },
  );

  it('finds only own and waiting customers for scope assigned, however common the name', async () => {
    expect((await shop.searchIds('محمد', agent)).sort()).toEqual(['three-names', 'waiting']);
  });

  it('lists only the conversations that the caller may read', async () => {
    const seller = await shop.insertMember({ permissions: ['orders'] });
    const results = await Promise.all([agent, seller].map(({ call }) => call('searchCustomers', { query: '0148' })));
    expect(results.map(({ customers }) => customers[0].conversationIds)).toEqual([[ownConversationId], []]);
  });

  it('refuses to edit a customer outside scope assigned', async () => {
    await expectRefusal(
      agent.call('saveCustomer', { customerId: 'one-name', name: 'س', phone: null }),
      'permission_denied',
    );
  });
});

it('finds other spellings of a name after the exact matches', async () => {
  const { owner } = await createTestProject(server);
  for (const name of ['داوود سالم', 'داود خليل', 'سارة علي', 'سارا نمر', 'عبد الرحمن سعد', 'مخبز الرحمن', 'منال']) {
    await owner.call('saveCustomer', { name, phone: null });
  }
  for (const [query, expectedNames] of Object.entries({
    داود: ['داود خليل', 'داوود سالم'],
    'داود سا': ['داوود سالم'],
    سارا: ['سارا نمر', 'سارة علي'],
    سارة: ['سارة علي', 'سارا نمر'],
    الرحمن: ['مخبز الرحمن', 'عبد الرحمن سعد'],
    منة: [],
  })) {
    const { customers } = await owner.call('searchCustomers', { query });
    expect(
      customers.map(({ name }) => name),
      query,
    ).toEqual(expectedNames);
  }
});
