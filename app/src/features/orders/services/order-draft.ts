import { calculateOrderTotal, type Order, type OrderItem } from '@tafaddal/domain';
import { orderItemAmountsSchema } from '@tafaddal/domain/schemas';
import type { NumberFieldValue } from '@/components/form/form-number-field';

export interface OrderItemDraft extends Omit<OrderItem, 'qty' | 'unitPrice'> {
  /** Identifies the item's inputs when an earlier item is removed. */
  key: string;
  qty: NumberFieldValue;
  unitPrice: NumberFieldValue;
}

/** The total of the items whose `qty` and `unitPrice` are both valid. */
export function calculateDraftTotal(
  items: Pick<OrderItemDraft, 'qty' | 'unitPrice' | 'catalogItemId'>[],
  currency: string,
  storedOrder?: Order,
): number {
  const amounts = items.flatMap((item) => orderItemAmountsSchema.safeParse(item).data ?? []);
  return calculateOrderTotal(amounts, currency, storedOrder);
}
