import { hasUnansweredMessage, type Conversation } from '@tafaddal/domain';
import type { Stored } from '../../infrastructure/firestore/read';
import type { ProjectTransaction } from '../../infrastructure/operations/context';
import { enqueueTask } from '../../infrastructure/tasks/task';
import { GENERATE_ASSISTANT_REPLY } from '../auto-reply/tasks';

/** Does nothing unless `conversation` is a `bot` conversation with an unanswered message. */
export function requestAssistantReply(context: ProjectTransaction, conversation: Stored<Conversation>): void {
  if (conversation.status !== 'bot' || !hasUnansweredMessage(conversation)) return;
  const { id: conversationId, channelId, inboundSequence } = conversation;
  enqueueTask(context, GENERATE_ASSISTANT_REPLY, { conversationId, channelId, inboundSequence });
}
