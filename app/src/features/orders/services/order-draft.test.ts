import { expect, it } from 'vitest';
import { calculateDraftTotal } from './order-draft';

it('excludes items with an unparsed or invalid amount from the draft total', () => {
  const items = [
    { qty: 3, unitPrice: 12.5 },
    { qty: 1, unitPrice: '' },
    { qty: 1, unitPrice: '1,250' },
    { qty: 1.5, unitPrice: 4 },
    { qty: 2, unitPrice: -1 },
  ];
  expect(calculateDraftTotal(items, 'SAR')).toBe(37.5);
});
