import {
  hasUnansweredMessage,
  type Channel,
  type Conversation,
  type HandoverReason,
  type Project,
} from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CHANNELS, CONVERSATIONS } from '../firestore/collections';
import { readDocuments, type Stored } from '../firestore/read';
import { getDocumentRef, type DocumentRef } from '../firestore/references';
import type { AiPrompt } from './ai-prompt';
import type { Placeholders } from './redaction/personal-data';

/** Identifies a conversation's unanswered messages up to `inboundSequence`, which get one reply together. */
export interface CustomerTurn {
  projectRef: DocumentRef<Project>;
  channelId: string;
  conversationId: string;
  inboundSequence: number;
}

export interface PendingTurn {
  project: Stored<Project>;
  channel: Stored<Channel>;
  conversation: Stored<Conversation>;
}

export type ReplyDraft =
  { type: 'answer'; text: string; sourceIds: string[] } | { type: 'handover'; reason: HandoverReason };

export interface ReplyRequest<Output> {
  type: 'request';
  prompt: AiPrompt<Output>;
  messageIds: string[];
  verifyOutput(output: Output, placeholders: Placeholders): ReplyDraft;
}

/** A request to the AI service, or a draft that needs none. */
export type ReplyPlan<Output> = ReplyRequest<Output> | ReplyDraft;

/** Returns null if `turn` is answered, is no longer the assistant's, or is superseded by a newer customer message. */
export async function readPendingTurn(turn: CustomerTurn, transaction: Transaction): Promise<PendingTurn | null> {
  const { projectRef, channelId, conversationId, inboundSequence } = turn;
  const channelRef = getDocumentRef(projectRef, CHANNELS, channelId);
  const conversationRef = getDocumentRef(projectRef, CONVERSATIONS, conversationId);
  const [project, channel, conversation] = await readDocuments([projectRef, channelRef, conversationRef], transaction);
  if (!project || !channel || conversation?.status !== 'bot') return null;
  const isPending = conversation.inboundSequence === inboundSequence && hasUnansweredMessage(conversation);
  return isPending ? { project, channel, conversation } : null;
}
