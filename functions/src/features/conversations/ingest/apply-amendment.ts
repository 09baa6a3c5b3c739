import type { Conversation, Message } from '@tafaddal/domain';
import { enqueueAttachmentDeletions } from '@server/features/attachments/message-attachments';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import type { AmendmentEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocument } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { getLastMessageFields } from '../last-message-fields';
import { runConversationTransaction } from '../run-conversation-transaction';
import { findMessageByExternalId } from './find-message';

function getChanges(message: Message, event: AmendmentEvent): Partial<Message> | null {
  if (message.contentType === 'deleted') return null;
  switch (event.type) {
    case 'reaction':
      return { reaction: event.emoji };
    case 'deletion':
      return { contentType: 'deleted', text: '', attachments: [], location: null, linkPreview: null, reaction: null };
    case 'edit':
      if (event.text === message.text || (message.editedAt && message.editedAt > event.occurredAt)) return null;
      return { text: event.text, editedAt: event.occurredAt, linkPreview: null };
  }
}

/** Returns false if the message is not stored. It changes no status. */
export async function applyAmendment(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  event: AmendmentEvent,
): Promise<boolean> {
  const match = await findMessageByExternalId(conversationRef, event);
  if (!match) return false;
  await runConversationTransaction(dependencies, conversationRef, async (context, conversation) => {
    const { transaction } = context;
    const message = await readDocument(match.ref, transaction);
    const changes = message && getChanges(message, event);
    if (!changes) return;
    const amendedMessage = { ...message, ...changes };
    transaction.update(message.ref, changes);
    if (event.type === 'deletion') enqueueAttachmentDeletions(context, message.attachments);
    if (event.type === 'edit') enqueueLinkPreview(context, { ...amendedMessage, messageId: message.id });
    if (event.type !== 'reaction' && conversation.lastMessageId === message.id) {
      const { lastPreview, lastContentType } = getLastMessageFields(message.id, amendedMessage);
      transaction.update(conversation.ref, { lastPreview, lastContentType });
    }
  });
  return true;
}
