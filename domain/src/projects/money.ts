import Big from 'big.js';

/** ISO 4217 also gives IQD 3 decimals, but no fraction of it is in use. */
const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export function getCurrencyDecimals(currency: string): 2 | 3 {
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Rounds half up to the decimals of `currency`, so 1.005 SAR gives 1.01. */
export function roundMoney(amount: Big.BigSource, currency: string): number {
  return new Big(amount).round(getCurrencyDecimals(currency), Big.roundHalfUp).toNumber();
}

/** Sums in decimal arithmetic, and rounds only the sum. */
export function calculateItemsTotal(items: { qty: number; unitPrice: number }[], currency: string): number {
  const sum = items.reduce((subtotal, item) => subtotal.plus(new Big(item.unitPrice).times(item.qty)), new Big(0));
  return roundMoney(sum, currency);
}
