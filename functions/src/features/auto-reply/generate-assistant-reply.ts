import type { Conversation, Message } from '@tafaddal/domain';
import { deliverMessages } from '@server/features/conversations/outbox/deliver-messages';
import type { PendingTurn, ReplyPlan } from '@server/infrastructure/ai/customer-turn';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { loadKnowledge } from './load-knowledge';
import { planReply } from './plan-reply';
import { storeReply } from './store-reply';
import { GENERATE_ASSISTANT_REPLY } from './tasks';
import type { ModelReply } from './verify-reply';

const MAX_MESSAGES_PER_TURN = 20;
/** Ends a loop with a customer's own auto-responder, which would otherwise exhaust the daily request limit. */
const MAX_CONSECUTIVE_ANSWERS = 50;

async function readUnansweredMessages(conversation: Stored<Conversation>): Promise<Stored<Message>[]> {
  const { ref, inboundSequence, answeredSequence, lastMessageId } = conversation;
  const unansweredCount = inboundSequence - answeredSequence;
  if (unansweredCount === 1) {
    const lastMessage = await readDocument(getDocumentRef(ref, MESSAGES, lastMessageId));
    if (lastMessage?.inboundSequence === inboundSequence) return [lastMessage];
  }
  const unansweredMessages = getCollection(ref, MESSAGES).where('inboundSequence', '>', answeredSequence);
  return readQuery(unansweredMessages.orderBy('inboundSequence').limit(unansweredCount));
}

async function planCustomerReply({ project, conversation }: PendingTurn, now: Date): Promise<ReplyPlan<ModelReply>> {
  const { inboundSequence, answeredSequence, assistantAnswerCount, topicSourceIds } = conversation;
  if (inboundSequence - answeredSequence > MAX_MESSAGES_PER_TURN || assistantAnswerCount >= MAX_CONSECUTIVE_ANSWERS) {
    return { type: 'handover', reason: 'needs_person' };
  }

  const [messages, knowledge] = await Promise.all([readUnansweredMessages(conversation), loadKnowledge(project)]);
  if (messages.some(({ contentType }) => contentType !== 'text')) {
    return { type: 'handover', reason: 'unsupported_content' };
  }
  return planReply(
    { project, knowledge, now },
    { texts: messages.map(({ text }) => text), messageIds: messages.map(({ id }) => id), topicSourceIds },
  );
}

export const generateAssistantReply = defineTaskHandler(GENERATE_ASSISTANT_REPLY, async (context) => {
  const { aiGateway, clock, projectRef, payload } = context;
  const turn = { projectRef, ...payload };
  const reply = await aiGateway.draftCustomerReply(turn, (pendingTurn) => planCustomerReply(pendingTurn, clock.now()));
  const conversation = reply && (await storeReply(context, turn, reply));
  if (conversation) await deliverMessages(context, conversation);
});
