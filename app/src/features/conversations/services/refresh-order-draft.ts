import type { CatalogItem, RecordDraft, WithId } from '@tafaddal/domain';

type OrderDraft = Extract<RecordDraft, { kind: 'orders' }>;

/** Applies the current catalog to `draft`, which can be days old, and clears a `dueAt` that is before `now`. */
export function refreshOrderDraft(draft: OrderDraft, catalogItems: WithId<CatalogItem>[], now: Date): OrderDraft {
  const unavailableNames = [...draft.unavailableNames];
  const items = draft.items.flatMap((item) => {
    const catalogItem = catalogItems.find(({ id }) => id === item.catalogItemId);
    if (!catalogItem?.available) {
      unavailableNames.push(item.name);
      return [];
    }
    const { name, price: unitPrice, unit, soldByWeight } = catalogItem;
    return { ...item, name, unitPrice, unit, soldByWeight };
  });
  const dueAt = draft.dueAt && new Date(draft.dueAt) >= now ? draft.dueAt : null;
  return { ...draft, items, unavailableNames, dueAt };
}
