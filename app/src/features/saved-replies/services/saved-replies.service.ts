import { LIMITS, type SavedReply, type WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export function getSavedRepliesQuery(scope: ProjectScope): QueryDefinition<WithId<SavedReply>> {
  return defineQuery(getProjectCollection(scope, 'savedReplies'), {
    parameters: ['byShortcut'],
    limit: LIMITS.savedReplyCount,
    build: (savedReplies) => query(savedReplies, orderBy('shortcutKey')),
  });
}
