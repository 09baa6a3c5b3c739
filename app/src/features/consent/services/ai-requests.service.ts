import type { AiRequest, WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export function getAiRequestsQuery(scope: ProjectScope): QueryDefinition<WithId<AiRequest>> {
  return defineQuery(getProjectCollection(scope, 'aiRequests'), {
    parameters: ['newestFirst'],
    limit: 30,
    build: (aiRequests) => query(aiRequests, orderBy('createdAt', 'desc')),
  });
}
