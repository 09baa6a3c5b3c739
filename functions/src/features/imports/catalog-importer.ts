import { LIMITS, OperationError, type CatalogItemFields } from '@tafaddal/domain';
import { catalogItemFieldsSchema } from '@tafaddal/domain/schemas';
import { assertCatalogItemCount, writeCatalogItem } from '@server/features/catalog/write-catalog-item';
import { incrementKnowledgeVersion } from '@server/features/projects/increment-knowledge-version';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { RecordEdit } from '@server/shared/record-audit-event';
import { getChangeType, type Importer } from './importer';
import { createItemMatcher } from './match-catalog-items';
import { CATALOG_FORMAT } from './rows/catalog-format';

export const CATALOG_IMPORTER: Importer<CatalogItemFields> = {
  format: CATALOG_FORMAT,
  rowSchema: catalogItemFieldsSchema,
  maxRowCount: LIMITS.catalogItemCount,

  async listOutcomes(project, rows) {
    const findItem = createItemMatcher(await readQuery(getCollection(project.ref, CATALOG_ITEMS)), rows);
    return rows.map((row) => {
      const item = findItem(row);
      if (item === 'ambiguous') return 'unit_missing';
      return { type: getChangeType(item, row), ...(item && item.price !== row.price && { previousPrice: item.price }) };
    });
  },

  async writeRows(context, rows) {
    const { project, transaction } = context;
    const items = await readQuery(getCollection(project.ref, CATALOG_ITEMS), transaction);
    const findItem = createItemMatcher(items, rows);
    const edits: RecordEdit[] = [];
    let itemCount = items.length;
    for (const row of rows) {
      const item = findItem(row);
      if (item === 'ambiguous') {
        throw new OperationError('invalid_input', `name=${row.name} needs a unit to match one item`);
      }
      if (getChangeType(item, row) === 'unchanged') continue;
      if (!item) assertCatalogItemCount(++itemCount);
      edits.push(writeCatalogItem(context, item?.ref ?? getDocumentRef(project.ref, CATALOG_ITEMS), item, row));
    }
    incrementKnowledgeVersion(context);
    return edits;
  },
};
