import type { CatalogItem, FaqEntry, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CATALOG_ITEMS, FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ReplyData } from './compose/compose-answer';
import type { ReplyPlan } from './reply-plan';

/** Reads only the documents that `plan` chose. */
export async function readReplyData(
  { transaction, project, now }: { transaction?: Transaction; project: Stored<Project>; now: Date },
  plan: ReplyPlan,
): Promise<ReplyData> {
  const faqRefs = plan.faqIds.map((id) => getDocumentRef(project.ref, FAQ_ENTRIES, id));
  const itemIds = new Set(plan.prices.map(({ id }) => id));
  const itemRefs = [...itemIds].map((id) => getDocumentRef(project.ref, CATALOG_ITEMS, id));
  const [faqEntries, catalogItems] = await Promise.all([
    readDocuments<FaqEntry[]>(faqRefs, transaction),
    readDocuments<CatalogItem[]>(itemRefs, transaction),
  ]);
  return {
    project,
    faqEntries: faqEntries.filter((entry) => entry !== null),
    catalogItems: catalogItems.filter((item) => item !== null),
    now,
  };
}
