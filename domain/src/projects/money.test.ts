import { describe, expect, it } from 'vitest';
import { calculateItemsTotal } from './money';

describe('calculateItemsTotal', () => {
  it.each([
    { qty: 1, unitPrice: 1.005, expected: 1.01 },
    { qty: 1, unitPrice: 1.004, expected: 1 },
    { qty: 3, unitPrice: 0.1, expected: 0.3 },
    { qty: 3, unitPrice: 2.675, expected: 8.03 },
    { qty: 5, unitPrice: 0, expected: 0 },
    { qty: 99_999, unitPrice: 9_999_999.99, expected: 999_989_999_000.01 },
  ])('returns $expected for $qty × $unitPrice', ({ qty, unitPrice, expected }) => {
    expect(calculateItemsTotal([{ qty, unitPrice }], 'SAR')).toBe(expected);
  });

  it.each(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'])('keeps 3 decimals in %s', (currency) => {
    expect(calculateItemsTotal([{ qty: 3, unitPrice: 0.375 }], currency)).toBe(1.125);
    expect(calculateItemsTotal([{ qty: 0.5, unitPrice: 2.995 }], currency)).toBe(1.498);
  });

  it('rounds the sum and not each item', () => {
    expect(calculateItemsTotal(Array(4).fill({ qty: 1, unitPrice: 0.125 }), 'SAR')).toBe(0.5);
  });
});
