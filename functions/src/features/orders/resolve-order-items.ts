import { OperationError, type OrderItem, type OrderItemInput } from '@tafaddal/domain';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

/** Adds `unit` and `soldByWeight` from `storedItems`, or else from the catalog. The caller's name and price stay. */
export async function resolveOrderItems(
  { project, transaction }: ProjectTransaction,
  items: OrderItemInput[],
  storedItems: OrderItem[] = [],
): Promise<OrderItem[]> {
  const catalogItemIds = new Set(items.flatMap(({ catalogItemId }) => catalogItemId ?? []));
  const catalogItems = await readDocuments(
    [...catalogItemIds].map((id) => getDocumentRef(project.ref, CATALOG_ITEMS, id)),
    transaction,
  );
  return items.map(({ catalogItemId, name, qty, unitPrice }) => {
    if (!catalogItemId) return { name, qty, unitPrice };
    const catalogItem = catalogItems.find((item) => item?.id === catalogItemId);
    const source = storedItems.find((item) => item.catalogItemId === catalogItemId) ?? catalogItem;
    if (!source) throw new OperationError('not_found', `catalogItemId=${catalogItemId} does not exist`);
    const soldByWeight = Boolean(source.soldByWeight || catalogItem?.soldByWeight);
    if (!soldByWeight && !Number.isInteger(qty)) {
      throw new OperationError('invalid_input', `qty=${qty} must be an integer for catalogItemId=${catalogItemId}`);
    }
    return { name, qty, unitPrice, catalogItemId, unit: source.unit ?? '', soldByWeight };
  });
}
