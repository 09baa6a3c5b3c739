import Big from 'big.js';

/** ISO 4217 also gives IQD 3 decimals, but no fraction of it is in use. */
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export function getCurrencyDecimals(currency: string): 2 | 3 {
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Sums in decimal arithmetic and rounds the sum half up to the decimals of `currency`, so 1 × 1.005 SAR gives 1.01. */
export function calculateItemsTotal(items: { qty: number; unitPrice: number }[], currency: string): number {
  return items
    .reduce((sum, item) => sum.plus(new Big(item.unitPrice).times(item.qty)), new Big(0))
    .round(getCurrencyDecimals(currency), Big.roundHalfUp)
    .toNumber();
}
