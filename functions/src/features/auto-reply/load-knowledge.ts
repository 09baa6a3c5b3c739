import { LIMITS, type CatalogItem, type FaqEntry, type Project } from '@tafaddal/domain';
import { LRUCache } from 'lru-cache';
import { CATALOG_ITEMS, FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { createKnowledge, type Knowledge } from './knowledge';

const MAX_CACHED_CHARACTERS = 10_000_000;

interface LoadedKnowledge extends Knowledge {
  faqEntries: Stored<FaqEntry>[];
  catalogItems: Stored<CatalogItem>[];
}

const knowledgeCache = new LRUCache<string, LoadedKnowledge, Stored<Project>>({
  maxSize: MAX_CACHED_CHARACTERS,
  // Each text is held twice: in `instructions` and in its document.
  sizeCalculation: ({ instructions }) => 2 * instructions.length,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _staleValue, { context: project }) {
    const [faqEntries, catalogItems] = await Promise.all([
      readQuery(getCollection(project.ref, FAQ_ENTRIES).orderBy('createdAt').limit(LIMITS.faqEntryCount)),
      readQuery(getCollection(project.ref, CATALOG_ITEMS).limit(LIMITS.catalogItemCount)),
    ]);
    return { ...createKnowledge(project, faqEntries, catalogItems), faqEntries, catalogItems };
  },
});

/** `createdAt` is part of the key because a client chooses project ids, and can reuse that of a deleted project. */
function getCacheKey({ id, createdAt, knowledgeVersion }: Stored<Project>): string {
  return `${id}/${createdAt.getTime()}/${knowledgeVersion}`;
}

export function loadKnowledge(project: Stored<Project>): Promise<Knowledge> {
  return knowledgeCache.forceFetch(getCacheKey(project), { context: project });
}

/** Undefined unless this instance has loaded the `knowledgeVersion` of `project`. */
export function getLoadedKnowledge(project: Stored<Project>): LoadedKnowledge | undefined {
  return knowledgeCache.peek(getCacheKey(project));
}
