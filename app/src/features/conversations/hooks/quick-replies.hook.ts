import { useMemo } from 'react';
import type { QueryResult } from '@/components/ui/query-state';
import { getFaqEntriesQuery } from '@/features/knowledge/services/faq.service';
import { getSavedRepliesQuery } from '@/features/saved-replies/services/saved-replies.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import type { ReplyTarget } from '../services/drafts.store';
import { createQuickReplySearch, type QuickReply } from '../services/quick-replies';

export function useQuickReplies({ customerName, channelKind }: ReplyTarget, query: string): QueryResult<QuickReply[]> {
  const scope = useProjectScope();
  const { data: savedReplies, ...queryState } = useLiveQuery(getSavedRepliesQuery(scope));
  const { data: faqEntries, ...faqQueryState } = useLiveQuery(getFaqEntriesQuery(scope));
  const searchReplies = useMemo(
    () => savedReplies && faqEntries && createQuickReplySearch(savedReplies, faqEntries, { customerName, channelKind }),
    [savedReplies, faqEntries, customerName, channelKind],
  );
  return { ...(savedReplies ? faqQueryState : queryState), data: searchReplies?.(query) };
}
