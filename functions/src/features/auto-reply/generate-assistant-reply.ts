import type { PendingTurn, ReplyPlan } from '../../infrastructure/ai/customer-turn';
import { MESSAGES } from '../../infrastructure/firestore/collections';
import { readQuery } from '../../infrastructure/firestore/read';
import { getCollection } from '../../infrastructure/firestore/references';
import { defineTaskHandler } from '../../infrastructure/tasks/task-handler';
import { deliverMessages } from '../conversations/outbox/deliver-messages';
import { loadKnowledge } from './load-knowledge';
import { planReply } from './plan-reply';
import { storeReply } from './store-reply';
import { GENERATE_ASSISTANT_REPLY } from './tasks';
import type { ModelReply } from './verify-reply';

const MAX_MESSAGES_PER_TURN = 20;

async function planCustomerReply({ project, conversation }: PendingTurn, now: Date): Promise<ReplyPlan<ModelReply>> {
  const { inboundSequence, answeredSequence, topicSourceIds } = conversation;
  const unansweredCount = inboundSequence - answeredSequence;
  if (unansweredCount > MAX_MESSAGES_PER_TURN) return { type: 'handover', reason: 'needs_person' };

  const unansweredMessages = getCollection(conversation.ref, MESSAGES)
    .where('inboundSequence', '>', answeredSequence)
    .orderBy('inboundSequence')
    .limit(unansweredCount);
  const [messages, knowledge] = await Promise.all([readQuery(unansweredMessages), loadKnowledge(project)]);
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
