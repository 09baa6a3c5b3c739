import {
  getLocalDate,
  getLocalInstant,
  getLocalTime,
  parseTimeOfDay,
  type DraftRequest,
  type Order,
  type OrderDraftDetails,
  type OrderItem,
} from '@tafaddal/domain';

type OrderDraft = OrderDraftDetails & { request: DraftRequest };
type ChangeableFields = Pick<Order, 'items' | 'dueAt' | 'fulfillment' | 'status'>;

/** An item that `storedItems` has keeps its price, and its `qty` unless the customer named one. */
function mergeItems(storedItems: OrderItem[], { items, request }: OrderDraft): OrderItem[] {
  const mergedItems = [...storedItems];
  for (const item of items) {
    const index = storedItems.findIndex(({ catalogItemId, name }) =>
      catalogItemId ? catalogItemId === item.catalogItemId : name === item.name,
    );
    const storedItem = storedItems[index];
    const hasQty = request.items.some(({ id, qty }) => id === item.catalogItemId && qty > 0);
    if (!storedItem) mergedItems.push(item);
    else if (hasQty) mergedItems[index] = { ...item, ...storedItem, qty: item.qty };
  }
  return mergedItems;
}

/** A day without a time keeps the time of `storedDueAt`, and a time without a day keeps its day. */
function mergeDueAt(storedDueAt: Date | null, { dueAt, request }: OrderDraft, timezone: string): Date | null {
  if (!dueAt) return storedDueAt;
  if (!storedDueAt) return new Date(dueAt);
  const date = request.date || getLocalDate(storedDueAt, timezone);
  const mergedDueAt = getLocalInstant(
    date,
    timezone,
    parseTimeOfDay(request.time || getLocalTime(storedDueAt, timezone)),
  );
  return mergedDueAt > new Date() ? mergedDueAt : new Date(dueAt);
}

/** The fields of `order` after `draft` is applied. Whatever the customer did not name is kept. */
export function getOrderChanges(order: ChangeableFields, draft: OrderDraft, timezone: string): ChangeableFields {
  const items = mergeItems(order.items, draft);
  const hasMoreToPrepare = items.some(({ qty }, index) => qty > (order.items[index]?.qty ?? 0));
  return {
    items,
    dueAt: mergeDueAt(order.dueAt ?? null, draft, timezone),
    fulfillment: draft.fulfillment ?? order.fulfillment,
    status: order.status === 'ready' && hasMoreToPrepare ? 'preparing' : order.status,
  };
}
