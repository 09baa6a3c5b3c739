import { getFaqEntriesQuery } from '@/features/knowledge/services/faq.service';
import { getSavedRepliesQuery } from '@/features/saved-replies/services/saved-replies.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';

/** Keeps the saved replies and the FAQ in the persisted cache, so that the composer has them offline. */
export function QuickReplyCache(): null {
  const scope = useProjectScope();
  useLiveQuery(getSavedRepliesQuery(scope));
  useLiveQuery(getFaqEntriesQuery(scope));
  return null;
}
