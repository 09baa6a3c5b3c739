import { needsTranslation, type CatalogItem, type FaqEntry, type Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CATALOG_ITEMS, FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ReplyData } from './compose/compose-answer';
import { getLoadedKnowledge } from './load-knowledge';
import type { ReplyPlan } from './reply-plan';

export type ReplySources = Pick<ReplyData, 'faqEntries' | 'catalogItems'>;

async function readSources<Data extends FaqEntry | CatalogItem>(
  refs: DocumentRef<Data>[],
  currentSources: Stored<Data>[] = [],
  transaction?: Transaction,
): Promise<Stored<Data>[]> {
  const sources = await Promise.all(
    refs.map((ref) => currentSources.find(({ id }) => id === ref.id) ?? readDocument(ref, transaction)),
  );
  return sources.filter((source) => source !== null);
}

/**
 * The current documents that `plan` chose. `project` must have been read after the AI request: every edit increments
 * its `knowledgeVersion`, so the documents loaded for that version need no read. A translation does not increment it.
 */
export async function readReplySources(
  project: Stored<Project>,
  plan: ReplyPlan,
  transaction?: Transaction,
): Promise<ReplySources> {
  const knowledge = getLoadedKnowledge(project);
  const currentEntries = knowledge?.faqEntries.filter(
    (entry) => plan.faqIds.includes(entry.id) && !needsTranslation(entry),
  );
  const faqRefs = plan.faqIds.map((id) => getDocumentRef(project.ref, FAQ_ENTRIES, id));
  const itemIds = new Set(plan.prices.map(({ id }) => id));
  const itemRefs = [...itemIds].map((id) => getDocumentRef(project.ref, CATALOG_ITEMS, id));
  const [faqEntries, catalogItems] = await Promise.all([
    readSources(faqRefs, currentEntries, transaction),
    readSources(itemRefs, knowledge?.catalogItems, transaction),
  ]);
  return { faqEntries, catalogItems };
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
