import { DAY_MS } from '@tafaddal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getFaqEntriesQuery } from '@/features/knowledge/services/faq.service';
import { getSavedRepliesQuery } from '@/features/saved-replies/services/saved-replies.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import type { QueryDefinition } from '@/infrastructure/firestore/query-definition';
import { useProjectScope } from '@/infrastructure/session/session.hook';

/** Listens only if the cached result is missing or a day old, because a listener reads every document at each start. */
function DailyRefresh<Item>({ definition }: { definition: QueryDefinition<Item> }): null {
  const client = useQueryClient();
  const [isDue] = useState(() => Date.now() - (client.getQueryState(definition.key)?.dataUpdatedAt ?? 0) > DAY_MS);
  useLiveQuery(isDue ? definition : null);
  return null;
}

/** Keeps the saved replies and the FAQ in the persisted cache, so that the composer has them offline. */
export function QuickReplyCache(): ReactNode {
  const scope = useProjectScope();
  return (
    <>
      <DailyRefresh key={`savedReplies/${scope.projectId}`} definition={getSavedRepliesQuery(scope)} />
      <DailyRefresh key={`faq/${scope.projectId}`} definition={getFaqEntriesQuery(scope)} />
    </>
  );
}
