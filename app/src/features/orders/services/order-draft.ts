import { calculateItemsTotal } from '@tafaddal/domain';
import { orderItemSchema } from '@tafaddal/domain/schemas';
import type { NumberFieldValue } from '@/components/form/form-number-field';

export interface OrderItemDraft {
  /** Identifies the item's inputs when an earlier item is removed. */
  key: string;
  name: string;
  qty: NumberFieldValue;
  unitPrice: NumberFieldValue;
}

const amountsSchema = orderItemSchema.pick({ qty: true, unitPrice: true });

/** The total of the items whose `qty` and `unitPrice` are both valid. */
export function calculateDraftTotal(items: Pick<OrderItemDraft, 'qty' | 'unitPrice'>[], currency: string): number {
  return calculateItemsTotal(
    items.flatMap((item) => amountsSchema.safeParse(item).data ?? []),
    currency,
  );
}
