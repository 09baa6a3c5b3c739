import type { CatalogItem, FaqEntry, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CATALOG_ITEMS, FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ReplyData } from './compose/compose-answer';
import type { ReplyPlan } from './reply-plan';

export type ReplySources = Pick<ReplyData, 'faqEntries' | 'catalogItems'>;

/** Reads only the documents that `plan` chose. */
export async function readReplySources(
  projectRef: DocumentRef<Project>,
  plan: ReplyPlan,
  transaction?: Transaction,
): Promise<ReplySources> {
  const faqRefs = plan.faqIds.map((id) => getDocumentRef(projectRef, FAQ_ENTRIES, id));
  const itemIds = new Set(plan.prices.map(({ id }) => id));
  const itemRefs = [...itemIds].map((id) => getDocumentRef(projectRef, CATALOG_ITEMS, id));
  const [faqEntries, catalogItems] = await Promise.all([
    readDocuments<FaqEntry[]>(faqRefs, transaction),
    readDocuments<CatalogItem[]>(itemRefs, transaction),
  ]);
  return {
    faqEntries: faqEntries.filter((entry) => entry !== null),
    catalogItems: catalogItems.filter((item) => item !== null),
  };
}

/** `sources` may have been read for a plan that chose more than `plan` does. */
export function selectReplyData(
  { project, now, sources }: { project: Stored<Project>; now: Date; sources: ReplySources },
  plan: ReplyPlan,
): ReplyData {
  return {
    project,
    faqEntries: sources.faqEntries.filter(({ id }) => plan.faqIds.includes(id)),
    catalogItems: sources.catalogItems.filter(({ id }) => plan.prices.some((price) => price.id === id)),
    now,
  };
}
