import { afterAll, expect, it, vi } from 'vitest';
import { getOrderChanges } from './get-order-changes';

vi.setSystemTime('2030-01-16T12:00:00+03:00');
afterAll(() => vi.useRealTimers());

const KUNAFA = { catalogItemId: 'kunafa', name: 'كنافة', qty: 2, unitPrice: 8 };
const BAKLAVA = { catalogItemId: 'baklava', name: 'بقلاوة', qty: 0.5, unitPrice: 14 };
const createDate = (localTime) => new Date(`2030-01-${localTime}:00+03:00`);
const ORDER = { items: [KUNAFA, BAKLAVA], dueAt: createDate('17T17:00'), fulfillment: 'delivery', status: 'new' };

function applyDraft({ items = [], dueAt = null, ...request }: any, order: any = ORDER) {
  const requestedItems = items.map(({ catalogItemId, qty }) => ({ id: catalogItemId, qty }));
  const draft = {
    kind: 'orders',
    items: items.map((item) => ({ ...item, qty: item.qty || 1 })),
    dueAt: dueAt && createDate(dueAt).toISOString(),
    fulfillment: null,
    request: { items: requestedItems, date: '', time: '', ...request },
  } as const;
  return getOrderChanges(order, draft, 'Asia/Riyadh');
}

it('replaces a named qty at the stored price, and keeps the other fields', () => {
  const changes = applyDraft({ items: [{ ...KUNAFA, qty: 3, unitPrice: 10 }] });
  expect(changes).toEqual({ ...ORDER, items: [{ ...KUNAFA, qty: 3 }, BAKLAVA] });
});

it('keeps a qty that the request omits', () => {
  expect(applyDraft({ items: [{ ...KUNAFA, qty: 0 }] })).toEqual(ORDER);
});

it('matches a free-text item by name', () => {
  const order = { ...ORDER, items: [{ name: 'كنافة', qty: 1, unitPrice: 7 }] };
  expect(applyDraft({ items: [KUNAFA] }, order).items).toEqual([{ ...KUNAFA, unitPrice: 7 }]);
});

it('appends a new item, which returns a ready order to preparing', () => {
  const order = { ...ORDER, items: [KUNAFA], status: 'ready' };
  expect(applyDraft({ items: [BAKLAVA] }, order)).toMatchObject({ items: [KUNAFA, BAKLAVA], status: 'preparing' });
  expect(applyDraft({ items: [{ ...KUNAFA, qty: 1 }] }, order).status).toBe('ready');
});

it.each([
  [{ date: '2030-01-20', dueAt: '20T12:00' }, '17T17:00', '20T17:00'],
  [{ time: '19:00', dueAt: '16T19:00' }, '17T17:00', '17T19:00'],
  [{ time: '19:00', dueAt: '16T19:00' }, '15T17:00', '16T19:00'],
  [{ date: '2030-01-20', dueAt: '20T12:00' }, null, '20T12:00'],
])('merges request=%o with storedDueAt=%s', (request, storedDueAt, expectedDueAt) => {
  const order = { ...ORDER, dueAt: storedDueAt && createDate(storedDueAt) };
  expect(applyDraft(request, order).dueAt).toEqual(createDate(expectedDueAt));
});
