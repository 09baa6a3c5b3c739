import { expect, it } from 'vitest';
import { refreshOrderDraft } from './refresh-order-draft';

const DUE_AT = '2030-01-17T14:00:00.000Z';
const DRAFT = {
  items: ['kunafa', 'baklava', 'maamoul'].map((id) => ({ catalogItemId: id, name: id, qty: 2, unitPrice: 8 })),
  unavailableNames: ['qatayef'],
  dueAt: DUE_AT,
} as never;

it('takes current prices, and omits the items that are unavailable or deleted', () => {
  const catalogItems = [
    { id: 'kunafa', name: 'Kunafa', price: 10, unit: 'kg', soldByWeight: true, available: true },
    { id: 'baklava', name: 'baklava', price: 8, available: false },
  ] as never;
  expect(refreshOrderDraft(DRAFT, catalogItems, new Date(DUE_AT))).toEqual({
    items: [{ catalogItemId: 'kunafa', name: 'Kunafa', qty: 2, unitPrice: 10, unit: 'kg', soldByWeight: true }],
    unavailableNames: ['qatayef', 'baklava', 'maamoul'],
    dueAt: DUE_AT,
  });
});

it('clears a dueAt that has passed', () => {
  expect(refreshOrderDraft(DRAFT, [], new Date('2030-01-17T14:01Z')).dueAt).toBeNull();
});
