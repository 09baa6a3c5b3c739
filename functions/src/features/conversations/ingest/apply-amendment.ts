import { createCustomerMessageEvent, type Conversation, type Message } from '@tafaddal/domain';
import { max } from 'date-fns/max';
import { enqueueAttachmentDeletions } from '@server/features/attachments/message-attachments';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import type { AmendmentEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { applyConversationEvent } from '../apply-conversation-event';
import { getLastMessageFields } from '../last-message-fields';
import { requestAssistantReply } from '../request-assistant-reply';
import { runConversationTransaction } from '../run-conversation-transaction';
import { findMessageByExternalId } from './find-message';
import { extendOutOfOrderSequences } from './out-of-order-sequences';

function getEarlierText({ answeredSequence }: Conversation, { text, earlierText, inboundSequence }: Message): string {
  return (inboundSequence ?? 0) <= answeredSequence ? text : (earlierText ?? text);
}

function getChanges(conversation: Conversation, message: Message, event: AmendmentEvent): Partial<Message> | null {
  if (message.contentType === 'deleted') return null;
  switch (event.type) {
    case 'reaction':
      return { reaction: event.emoji };
    case 'deletion':
      return {
        contentType: 'deleted',
        text: '',
        earlierText: null,
        attachments: [],
        location: null,
        linkPreview: null,
        reaction: null,
        referral: null,
      };
    case 'edit':
      if (event.text === message.text || (message.editedAt && message.editedAt > event.occurredAt)) return null;
      return {
        text: event.text,
        earlierText: getEarlierText(conversation, message),
        editedAt: event.occurredAt,
        linkPreview: null,
      };
  }
}

/** Returns false if the message is not stored. A customer's edit counts as a new message. */
export async function applyAmendment(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  event: AmendmentEvent,
): Promise<boolean> {
  const match = await findMessageByExternalId(conversationRef, event);
  if (!match) return false;
  await runConversationTransaction(dependencies, conversationRef, async (context, conversation) => {
    const { transaction, project, now } = context;
    const channelRef = getDocumentRef(project.ref, CHANNELS, conversation.channelId);
    const [message, channel] = await readDocuments([match.ref, channelRef], transaction);
    const changes = message && getChanges(conversation, message, event);
    if (!changes || !channel) return;
    const amendedMessage = { ...message, ...changes };
    transaction.update(message.ref, changes);
    if (event.type === 'deletion') enqueueAttachmentDeletions(context, message.attachments);
    if (event.type === 'edit') enqueueLinkPreview(context, { ...amendedMessage, messageId: message.id });
    if (event.type === 'edit' && message.inboundSequence !== null) {
      const messageEvent = createCustomerMessageEvent(project, channel, dependencies.aiDisclosure.disclosureId);
      const editedConversation = applyConversationEvent(
        context,
        conversation,
        { ...messageEvent, editedSequence: message.inboundSequence },
        {
          ...getLastMessageFields(message.id, amendedMessage),
          lastMessageAt: max([conversation.lastMessageAt, now]),
          outOfOrderSequences: extendOutOfOrderSequences(conversation, message.inboundSequence),
        },
      );
      transaction.update(message.ref, { inboundSequence: editedConversation.inboundSequence });
      requestAssistantReply(context, editedConversation, {
        ...messageEvent,
        firstSequence: editedConversation.inboundSequence,
      });
    } else if (event.type !== 'reaction') {
      const { lastPreview, lastContentType, lastCustomerMessage } = getLastMessageFields(message.id, amendedMessage);
      const previews = {
        ...(conversation.lastMessageId === message.id && { lastPreview, lastContentType }),
        ...(conversation.lastCustomerMessage?.id === message.id && { lastCustomerMessage }),
      };
      if (Object.keys(previews).length > 0) transaction.update(conversation.ref, previews);
    }
  });
  return true;
}
