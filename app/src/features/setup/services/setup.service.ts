import type { AiRequest, WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { query, where } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export function getAnyPreviewQuery(scope: ProjectScope): QueryDefinition<WithId<AiRequest>> {
  return defineQuery(getProjectCollection(scope, 'aiRequests'), {
    parameters: ['anyPreview'],
    limit: 1,
    build: (aiRequests) => query(aiRequests, where('purpose', '==', 'preview')),
  });
}
