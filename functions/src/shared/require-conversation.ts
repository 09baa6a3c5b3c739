import { canReadConversation, OperationError, type Conversation, type Principal } from '@tafaddal/domain';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';

export function assertConversationAccess(caller: Principal, conversation: Stored<Conversation>): void {
  if (!canReadConversation(caller, conversation)) {
    throw new OperationError(
      'permission_denied',
      `conversationId=${conversation.id} is outside the inbox scope of userId=${caller.userId}`,
    );
  }
}

/** Resolves `conversationId` inside the project and the caller's inbox scope. */
export async function requireConversation(
  { project, caller, transaction }: MemberRead,
  conversationId: string,
): Promise<Stored<Conversation>> {
  const conversation = await requireDocument(getDocumentRef(project.ref, CONVERSATIONS, conversationId), transaction);
  assertConversationAccess(caller, conversation);
  return conversation;
}
