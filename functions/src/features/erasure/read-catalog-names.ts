import type { Order, Project } from '@tafaddal/domain';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';

/** Gives each item its catalog name, if it has one, so that sales by item still count an erased customer's order. */
export async function readCatalogNames(
  { items }: Order,
  projectRef: DocumentRef<Project>,
): Promise<Pick<Order, 'items'>> {
  const catalogItemIds = new Set(items.flatMap(({ catalogItemId }) => catalogItemId ?? []));
  const catalogItems = await readDocuments(
    [...catalogItemIds].map((id) => getDocumentRef(projectRef, CATALOG_ITEMS, id)),
  );
  return {
    items: items.map((item) => ({
      ...item,
      name: catalogItems.find((catalogItem) => catalogItem && catalogItem.id === item.catalogItemId)?.name ?? item.name,
    })),
  };
}
