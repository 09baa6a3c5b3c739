import { calculateItemsTotal, formatArabicPrice, type CatalogItem } from '@tafaddal/domain';

/** `qty` is 0 if the customer named no quantity. */
type PricedItem = Pick<CatalogItem, 'name' | 'unit' | 'price' | 'available'> & { qty: number };

/** One line for each item. Those with a quantity come last, followed by their total if `hasTotal`. */
export function describePrices(items: PricedItem[], currency: string, { hasTotal }: { hasTotal: boolean }): string {
  const formatTotal = (summedItems: PricedItem[]): string => {
    const amounts = summedItems.map(({ qty, price }) => ({ qty, unitPrice: price }));
    return formatArabicPrice(calculateItemsTotal(amounts, currency), currency);
  };
  const describeItem = (item: PricedItem): string => {
    if (!item.available) return `${item.name}: غير متوفر حالياً`;
    const label = item.unit ? `${item.name} (${item.unit})` : item.name;
    const calculation = item.qty > 0 ? ` × ${item.qty} = ${formatTotal([item])}` : '';
    return `${label}: ${formatArabicPrice(item.price, currency)}${calculation}`;
  };
  const countedItems = items.filter(({ available, qty }) => available && qty > 0);
  const lines = [...items.filter((item) => !countedItems.includes(item)), ...countedItems].map(describeItem);
  if (hasTotal && countedItems.length > 0) {
    const isPartial = items.some(({ available, qty }) => available && qty === 0);
    lines.push(`مجموع الأصناف${isPartial ? ' المحددة كميتها' : ''}: ${formatTotal(countedItems)}`);
  }
  return lines.join('\n');
}
