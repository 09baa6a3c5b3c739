import { MINUTE_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const ITEM = { name: 'كنافة', qty: 2, unitPrice: 12.5 };

async function createShop(projectOverrides = {}) {
  const project = await createTestProject(server, projectOverrides);
  const { owner } = project;
  const customerId = 'noura';
  await owner.call('saveCustomer', { customerId, name: 'نورة', phone: '+966500000142' });
  const input = { orderId: 'order', customerId, items: [ITEM], notes: '', status: 'new' };
  return {
    project,
    owner,
    customerId,
    saveOrder: (overrides = {}, caller = owner) => caller.call('saveOrder', { ...input, ...overrides }),
    readOrder: () => project.readDocument('orders/order'),
    listOrderNumbers: async () => (await project.listDocuments('orders')).map(({ number }) => number).sort(),
  };
}

describe('saveOrder', () => {
  it('stores the order with a decimal total and ignores a client-supplied total or number', async () => {
    const { project, saveOrder, readOrder } = await createShop();
    const items = [{ name: '  قهوة   عربية ', qty: 1, unitPrice: 1.005 }];
    expect(await saveOrder({ items, notes: ' بدون سكر ', total: 0, number: 7 })).toEqual({
      orderId: 'order',
      total: 1.01,
    });
    expect(await readOrder()).toEqual({
      id: 'order',
      projectId: project.id,
      number: 1001,
      customerId: 'noura',
      customerName: 'نورة',
      customerPhone: '+966500000142',
      conversationId: null,
      items: [{ name: 'قهوة عربية', qty: 1, unitPrice: 1.005 }],
      total: 1.01,
      currency: 'SAR',
      dueAt: null,
      fulfillment: null,
      address: '',
      paidAmount: 0,
      isUnpaid: true,
      customerNameTokens: ['ن', 'نو', 'نور', 'نوره', '=نوره', '~نوره'],
      notes: 'بدون سكر',
      status: 'new',
      createdAt: new Date('2030-01-16T09:00:00Z'),
    });
  });

  it('keeps number and createdAt on an update, and allocates no number for it', async () => {
    const { saveOrder, readOrder, listOrderNumbers } = await createShop();
    await saveOrder();
    server.clock.advance(MINUTE_MS);
    await saveOrder({ items: [ITEM, ITEM], status: 'ready' });
    await saveOrder({ orderId: undefined });
    expect(await readOrder()).toMatchObject({
      total: 50,
      status: 'ready',
      createdAt: new Date('2030-01-16T09:00:00Z'),
    });
    expect(await listOrderNumbers()).toEqual([1001, 1002]);
  });

  it('gives concurrent orders distinct numbers and stores a duplicate request once', async () => {
    const { saveOrder, listOrderNumbers } = await createShop();
    await Promise.all(['first', 'first', 'second'].map((orderId) => saveOrder({ orderId })));
    expect(await listOrderNumbers()).toEqual([1001, 1002]);
  });

  it('accepts 200 items', async () => {
    const { saveOrder } = await createShop();
    expect(await saveOrder({ items: Array(200).fill(ITEM) })).toMatchObject({ total: 5000 });
  });

  it.each([
    ['qty=0', { items: [{ ...ITEM, qty: 0 }] }, 'invalid_input'],
    ['qty=1.5', { items: [{ ...ITEM, qty: 1.5 }] }, 'invalid_input'],
    ['unitPrice=-0.01', { items: [{ ...ITEM, unitPrice: -0.01 }] }, 'invalid_input'],
    ['a blank item name', { items: [{ ...ITEM, name: ' \u200f' }] }, 'invalid_input'],
    ['0 items', { items: [] }, 'invalid_input'],
    ['201 items', { items: Array(201).fill(ITEM) }, 'invalid_input'],
    ['total=1e14', { items: [{ ...ITEM, qty: 1e5, unitPrice: 1e9 }] }, 'order_total_too_large'],
    ['paidAmount above the total', { paidAmount: 25.01 }, 'paid_amount_exceeds_total'],
    ['paidAmount=-1', { paidAmount: -1 }, 'invalid_input'],
    ['an unknown catalogItemId', { items: [{ ...ITEM, catalogItemId: 'unknown' }] }, 'not_found'],
    ['an unknown customerId', { customerId: 'unknown' }, 'not_found'],
  ] as const)('refuses %s and stores nothing', async (_description, overrides, reason) => {
    const { saveOrder, listOrderNumbers } = await createShop();
    await expectRefusal(saveOrder(overrides), reason);
    expect(await listOrderNumbers()).toEqual([]);
  });

  it('refuses an order in a clinic', async () => {
    const { saveOrder } = await createShop({ type: 'clinic' });
    await expectRefusal(saveOrder(), 'wrong_project_type');
  });
});

describe('due time, fulfillment and payment', () => {
  it('keeps the fields that an edit omits, and clears those that are null', async () => {
    const { saveOrder, readOrder } = await createShop();
    const fields = { fulfillment: 'delivery', address: 'حي النرجس', paidAmount: 10 };
    await saveOrder({ ...fields, dueAt: '2030-01-17T17:00:00+03:00' });
    await saveOrder({ notes: 'هدية' });
    expect(await readOrder()).toMatchObject({ ...fields, dueAt: new Date('2030-01-17T14:00:00Z'), isUnpaid: true });
    await saveOrder({ dueAt: null, fulfillment: null, address: null });
    expect(await readOrder()).toMatchObject({ dueAt: null, fulfillment: null, address: '', paidAmount: 10 });
  });

  it.each(['order', 'another'])('sets hasPayments at the first payment, of orderId=%s', async (orderId) => {
    const { project, saveOrder } = await createShop();
    const readHasPayments = async () => (await project.ref.get()).get('hasPayments');
    await saveOrder({ paidAmount: 0 });
    expect(await readHasPayments()).toBeUndefined();
    await saveOrder({ orderId, paidAmount: 10 });
    expect(await readHasPayments()).toBe(true);
  });

  it('updates isUnpaid when the items of a paid order change', async () => {
    const { saveOrder, readOrder } = await createShop();
    await saveOrder({ paidAmount: 25 });
    await saveOrder({ items: [{ ...ITEM, qty: 1 }] });
    expect(await readOrder()).toMatchObject({ total: 12.5, paidAmount: 25, isUnpaid: false });
    await saveOrder({ items: [ITEM, ITEM] });
    expect(await readOrder()).toMatchObject({ total: 50, isUnpaid: true });
  });
});

it('accepts a fractional qty only for an item that is sold by weight, also after its deletion', async () => {
  const { owner, saveOrder, readOrder } = await createShop();
  await owner.call('saveCatalogItem', {
    catalogItemId: 'kilo',
    name: 'كنافة',
    price: 8,
    unit: 'كيلو',
    soldByWeight: true,
  });
  await owner.call('saveCatalogItem', { catalogItemId: 'box', name: 'برازق', price: 4 });
  await expectRefusal(saveOrder({ items: [{ ...ITEM, qty: 0.5, catalogItemId: 'box' }] }), 'invalid_input');
  await expectRefusal(saveOrder({ items: [{ ...ITEM, qty: 0, catalogItemId: 'kilo' }] }), 'invalid_input');
  await saveOrder({ items: [{ ...ITEM, qty: 0.5, catalogItemId: 'kilo' }] });
  await owner.call('deleteCatalogItem', { catalogItemId: 'kilo' });
  await saveOrder({ items: [{ ...ITEM, qty: 0.25, catalogItemId: 'kilo' }] });
  expect(await readOrder()).toMatchObject({ total: 3.13, items: [{ qty: 0.25, unit: 'كيلو' }] });
});

describe('currency', () => {
  const items = [
    { name: 'معمول', qty: 3, unitPrice: 0.125 },
    { name: 'قهوة', qty: 1, unitPrice: 1.25 },
  ];

  it.each(['JOD', 'KWD', 'BHD'])('keeps %s and its 3 decimals after the project changes currency', async (currency) => {
    const { owner, saveOrder, readOrder } = await createShop();
    await owner.call('updateProject', { currency });
    await saveOrder();
    await owner.call('updateProject', { currency: 'USD' });
    await saveOrder({ items });
    expect(await readOrder()).toMatchObject({ currency, total: 1.625 });
  });

  it('keeps the currency, total and unrecorded payment of a release 1 order through an edit', async () => {
    const { project, owner, customerId, saveOrder, readOrder } = await createShop({ timezone: 'Asia/Amman' });
    await project.ref.collection('orders').doc('order').set({ customerId, conversationId: null, items, total: 1.63 });
    for (const currency of ['USD', 'SAR']) await owner.call('updateProject', { currency });
    await saveOrder({ items, notes: 'هدية' });
    expect(await readOrder()).toMatchObject({ currency: 'JOD', total: 1.63, paidAmount: null, isUnpaid: false });
  });
});

describe('conversationId', () => {
  it('must belong to the customer', async () => {
    const { project, saveOrder } = await createShop();
    const conversationId = await project.insertConversation({ customerId: 'other' });
    await expectRefusal(saveOrder({ conversationId }), 'invalid_input');
  });

  it('must belong to the project', async () => {
    const [shop, otherShop] = [await createShop(), await createShop()];
    const conversationId = await otherShop.project.insertConversation({ customerId: shop.customerId });
    await expectRefusal(shop.saveOrder({ conversationId }), 'not_found');
  });

  it("must be in the caller's inbox scope", async () => {
    const { project, customerId, saveOrder } = await createShop();
    const conversationId = await project.insertConversation({ customerId, status: 'bot' });
    const employee = await project.insertMember({ permissions: ['inbox', 'orders'], inboxScope: 'assigned' });
    await expectRefusal(saveOrder({ conversationId }, employee), 'permission_denied');
  });

  it('is kept when a member without inbox edits the order', async () => {
    const { project, customerId, saveOrder, readOrder } = await createShop();
    const conversationId = await project.insertConversation({ customerId });
    const employee = await project.insertMember({ permissions: ['orders'] });
    await saveOrder({ conversationId });
    await saveOrder({ conversationId }, employee);
    await saveOrder({ notes: 'توصيل' }, employee);
    expect(await readOrder()).toMatchObject({ conversationId, notes: 'توصيل' });
  });

  it('is cleared when the customer changes', async () => {
    const { project, owner, customerId, saveOrder, readOrder } = await createShop();
    await saveOrder({ conversationId: await project.insertConversation({ customerId }) });
    await saveOrder(await owner.call('saveCustomer', { name: 'خالد', phone: null }));
    expect(await readOrder()).toMatchObject({ conversationId: null, customerName: 'خالد', customerPhone: null });
  });
});

describe('setOrderStatus', () => {
  it('changes only the status', async () => {
    const { owner, saveOrder, readOrder } = await createShop();
    await saveOrder();
    const previousOrder = await readOrder();
    await owner.call('setOrderStatus', { orderId: 'order', status: 'delivered' });
    expect(await readOrder()).toEqual({ ...previousOrder, status: 'delivered', revision: 1 });
  });

  it('refuses an unknown orderId', async () => {
    const { owner } = await createShop();
    await expectRefusal(owner.call('setOrderStatus', { orderId: 'unknown', status: 'ready' }), 'not_found');
  });
});
