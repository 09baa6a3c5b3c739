import { hasUnansweredMessage, type Conversation } from '@tafaddal/domain';
import { GENERATE_ASSISTANT_REPLY } from '@server/features/auto-reply/tasks';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';

/** Does nothing unless `conversation` is a `bot` conversation with an unanswered message. */
export function requestAssistantReply(context: ProjectTransaction, conversation: Stored<Conversation>): void {
  if (conversation.status !== 'bot' || !hasUnansweredMessage(conversation)) return;
  const { id: conversationId, channelId, inboundSequence } = conversation;
  enqueueTask(context, GENERATE_ASSISTANT_REPLY, { conversationId, channelId, inboundSequence });
}
