import { calculateItemTotals, getCatalogItemKey, type ItemTotal, type Order } from '@tafaddal/domain';
import escapeHtml from 'escape-html';

export type PreparationItem = ItemTotal & { remainingQty: number };

/** `remainingQty` is the part of `qty` whose orders are not ready yet. */
export function listPreparationItems(orders: Pick<Order, 'items' | 'status'>[]): PreparationItem[] {
  const remainingTotals = calculateItemTotals(
    orders.filter(({ status }) => status === 'new' || status === 'preparing'),
  );
  const remainingQtyByKey = new Map(remainingTotals.map((total) => [getCatalogItemKey(total), total.qty]));
  return calculateItemTotals(orders).map((total) => ({
    ...total,
    remainingQty: remainingQtyByKey.get(getCatalogItemKey(total)) ?? 0,
  }));
}

interface PrintableTable {
  title: string;
  direction: 'ltr' | 'rtl';
  /** The first row is the header. */
  rows: string[][];
}

export function renderTableHtml({ title, direction, rows }: PrintableTable): string {
  const renderRow = (cells: string[]): string =>
    `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`;
  return `<!doctype html><html dir="${direction}"><meta charset="utf-8"><title>${escapeHtml(title)}</title>
<style>
  body { font: 14pt system-ui, sans-serif; margin: 1cm; }
  h1 { font-size: 18pt; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 8pt 4pt; border-bottom: 0.5pt solid; }
  tr:first-child { font-weight: bold; }
</style>
<h1>${escapeHtml(title)}</h1><table>${rows.map(renderRow).join('')}</table></html>`;
}
