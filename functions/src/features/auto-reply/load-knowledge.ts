import { LIMITS, type Project } from '@tafaddal/domain';
import { LRUCache } from 'lru-cache';
import { CATALOG_ITEMS, FAQ_ENTRIES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { createKnowledge, type Knowledge } from './knowledge';

const MAX_CACHED_CHARACTERS = 10_000_000;

const knowledgeCache = new LRUCache<string, Knowledge, Stored<Project>>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: ({ instructions }) => instructions.length,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _staleValue, { context: project }) {
    const faqEntries = getCollection(project.ref, FAQ_ENTRIES).orderBy('createdAt').limit(LIMITS.faqEntryCount);
    const catalogItems = getCollection(project.ref, CATALOG_ITEMS).limit(LIMITS.catalogItemCount);
    return createKnowledge(project, ...(await Promise.all([readQuery(faqEntries), readQuery(catalogItems)])));
  },
});

export function loadKnowledge(project: Stored<Project>): Promise<Knowledge> {
  // `createdAt` is part of the key because a client chooses project ids, and can reuse that of a deleted project.
  const key = `${project.id}/${project.createdAt.getTime()}/${project.knowledgeVersion}`;
  return knowledgeCache.forceFetch(key, { context: project });
}
