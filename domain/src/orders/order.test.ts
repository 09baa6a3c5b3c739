import { describe, expect, it } from 'vitest';
import { calculateOrderTotal } from './order';

describe('calculateOrderTotal', () => {
  it.each([
    { qty: 1, unitPrice: 1.005, expected: 1.01 },
    { qty: 1, unitPrice: 1.004, expected: 1 },
    { qty: 3, unitPrice: 0.1, expected: 0.3 },
    { qty: 3, unitPrice: 2.675, expected: 8.03 },
    { qty: 5, unitPrice: 0, expected: 0 },
    { qty: 99_999, unitPrice: 9_999_999.99, expected: 999_989_999_000.01 },
  ])('returns $expected for $qty × $unitPrice', ({ qty, unitPrice, expected }) => {
    expect(calculateOrderTotal([{ qty, unitPrice }])).toBe(expected);
  });

  it('rounds the sum and not each item', () => {
    expect(calculateOrderTotal(Array(4).fill({ qty: 1, unitPrice: 0.125 }))).toBe(0.5);
  });
});
