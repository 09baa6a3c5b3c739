import { LIMITS } from '@tafaddal/domain';
import { deliverMessages } from '@server/features/conversations/outbox/deliver-messages';
import { translateSources } from '@server/features/knowledge/translate-sources';
import {
  countConversationRequestsToday,
  type PendingTurn,
  type ReplyStep,
} from '@server/infrastructure/ai/customer-turn';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { loadKnowledge } from './load-knowledge';
import { planReply } from './plan-reply';
import { readQuestion } from './read-question';
import { getDraftPlan, type ModelPlan, type ReplyPlan } from './reply-plan';
import { REPLY_TIMEOUT_MS } from './reply-timing';
import { storeReply } from './store-reply';
import { GENERATE_ASSISTANT_REPLY } from './tasks';

const MAX_MESSAGES_PER_TURN = 20;
/** Ends a loop with a customer's own auto-responder. */
const MAX_CONSECUTIVE_ANSWERS = 50;

async function planCustomerReply(pendingTurn: PendingTurn, now: Date): Promise<ReplyStep<ModelPlan, ReplyPlan>> {
  const { project, conversation, assistantTurn } = pendingTurn;
  const messageCount = conversation.inboundSequence - assistantTurn.firstSequence + 1;
  if (messageCount > MAX_MESSAGES_PER_TURN || conversation.assistantAnswerCount >= MAX_CONSECUTIVE_ANSWERS) {
    return { type: 'handover', reason: 'needs_person' };
  }
  if (assistantTurn.requestCount >= LIMITS.aiRequestsPerTurn) return { type: 'handover', reason: 'reply_overdue' };
  if (countConversationRequestsToday(conversation, now) >= LIMITS.aiRequestsPerConversationPerDay) {
    return { type: 'handover', reason: 'ai_daily_limit' };
  }
  const [question, knowledge] = await Promise.all([readQuestion(pendingTurn, now), loadKnowledge(project)]);
  return planReply({ project, knowledge, now }, question);
}

/** Answers all of the turn's messages, also those that arrive during a request, whose own tasks then do nothing. */
export const generateAssistantReply = defineTaskHandler(GENERATE_ASSISTANT_REPLY, async (context) => {
  const { clock, projectRef, payload } = context;
  const aiGateway = context.aiGateway.limitDuration(REPLY_TIMEOUT_MS);
  const turn = { projectRef, ...payload };
  for (;;) {
    const result = await aiGateway.answerCustomerTurn(turn, {
      planReply: (pendingTurn) => planCustomerReply(pendingTurn, clock.now()),
      prepareDraft: (draft) => translateSources({ aiGateway, projectRef }, getDraftPlan(draft).foreignSources),
      storeReply: (transaction, turnRead, reply) => storeReply({ ...context, transaction, turnRead }, turn, reply),
    });
    if (result === 'superseded') continue;
    if (result) await deliverMessages(context, result);
    return;
  }
});
