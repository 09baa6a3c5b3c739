import { canReadConversation, hasUnseenMessage } from '@tafaddal/domain';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { applyConversationEvent } from './apply-conversation-event';

export const closeConversations = defineMutation('closeConversations', async (context) => {
  const { input, project, caller, transaction } = context;
  const lastSeenSequences = new Map(input.conversations.map((item) => [item.conversationId, item.lastSeenSequence]));
  const skippedIds = new Set(lastSeenSequences.keys());
  const refs = [...skippedIds].map((id) => getDocumentRef(project.ref, CONVERSATIONS, id));
  for (const conversation of await readDocuments(refs, transaction)) {
    if (!conversation || !canReadConversation(caller, conversation)) continue;
    if (hasUnseenMessage(conversation, lastSeenSequences.get(conversation.id))) continue;
    applyConversationEvent(context, conversation, { type: 'close' });
    skippedIds.delete(conversation.id);
  }
  return { skippedIds: [...skippedIds] };
});
