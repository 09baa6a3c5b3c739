import { getCatalogItemKey, OperationError, type CatalogItem, type ParsedOperationInput } from '@tafaddal/domain';
import { incrementKnowledgeVersion } from '@server/features/projects/increment-knowledge-version';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { auditRecordEdit } from '@server/shared/record-audit-event';
import { assertCatalogItemCount, getItemAuditValues, writeCatalogItem } from './write-catalog-item';

/** Returns the item that the input updates, or null for a new one. Without `catalogItemId`, name and unit identify it. */
async function resolveItem(
  { project, transaction }: ProjectTransaction,
  { catalogItemId, name, unit }: ParsedOperationInput<'saveCatalogItem'>,
): Promise<Stored<CatalogItem> | null> {
  const storedItem = catalogItemId
    ? await readDocument(getDocumentRef(project.ref, CATALOG_ITEMS, catalogItemId), transaction)
    : null;
  const key = getCatalogItemKey({ name, unit: unit ?? storedItem?.unit });
  if (storedItem && getCatalogItemKey(storedItem) === key) return storedItem;

  const items = await readQuery(getCollection(project.ref, CATALOG_ITEMS), transaction);
  const matchingItem = items.find((item) => getCatalogItemKey(item) === key);
  if (matchingItem && catalogItemId) {
    throw new OperationError('catalog_item_duplicate', `catalogItemId=${matchingItem.id} has the same name and unit`);
  }
  const item = storedItem ?? matchingItem ?? null;
  if (!item) assertCatalogItemCount(items.length + 1);
  return item;
}

export const saveCatalogItem = defineMutation('saveCatalogItem', async (context) => {
  const { input, project } = context;
  const storedItem = await resolveItem(context, input);
  const ref = storedItem?.ref ?? getDocumentRef(project.ref, CATALOG_ITEMS, input.catalogItemId);
  const edit = writeCatalogItem(context, ref, storedItem, input);
  await auditRecordEdit(context, 'catalog_item', edit);
  incrementKnowledgeVersion(context);
  return { catalogItemId: ref.id };
});

export const setCatalogItemAvailability = defineMutation('setCatalogItemAvailability', async (context) => {
  const { input, project, transaction } = context;
  const item = await requireDocument(getDocumentRef(project.ref, CATALOG_ITEMS, input.catalogItemId), transaction);
  const edit = writeCatalogItem(context, item.ref, item, { ...item, ...input });
  await auditRecordEdit(context, 'catalog_item', edit);
  incrementKnowledgeVersion(context);
});

export const deleteCatalogItem = defineMutation('deleteCatalogItem', async (context) => {
  const { input, project, transaction } = context;
  const item = await readDocument(getDocumentRef(project.ref, CATALOG_ITEMS, input.catalogItemId), transaction);
  if (!item) return;
  assertRevision(item, input.expectedRevision);
  transaction.delete(item.ref);
  await auditRecordEdit(context, 'catalog_item', { label: item.name, before: getItemAuditValues(item), after: null });
  incrementKnowledgeVersion(context);
});
