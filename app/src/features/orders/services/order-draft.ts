import {
  calculateOrderTotal,
  composeOrderNotice,
  getOrderNoticeKind,
  type Order,
  type OrderItem,
  type Project,
  type RecordNotice,
} from '@tafaddal/domain';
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

interface NoticeValues extends Pick<Order, 'status' | 'total' | 'currency' | 'fulfillment'> {
  /** Undefined for a new order. */
  number?: number;
  items: OrderItemDraft[];
  dueAt: string | null;
}

export function previewOrderNotice(values: NoticeValues, project: Project): RecordNotice | null {
  const kind = getOrderNoticeKind(values.status);
  const items = values.items.flatMap((item) => {
    const amounts = orderItemAmountsSchema.safeParse(item).data;
    return amounts ? { ...item, qty: amounts.qty, unitPrice: amounts.unitPrice } : [];
  });
  const dueAt = values.dueAt ? new Date(values.dueAt) : null;
  const order = { ...values, items, dueAt, number: values.number ?? '…' };
  return kind && composeOrderNotice(kind, order, project, new Date());
}
