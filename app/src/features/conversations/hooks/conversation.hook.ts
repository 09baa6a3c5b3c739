import type { Conversation, WithId } from '@tafaddal/domain';
import { getProjectDocument } from '../../../infrastructure/firestore/collections';
import {
  useLiveDocument,
  usePagedLiveQuery,
  type LiveResult,
  type PagedResult,
} from '../../../infrastructure/firestore/live-query.hook';
import { useMember, useProjectScope } from '../../../infrastructure/session/session.hook';
import { useCustomerTitle } from '../../customers/hooks/customer-labels.hook';
import { getInboxQuery, getWaitingQuery, type InboxFilter } from '../services/conversations.service';

export function useInbox(filter: InboxFilter): PagedResult<WithId<Conversation>> {
  return usePagedLiveQuery(getInboxQuery(useProjectScope(), useMember(), filter));
}

/** Oldest first. */
export function useWaitingConversations(): PagedResult<WithId<Conversation>> {
  return usePagedLiveQuery(getWaitingQuery(useProjectScope()));
}

export function useConversation(conversationId: string): LiveResult<WithId<Conversation> | null> {
  return useLiveDocument(getProjectDocument(useProjectScope(), 'conversations', conversationId));
}

export function useConversationTitle({ customerName, customerPhone, channelKind }: Conversation): string {
  return useCustomerTitle({ name: customerName, phone: customerPhone, channelKind });
}
