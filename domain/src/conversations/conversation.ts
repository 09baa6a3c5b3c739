import type { ResponseEvent } from '../analytics/analytics-event';
import { CHANNEL_CAPABILITIES } from '../channels/capabilities';
import type { Channel, ChannelKind } from '../channels/channel';
import type { HandoverReason } from './handover-reason';
import type { MessageContentType, MessageSender } from './message';

export type ConversationStatus = 'bot' | 'waiting' | 'assigned' | 'closed';

/** A wait that a reply ended. It resumes if all of `replyIds`, and all later replies, fail. */
export interface AnsweredWait {
  unansweredSince: Date;
  answeredSequence: number;
  handoverReason: HandoverReason | null;
  /** Whether the reply itself assigned the conversation. */
  isTakeover: boolean;
  hasAlerted: boolean;
  replyIds: string[];
}

/** Replies from the provider's own app that the next customer message may yet show to be automatic. */
export interface RecentEcho {
  messageIds: string[];
  sentAt: Date;
  previousStatus: ConversationStatus;
}

/** A reply that is its author's first response, or becomes it if their earlier ones fail. */
export interface TrackedResponse extends Omit<ResponseEvent, 'type'> {
  messageId: string;
  /** Set when the conversation reopens, because the reply can still fail after that. */
  isBeforeReopening?: true;
  /** A failed reply stays tracked, because an echo or a receipt can still confirm it. */
  isFailed?: boolean;
}

/** The fields that only `transitionConversation` sets. */
export interface ConversationState {
  status: ConversationStatus;
  /** Incremented by each change of `status`, so that a change and its reversal are still detected. */
  statusVersion: number;
  openedBy: 'customer' | 'employee';
  assigneeId: string | null;
  waitingSince: Date | null;
  handoverReason: HandoverReason | null;
  hasEnteredWaiting: boolean;
  resolvedByAssistant: boolean;
  unreadCount: number;
  /** The number of customer messages, and edits of them, stored so far. */
  inboundSequence: number;
  /** The `inboundSequence` of the newest customer message that has an answer. */
  answeredSequence: number;
  /** The newest message that the assistant handed over, or answered in `waiting`. Read it with `getHandledSequence`. */
  handledSequence?: number;
  /** When the oldest unanswered customer message arrived. Changes of status and assignee keep it. */
  unansweredSince?: Date | null;
  /** The latest ones, oldest first. */
  answeredWaits?: AnsweredWait[];
  /** The number of assistant answers since the conversation last entered `bot`. */
  assistantAnswerCount: number;
  /** When an unanswered `bot` or `assigned` conversation moves to `waiting`. */
  replyDueAt: Date | null;
  /** When an answered `bot` or `assigned` conversation closes itself. */
  closeDueAt: Date | null;
  /** When a `waiting` conversation crosses the threshold; null once its alert has fired. */
  alertDueAt: Date | null;
  /** When the conversation began to need a person; null once an employee has replied. */
  needsPersonSince: Date | null;
  /** The employees who have replied since the conversation last opened. */
  responderIds: string[];
  /** The first few replies of each of `responderIds`, oldest first. */
  trackedResponses?: TrackedResponse[];
  /** Whether a person has replied since the conversation last opened, here or in the provider's own app. */
  hasStaffReply?: boolean;
  /** While the customer is blocked, the conversation stays `closed`. */
  isBlocked?: boolean;
}

/** What the assistant's previous reply was about. */
export interface AssistantTopic {
  sourceIds: string[];
  /** Detects an answer that would be repeated. */
  answerHash: string | null;
  /** Of an ad that the customer opened before writing. `answeredAt` is then the time of opening. */
  adHeadline?: string;
  answeredAt: Date;
}

/** The customer messages from `firstSequence` on, which get one assistant reply together. */
export interface AssistantTurn {
  statusVersion: number;
  firstSequence: number;
  startedAt: Date;
  requestCount: number;
  /** Identifies the one task that makes the turn's AI requests. Null until the first request. */
  taskSequence: number | null;
  /** The turn revises the open draft, and answers nothing but an emergency. */
  isDraftOnly?: boolean;
}

export interface Conversation extends ConversationState {
  projectId: string;
  channelId: string;
  channelKind: ChannelKind;
  customerId: string;
  customerName: string | null;
  customerPhone: string | null;
  customerNote?: string;
  customerExternalId: string;
  /** The number to which the business wrote first. Staff may since have corrected the customer's. */
  startedWithPhone?: string | null;
  /** The number that the provider reported with the latest message from `customerExternalId`, until it is reassigned. */
  senderPhone?: string | null;
  /** The provider's id of the customer's message that arrived last. */
  lastInboundExternalId?: string | null;
  lastMessageId: string;
  lastMessageAt: Date;
  lastPreview: string;
  lastContentType: MessageContentType;
  lastSender: MessageSender;
  lastSenderUserId: string | null;
  isLastMessageFailed: boolean;
  /** Read it with `getUnresolvedFailureIds`. */
  failedMessageIds?: string[];
  lastCustomerMessageAt: Date | null;
  /** What a row in Waiting shows, also after a reply that did not end the wait. */
  lastCustomerMessage?: { id: string; preview: string; contentType: MessageContentType };
  /** The `inboundSequence` of each recent edit or late delivery, which may lie outside the app's newest page. */
  outOfOrderSequences?: number[];
  recentEcho?: RecentEcho | null;
  /** Read it with `getCurrentTopic`. */
  topic?: AssistantTopic | null;
  /** Read it with `getAssistantTurn`. */
  assistantTurn?: AssistantTurn | null;
  /** The `draftId` of the open `RecordDraft`. */
  draftId?: string | null;
  /** This conversation's AI requests in the day that ends at `expiresAt`. */
  aiUsage?: { requestCount: number; expiresAt: Date };
}

type ReplyWindowFields = Pick<Conversation, 'channelKind' | 'lastCustomerMessageAt'>;

/** Given only for a message that a person writes, because no other may use the human agent window. */
type StaffChannel = Pick<Channel, 'hasHumanAgentApproval'> | null;

export function getReplyWindowMs(kind: ChannelKind, staffChannel?: StaffChannel): number | null {
  const { replyWindowMs, humanAgentWindowMs = replyWindowMs } = CHANNEL_CAPABILITIES[kind];
  return staffChannel?.hasHumanAgentApproval ? humanAgentWindowMs : replyWindowMs;
}

/** 0 once the window has closed, and Infinity on a channel without one. */
export function getRemainingReplyWindowMs(
  { channelKind, lastCustomerMessageAt }: ReplyWindowFields,
  now: Date,
  staffChannel?: StaffChannel,
): number {
  const replyWindowMs = getReplyWindowMs(channelKind, staffChannel);
  if (replyWindowMs === null) return Infinity;
  return lastCustomerMessageAt ? Math.max(0, lastCustomerMessageAt.getTime() + replyWindowMs - now.getTime()) : 0;
}

/** Whether the channel delivers a free-form message at `now`. */
export function isReplyWindowOpen(conversation: ReplyWindowFields, now: Date, staffChannel?: StaffChannel): boolean {
  return getRemainingReplyWindowMs(conversation, now, staffChannel) > 0;
}

/** False for a conversation that the business started with a number other than the customer's `phone`. */
export function reachesPhone({ startedWithPhone }: Conversation, phone: string | null): boolean {
  return !startedWithPhone || startedWithPhone === phone;
}

/** The ids of the failed replies that nobody has retried or dismissed. */
export function getUnresolvedFailureIds(conversation: Conversation): string[] {
  const { failedMessageIds = [], isLastMessageFailed, lastMessageId } = conversation;
  return isLastMessageFailed ? [...new Set([...failedMessageIds, lastMessageId])] : failedMessageIds;
}

export function hasUnansweredMessage(state: ConversationState): boolean {
  return state.inboundSequence > state.answeredSequence;
}

/** Meaningful only while a customer message is unanswered. */
export function hasAlertFired({ status, alertDueAt }: ConversationState): boolean {
  return status === 'waiting' && !alertDueAt;
}

export function hasUnseenMessage(state: ConversationState, lastSeenSequence = Infinity): boolean {
  return state.inboundSequence > lastSeenSequence;
}

/** A conversation that returns to the assistant resumes after this `inboundSequence`. */
export function getHandledSequence({ answeredSequence, handledSequence = 0 }: ConversationState): number {
  return Math.max(answeredSequence, handledSequence);
}

/** Whether a conversation is in `waiting` only because it lost its assistant or assignee, with nothing to answer. */
export function isIdleInWaiting({ status, unansweredSince }: ConversationState): boolean {
  return status === 'waiting' && unansweredSince === null;
}
