import {
  canDeliverAssistantMessage,
  getInactiveAssistantReason,
  type AssistantAuthorization,
  type Conversation,
} from '@tafaddal/domain';
import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { queueOutgoingMessage } from '@server/features/conversations/outbox/queue-outgoing-message';
import { readPendingTurn, type CustomerTurn, type ReplyDraft } from '@server/infrastructure/ai/customer-turn';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { getHoldingLine } from './fixed-replies';

function queueReply(
  context: ProjectTransaction,
  conversation: Stored<Conversation>,
  draft: ReplyDraft,
): Stored<Conversation> {
  const { inboundSequence, statusVersion } = conversation;
  // A question that was handed over is answered again if it returns to the assistant, under a new `statusVersion`.
  const message = { messageId: `assistant-${inboundSequence}-${statusVersion}`, sender: 'assistant' } as const;
  if (draft.type === 'handover') {
    const text = getHoldingLine(context.project, context.now);
    return queueOutgoingMessage(context, conversation, { ...message, text, handoverReason: draft.reason }, draft, {
      topicSourceIds: [],
    });
  }
  return queueOutgoingMessage(
    context,
    conversation,
    { ...message, text: draft.text, sourceFaqIds: draft.sourceIds },
    { type: 'assistant_answer', answeredSequence: inboundSequence },
    { topicSourceIds: draft.sourceIds },
  );
}

/** The second consent check. Returns the conversation if a message was queued, and null if the draft was discarded. */
export function storeReply(
  { db, clock, aiDisclosure: { disclosureId } }: Dependencies,
  turn: CustomerTurn,
  { draft, authorization }: { draft: ReplyDraft; authorization: AssistantAuthorization },
): Promise<Stored<Conversation> | null> {
  return db.runTransaction(async (transaction) => {
    const pendingTurn = await readPendingTurn(turn, transaction);
    // A person has the conversation, or a newer task answers it.
    if (pendingTurn?.conversation.statusVersion !== authorization.statusVersion) return null;

    const { project, conversation } = pendingTurn;
    const context = { transaction, project, now: clock.now() };
    if (!canDeliverAssistantMessage(authorization, pendingTurn, disclosureId)) {
      const reason = getInactiveAssistantReason(project, disclosureId);
      applyConversationEvent(context, conversation, { type: 'handover', reason });
      return null;
    }
    return queueReply(context, conversation, draft);
  });
}
