import { canReadAllConversations, canReadConversation, hasAccess } from '@tafaddal/domain';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';

/** Reads the conversation only for a member whose access depends on its state. */
export function useCanReadConversation(conversationId: string | null): boolean {
  const member = useMember();
  const scope = useProjectScope();
  const isRestricted = conversationId !== null && hasAccess(member, 'inbox') && !canReadAllConversations(member);
  const { data: conversation } = useLiveDocument(
    isRestricted ? getProjectDocument(scope, 'conversations', conversationId) : null,
  );
  return conversation ? canReadConversation(member, conversation) : canReadAllConversations(member);
}
