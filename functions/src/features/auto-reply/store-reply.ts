import {
  canDeliverAssistantMessage,
  CHANNEL_CAPABILITIES,
  getCurrentTopic,
  getInactiveAssistantReason,
  getRemainingReplyWindowMs,
  LIMITS,
  type AssistantTurn,
  type Channel,
  type Conversation,
  type ConversationEvent,
} from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import type { ClaimState, QueuedConversation } from '@server/features/conversations/outbox/claim-message';
import { OUTBOXES } from '@server/features/conversations/outbox/outbox';
import { queueOutgoingMessage } from '@server/features/conversations/outbox/queue-outgoing-message';
import { deleteRecordDraft } from '@server/features/conversations/record-draft';
import { requestAssistantReply } from '@server/features/conversations/request-assistant-reply';
import { enqueueTranslations } from '@server/features/knowledge/tasks';
import { recordUnansweredQuestion } from '@server/features/knowledge/unanswered/unanswered-questions';
import type { CustomerReply } from '@server/infrastructure/ai/ai-gateway';
import type { CustomerTurn, PendingTurn } from '@server/infrastructure/ai/customer-turn';
import { recordAiDelivery } from '@server/infrastructure/ai/record-delivery';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { composeReply } from './compose/compose-reply';
import { storeRecordDraft } from './draft/store-record-draft';
import { readReplySources, selectReplyData, type ReplySources } from './read-reply-data';
import { EMPTY_PLAN, getDraftPlan, type ReplyPlan } from './reply-plan';
import { REQUEST_WINDOW_MS } from './reply-timing';

function canRequestAgain({ requestCount, startedAt }: AssistantTurn, now: Date): boolean {
  return requestCount < LIMITS.aiRequestsPerTurn && now.getTime() - startedAt.getTime() <= REQUEST_WINDOW_MS;
}

/** Keeps only the draft and an emergency, because a person is expected to answer the rest. */
function restrictToDraft({ draft, handoverReason }: ReplyPlan): ReplyPlan {
  return { ...EMPTY_PLAN, draft, handoverReason: draft || handoverReason === 'urgent' ? handoverReason : null };
}

/** Ends the turn, and returns the updated conversation. */
async function applyPlan(
  context: ProjectTransaction & { channel: Channel; sources: ReplySources; claimState: ClaimState },
  conversation: Stored<Conversation>,
  fullPlan: ReplyPlan,
  { request, ...turn }: AssistantTurn & Pick<CustomerReply<ReplyPlan>, 'request' | 'lastSequence'>,
): Promise<QueuedConversation> {
  const plan = turn.isDraftOnly ? restrictToDraft(fullPlan) : fullPlan;
  const { inboundSequence, statusVersion, status } = conversation;
  const topic = getCurrentTopic(conversation, context.now);
  const previousAnswerHash = plan.isPreviousAnswerAcknowledged ? null : (topic?.answerHash ?? null);
  const waiting = status === 'waiting' ? { reason: conversation.handoverReason } : undefined;
  const data = selectReplyData(context, plan);
  // A member may have saved or dismissed the draft that the model was revising.
  const isDraftClosed = fullPlan.revisesDraft && !conversation.draftId;
  const draftFields = plan.draft && !isDraftClosed && (await storeRecordDraft(context, conversation, plan.draft, turn));
  if (fullPlan.withdrawsDraft) deleteRecordDraft(context, conversation);
  // A template reaches the customer at any time.
  const replyWindowMs = CHANNEL_CAPABILITIES[conversation.channelKind].hasTemplates
    ? Infinity
    : getRemainingReplyWindowMs(conversation, context.now, context.channel);
  const history = { previousAnswerHash, waiting, replyWindowMs };
  const { message, handoverReason, answerHash } = composeReply(plan, data, history);
  const event: ConversationEvent = handoverReason
    ? { type: 'handover', reason: handoverReason }
    : { type: 'assistant_answer', answeredSequence: inboundSequence };
  if (request && handoverReason === 'no_answer') recordUnansweredQuestion(context, conversation, request.messageIds);
  // A translation that exceeded `REPLY_TIMEOUT_MS` would exceed it in every reply, whereas a task has no deadline.
  if (handoverReason === 'ai_unavailable') enqueueTranslations(context, plan.foreignSources);

  if (!message.text) {
    return applyConversationEvent(context, conversation, event, {
      ...draftFields,
      assistantTurn: null,
      topic: topic && !handoverReason ? { ...topic, answerHash: previousAnswerHash } : null,
    });
  }
  // A question that was handed over may be answered after it returns to the assistant, under a new `statusVersion`.
  const messageId = `assistant-${inboundSequence}-${statusVersion}`;
  const fields = { ...message, messageId, ...(request && { aiRequestId: request.id }) };
  return queueOutgoingMessage(context, conversation, { ...fields, sender: 'assistant' }, event, {
    ...draftFields,
    assistantTurn: null,
    topic: { sourceIds: message.sources.map(({ id }) => id), answerHash, answeredAt: context.now },
  });
}

/**
 * The second consent check, and with an empty outbox also that of the first delivery attempt.
 * Returns the conversation if the plan was applied, and `superseded` if the customer has
 * written again and the turn has time for another request.
 */
export async function storeReply(
  {
    clock,
    aiDisclosure,
    transaction,
    turnRead,
  }: Dependencies & { transaction: Transaction; turnRead: Promise<PendingTurn | null> },
  turn: CustomerTurn,
  { draft, authorization, lastSequence, request }: CustomerReply<ReplyPlan>,
): Promise<QueuedConversation | 'superseded' | null> {
  const { disclosureId } = aiDisclosure;
  const plan = getDraftPlan(draft);
  const now = clock.now();
  const discardDraft = <Result>(result: Result): Result => {
    recordAiDelivery(transaction, turn.projectRef, request?.id, 'discarded');
    return result;
  };
  const [pendingTurn, outbox] = await Promise.all([
    turnRead,
    readDocument(getDocumentRef(turn.projectRef, OUTBOXES, turn.conversationId), transaction),
  ]);
  // A person has the conversation, or another run has answered it.
  if (pendingTurn?.conversation.statusVersion !== authorization.statusVersion) return discardDraft(null);
  const { project, channel, conversation, assistantTurn } = pendingTurn;
  if (assistantTurn.firstSequence > lastSequence) return discardDraft(null);

  const sources = await readReplySources(project, plan, transaction);
  const context = { transaction, project, channel, now, sources, claimState: { outbox, channel, aiDisclosure } };
  if (!canDeliverAssistantMessage(authorization, pendingTurn, disclosureId)) {
    const reason = getInactiveAssistantReason(project, disclosureId);
    applyConversationEvent(context, conversation, { type: 'handover', reason }, { assistantTurn: null });
    return discardDraft(null);
  }

  const endedTurn = { ...assistantTurn, lastSequence, request };
  if (conversation.inboundSequence === lastSequence) return applyPlan(context, conversation, plan, endedTurn);
  if (plan.handoverReason !== 'urgent' && canRequestAgain(assistantTurn, now)) return discardDraft('superseded');
  // The plan answers the earlier messages. A person gets the later ones, and after hours so does a new turn.
  const handoverPlan = { ...plan, handoverReason: plan.handoverReason ?? 'reply_overdue' };
  const waitingConversation = await applyPlan(context, conversation, handoverPlan, endedTurn);
  requestAssistantReply(context, waitingConversation, { firstSequence: lastSequence + 1, isAssistantActive: true });
  return waitingConversation;
}
