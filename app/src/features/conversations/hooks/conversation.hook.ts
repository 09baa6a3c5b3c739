import { canReadConversation, hasAccess, type Conversation, type Member, type WithId } from '@tafaddal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { useFirebase } from '@/infrastructure/dependencies';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import {
  prefetchPagedQuery,
  useLiveDocument,
  usePagedLiveQuery,
  type LiveResult,
  type PagedResult,
} from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';
import {
  DEFAULT_INBOX_FILTER,
  getInboxQuery,
  getMessagesQuery,
  getWaitingQuery,
  type InboxFilter,
} from '../services/conversations.service';

export function useInbox(filter: InboxFilter): PagedResult<WithId<Conversation>> {
  return usePagedLiveQuery(getInboxQuery(useProjectScope(), useMember(), filter));
}

/** Returns a function that starts to load the Inbox of `member`'s project. */
export function useInboxPrefetch(): (member: Member) => void {
  const client = useQueryClient();
  const { firestore } = useFirebase();
  return (member) => {
    const scope = { firestore, projectId: member.projectId };
    if (hasAccess(member, 'inbox')) prefetchPagedQuery(client, getInboxQuery(scope, member, DEFAULT_INBOX_FILTER));
  };
}

/** Returns a function that starts to load a conversation's messages. */
export function useMessagesPrefetch(): (conversationId: string) => void {
  const client = useQueryClient();
  const scope = useProjectScope();
  return useCallback(
    (conversationId) => prefetchPagedQuery(client, getMessagesQuery(scope, conversationId)),
    [client, scope],
  );
}

export function useUnreadConversations(): PagedResult<WithId<Conversation>> {
  return useInbox({ view: 'unread' });
}

/** Oldest first. */
export function useWaitingConversations(): PagedResult<WithId<Conversation>> {
  return usePagedLiveQuery(getWaitingQuery(useProjectScope(), useMember()));
}

export function useConversation(conversationId: string): LiveResult<WithId<Conversation> | null> {
  return useLiveDocument(getProjectDocument(useProjectScope(), 'conversations', conversationId));
}

export function useIsOutOfScope(conversationId: string): boolean {
  const member = useMember();
  const { data, error } = useConversation(conversationId);
  return data ? !canReadConversation(member, data) : hasErrorReason(error, 'permission_denied');
}

export function useConversationTitle({ customerName, customerPhone, channelKind }: Conversation): string {
  return useCustomerTitle({ name: customerName, phone: customerPhone, channelKind });
}
