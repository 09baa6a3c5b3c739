import { LIMITS, type FaqEntry, type WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export function getFaqEntriesQuery(scope: ProjectScope): QueryDefinition<WithId<FaqEntry>> {
  return defineQuery(getProjectCollection(scope, 'faqEntries'), {
    parameters: ['newestFirst'],
    limit: LIMITS.faqEntryCount,
    build: (faqEntries) => query(faqEntries, orderBy('createdAt', 'desc')),
  });
}
