import { getCatalogItemKey, normalizeText, type CatalogItem, type CatalogItemFields } from '@tafaddal/domain';

/**
 * Returns a function that gives the item that a row updates, or null for a new one. Call it once for each of `rows`.
 * A row matches by name and unit or, where either side has no unit, by name alone.
 */
export function createItemMatcher<Item extends Pick<CatalogItem, 'name' | 'unit'>>(
  items: Item[],
  rows: CatalogItemFields[],
): (row: CatalogItemFields) => Item | null | 'ambiguous' {
  const itemsByKey = new Map(items.map((item) => [getCatalogItemKey(item), item]));
  const rowKeys = new Set(rows.map(getCatalogItemKey));
  const unmatchedItemsByName = new Map<string, Set<Item>>();
  for (const [key, item] of itemsByKey) {
    const name = normalizeText(item.name);
    if (!rowKeys.has(key)) unmatchedItemsByName.set(name, (unmatchedItemsByName.get(name) ?? new Set()).add(item));
  }

  return (row) => {
    const exactMatch = itemsByKey.get(getCatalogItemKey(row));
    if (exactMatch) return exactMatch;
    const unmatchedItems = unmatchedItemsByName.get(normalizeText(row.name)) ?? new Set();
    const [item = null, ...otherItems] = [...unmatchedItems].filter(({ unit }) => !unit || !row.unit);
    if (otherItems.length > 0) return 'ambiguous';
    if (item) unmatchedItems.delete(item);
    return item;
  };
}
