import {
  getAiLimitResetTime,
  getAssistantTurn,
  type AssistantTurn,
  type Channel,
  type Conversation,
  type HandoverReason,
  type Message,
  type Project,
} from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CHANNELS, CONVERSATIONS, MESSAGES } from '../firestore/collections';
import { readDocument, readDocuments, type Stored } from '../firestore/read';
import { getDocumentRef, type DocumentRef } from '../firestore/references';
import type { ProjectTransaction } from '../operations/context';
import type { AiPrompt } from './ai-prompt';

/** A task's reference to the turn of a conversation. `inboundSequence` identifies the task. */
export interface CustomerTurn {
  projectRef: DocumentRef<Project>;
  channelId: string;
  conversationId: string;
  inboundSequence: number;
  /** Usually the turn's only message. */
  messageId?: string;
}

export interface PendingTurn {
  project: Stored<Project>;
  channel: Stored<Channel>;
  conversation: Stored<Conversation>;
  assistantTurn: AssistantTurn;
  /** The one with `CustomerTurn.messageId`. */
  message?: Stored<Message> | null;
}

export type ReplyDraft<Plan> = { type: 'plan'; plan: Plan } | { type: 'handover'; reason: HandoverReason };

export interface ReplyRequest<Output, Plan> {
  type: 'request';
  prompt: AiPrompt<Output>;
  messageIds: string[];
  parseOutput(output: Output): Plan;
}

/** A request to the AI service, or a draft that needs none. */
export type ReplyStep<Output, Plan> = ReplyRequest<Output, Plan> | ReplyDraft<Plan>;

/** Returns null if the assistant has nothing to answer, or if another task is answering it. */
export async function readPendingTurn(
  turn: CustomerTurn,
  transaction: Transaction,
  now: Date,
): Promise<PendingTurn | null> {
  const { projectRef, channelId, conversationId, inboundSequence, messageId } = turn;
  const channelRef = getDocumentRef(projectRef, CHANNELS, channelId);
  const conversationRef = getDocumentRef(projectRef, CONVERSATIONS, conversationId);
  const [[project, channel, conversation], message] = await Promise.all([
    readDocuments([projectRef, channelRef, conversationRef], transaction),
    messageId ? readDocument(getDocumentRef(conversationRef, MESSAGES, messageId), transaction) : null,
  ]);
  const assistantTurn = conversation && getAssistantTurn(conversation, now);
  if (!project || !channel || !assistantTurn) return null;
  const isOwnTurn = (assistantTurn.taskSequence ?? inboundSequence) === inboundSequence;
  return isOwnTurn ? { project, channel, conversation, assistantTurn, message } : null;
}

export function countConversationRequestsToday({ aiUsage }: Conversation, now: Date): number {
  return aiUsage && aiUsage.expiresAt > now ? aiUsage.requestCount : 0;
}

/** Counts a request against the turn and the conversation, and reserves the turn for the task that makes it. */
export function countTurnRequest(
  { transaction, now }: ProjectTransaction,
  { inboundSequence: taskSequence }: CustomerTurn,
  { conversation, assistantTurn }: PendingTurn,
): void {
  transaction.update(conversation.ref, {
    assistantTurn: { ...assistantTurn, taskSequence, requestCount: assistantTurn.requestCount + 1 },
    aiUsage: {
      requestCount: countConversationRequestsToday(conversation, now) + 1,
      expiresAt: getAiLimitResetTime(now),
    },
  });
}
