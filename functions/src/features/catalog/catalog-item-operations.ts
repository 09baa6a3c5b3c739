import { incrementKnowledgeVersion } from '@server/features/projects/increment-knowledge-version';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { countDocuments, readDocument, requireDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { auditRecordEdit } from '@server/shared/record-audit-event';
import { assertCatalogItemCount, getItemAuditValues, writeCatalogItem } from './write-catalog-item';

export const saveCatalogItem = defineMutation('saveCatalogItem', async (context) => {
  const { input, project, transaction } = context;
  const ref = getDocumentRef(project.ref, CATALOG_ITEMS, input.catalogItemId);
  const storedItem = input.catalogItemId ? await readDocument(ref, transaction) : null;
  if (!storedItem) {
    assertCatalogItemCount((await countDocuments(getCollection(project.ref, CATALOG_ITEMS), transaction)) + 1);
  }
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
