import { assertProjectConsent, isAssistantActive, OperationError } from '@tafaddal/domain';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { applyConversationEvent } from './apply-conversation-event';
import { requestAssistantReply } from './request-assistant-reply';

export const returnConversationToAssistant = defineMutation('returnConversationToAssistant', async (context) => {
  const { input, project, transaction, aiDisclosure } = context;
  const conversation = await requireConversation(context, input.conversationId);
  assertProjectConsent(project, aiDisclosure.disclosureId);
  const channel = await readDocument(getDocumentRef(project.ref, CHANNELS, conversation.channelId), transaction);
  if (!channel || !isAssistantActive(project, channel, aiDisclosure.disclosureId)) {
    throw new OperationError('channel_assistant_off', `channelId=${conversation.channelId} has its assistant off`);
  }
  if (conversation.status === 'bot') return;
  requestAssistantReply(context, applyConversationEvent(context, conversation, { type: 'return_to_assistant' }));
});
