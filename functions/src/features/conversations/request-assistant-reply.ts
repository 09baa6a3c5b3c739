import { createAssistantTurn, getAssistantTurn, isBusinessClosed, type Conversation } from '@tafaddal/domain';
import { GENERATE_ASSISTANT_REPLY } from '@server/features/auto-reply/tasks';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';

/** The customer messages that the calling transaction stored. */
interface NewMessages {
  firstSequence: number;
  isAssistantActive: boolean;
}

/**
 * Requests a reply to a `bot` conversation's unanswered messages, or to `newMessages` in `waiting` after hours. Within
 * hours, `newMessages` in `waiting` only revise an open draft.
 */
export function requestAssistantReply(
  context: ProjectTransaction,
  conversation: Stored<Conversation>,
  newMessages?: NewMessages,
): void {
  const { transaction, project, now } = context;
  const { id: conversationId, channelId, inboundSequence, status, lastMessageId: messageId } = conversation;
  if (!getAssistantTurn(conversation, now)) {
    if (!newMessages?.isAssistantActive || status !== 'waiting') return;
    const isDraftOnly = !isBusinessClosed(now, project);
    if (isDraftOnly && !conversation.draftId) return;
    const assistantTurn = { ...createAssistantTurn(conversation, newMessages.firstSequence, now), isDraftOnly };
    transaction.update(conversation.ref, { assistantTurn });
  }
  enqueueTask(context, GENERATE_ASSISTANT_REPLY, { conversationId, channelId, inboundSequence, messageId });
}
