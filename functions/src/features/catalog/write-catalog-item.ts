import {
  LIMITS,
  OperationError,
  type AuditValues,
  type CatalogItem,
  type CatalogItemFields,
  type WithId,
} from '@tafaddal/domain';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import type { RecordEdit } from '@server/shared/record-audit-event';

export function assertCatalogItemCount(itemCount: number): void {
  if (itemCount > LIMITS.catalogItemCount) {
    throw new OperationError('catalog_limit_reached', `itemCount=${itemCount} exceeds ${LIMITS.catalogItemCount}`);
  }
}

export function getItemAuditValues({
  name,
  price,
  unit,
  soldByWeight,
  durationMin,
  available,
}: CatalogItem): AuditValues {
  return { name, price, unit, soldByWeight, durationMin, available };
}

/** Applies `fields` to `storedItem`, or to a new item if it is null. The caller increments `knowledgeVersion`. */
export function writeCatalogItem(
  { transaction, project, now }: ProjectTransaction,
  ref: DocumentRef<CatalogItem>,
  storedItem: WithId<CatalogItem> | null,
  fields: CatalogItemFields & { expectedRevision?: number | null },
): RecordEdit {
  const values = {
    name: fields.name,
    price: fields.price,
    unit: fields.unit ?? storedItem?.unit ?? '',
    soldByWeight: fields.soldByWeight ?? storedItem?.soldByWeight ?? false,
    durationMin: fields.durationMin === undefined ? (storedItem?.durationMin ?? null) : fields.durationMin,
    available: fields.available ?? storedItem?.available ?? true,
  };
  transaction.set(ref, {
    ...reviseFields(storedItem, values, fields.expectedRevision),
    projectId: project.id,
    createdAt: storedItem?.createdAt ?? now,
  });
  return { label: values.name, before: storedItem && getItemAuditValues(storedItem), after: values };
}
