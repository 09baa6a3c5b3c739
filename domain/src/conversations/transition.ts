import { OperationError } from '../operations/errors';
import {
  countCustomerMessage,
  findResumableWait,
  markAnswered,
  markHandled,
  markRead,
  restoreUnreadCount,
  resumeWait,
  revokeAnswer,
  suppressRepeatedAlert,
  trackReply,
  untrackReplies,
  untrackWaits,
} from './answer-steps';
import {
  getHandledSequence,
  hasUnansweredMessage,
  hasUnseenMessage,
  isIdleInWaiting,
  type ConversationState,
  type RecentEcho,
} from './conversation';
import { isAssistantDecision, type HandoverReason } from './handover-reason';
import { recordResponder, setResponseOutcome } from './response-steps';
import {
  addThreshold,
  applyThreshold,
  enterAssigned,
  enterBlocked,
  enterBot,
  enterClosed,
  enterWaiting,
  moveWaitStart,
  NO_DEADLINES,
  openIfClosed,
  requirePerson,
  scheduleDeadline,
  setFields,
  type Transition,
  type TransitionContext,
  type TransitionStep,
} from './status-steps';

/** A conversation before its first event. It is `closed`, so that opening and reopening are one rule. */
export const INITIAL_CONVERSATION_STATE: ConversationState = {
  status: 'closed',
  statusVersion: 0,
  openedBy: 'customer',
  assigneeId: null,
  waitingSince: null,
  handoverReason: null,
  hasEnteredWaiting: false,
  resolvedByAssistant: false,
  unreadCount: 0,
  inboundSequence: 0,
  answeredSequence: 0,
  assistantAnswerCount: 0,
  replyDueAt: null,
  closeDueAt: null,
  alertDueAt: null,
  needsPersonSince: null,
  responderIds: [],
};

export interface CustomerMessageEvent {
  type: 'customer_message';
  isAssistantActive: boolean;
  /** Why the assistant is not active; `assistant_off` by default. */
  inactiveReason?: HandoverReason;
  /** For an edit, which counts as a new message: the `inboundSequence` that the message had before. */
  editedSequence?: number;
  /** An echo that counted as a reply until this message showed it to be automatic. */
  retractedEcho?: RecentEcho;
}

interface EmployeeMessageEvent {
  type: 'employee_message';
  /** Null for a reply sent from the provider's own app. */
  userId: string | null;
  messageId?: string;
  /** A reply that was queued offline does not answer the customer messages after this one. */
  lastSeenSequence?: number;
  /** The time of the first customer message after `lastSeenSequence`. */
  firstUnseenAt?: Date;
}

/** A reply did not reach the customer. */
interface ReplyFailedEvent {
  type: 'reply_failed';
  reason: HandoverReason;
  messageId: string;
  /** The employee who wrote the reply, if any. */
  senderId?: string | null;
  /** A newer message exists, so the failure matters only if no other reply ended the same wait. */
  isSuperseded?: boolean;
}

/** Replies that had counted as failed did reach the customer. The status stays. */
interface ReplyConfirmedEvent {
  type: 'reply_confirmed';
  messageIds: string[];
  answeredSequence: number;
  firstUnseenAt?: Date;
}

export type ConversationEvent =
  | CustomerMessageEvent
  /** In `waiting` it advances only `handledSequence`: the customer still waits for a person. */
  | { type: 'assistant_answer'; answeredSequence: number; messageId?: string }
  | EmployeeMessageEvent
  | { type: 'handover'; reason: HandoverReason }
  | ReplyFailedEvent
  | ReplyConfirmedEvent
  | { type: 'automatic_echo' }
  | { type: 'assign'; assigneeId: string }
  | { type: 'return_to_assistant' }
  | { type: 'close'; lastSeenSequence?: number }
  | { type: 'read'; lastSeenSequence?: number }
  | { type: 'block'; userId: string }
  | { type: 'unblock' }
  | { type: 'alert_fired' }
  | { type: 'threshold_changed' };

/** Undoes what `echo` did as a reply, unless an employee has acted since, and then takes the customer's message. */
function selectRetractionSteps(state: ConversationState, echo: RecentEcho, route: TransitionStep): TransitionStep[] {
  const wait = findResumableWait(state, echo.messageIds);
  const steps = [untrackReplies(echo.messageIds), resumeWait(wait), countCustomerMessage(), restoreUnreadCount];
  if (state.assigneeId || echo.previousStatus === 'assigned') return [...steps, requirePerson, scheduleDeadline];
  return [
    ...steps,
    setFields({
      openedBy: echo.previousStatus === 'closed' ? 'customer' : state.openedBy,
      hasStaffReply: state.responderIds.length > 0,
    }),
    wait?.handoverReason ? enterWaiting(wait.handoverReason) : route,
    suppressRepeatedAlert(wait),
    scheduleDeadline,
  ];
}

function selectCustomerMessageSteps(state: ConversationState, event: CustomerMessageEvent): TransitionStep[] {
  const { status } = state;
  const route = event.isAssistantActive ? enterBot : enterWaiting(event.inactiveReason ?? 'assistant_off');
  if (status === 'assigned' && event.retractedEcho) return selectRetractionSteps(state, event.retractedEcho, route);
  const countMessage = countCustomerMessage(event.editedSequence);
  if (status === 'assigned' || (status === 'waiting' && !isIdleInWaiting(state))) {
    return [countMessage, requirePerson, scheduleDeadline];
  }
  return [openIfClosed('customer'), countMessage, route, scheduleDeadline];
}

function selectEmployeeMessageSteps(
  state: ConversationState,
  { userId, messageId, lastSeenSequence, firstUnseenAt }: EmployeeMessageEvent,
): TransitionStep[] {
  const { status, assigneeId } = state;
  return [
    openIfClosed('employee'),
    trackReply(messageId, { isTakeover: status !== 'assigned' }),
    enterAssigned(userId ?? (status === 'assigned' ? assigneeId : null)),
    markAnswered(lastSeenSequence, firstUnseenAt),
    // A message that opens a conversation responds to nothing, so it has no response time.
    recordResponder(status === 'closed' ? null : userId, { messageId, isAwaited: hasUnansweredMessage(state) }),
    setFields(NO_DEADLINES),
    scheduleDeadline,
  ];
}

function selectReplyFailedSteps(
  state: ConversationState,
  { reason, messageId, isSuperseded }: ReplyFailedEvent,
  context: TransitionContext,
): TransitionStep[] {
  const { status } = state;
  const wait = findResumableWait(state, [messageId]);
  const isAlreadyWaiting = status === 'waiting' && !isIdleInWaiting(state);
  const untrackReply = untrackReplies([messageId]);
  if (isAlreadyWaiting && wait) {
    const handoverReason = wait.handoverReason === 'urgent' ? 'urgent' : state.handoverReason;
    return [untrackReply, resumeWait({ ...wait, handoverReason }), moveWaitStart];
  }
  if (isAlreadyWaiting || (isSuperseded && (!wait || status === 'closed'))) return [untrackReply];

  const steps = [untrackReply, openIfClosed('employee'), revokeAnswer, resumeWait(wait)];
  if (status === 'bot') steps.push(restoreUnreadCount);
  const losesAssignee = wait && (wait.isTakeover || addThreshold(wait.unansweredSince, context) <= context.now);
  if (status === 'assigned' && !losesAssignee) return [...steps, scheduleDeadline];
  return [...steps, enterWaiting(reason), suppressRepeatedAlert(wait)];
}

function selectReplyConfirmedSteps(
  state: ConversationState,
  { messageIds, answeredSequence, firstUnseenAt }: ReplyConfirmedEvent,
): TransitionStep[] {
  const steps = [
    ...messageIds.map((messageId) => setResponseOutcome(messageId, { isFailed: false })),
    untrackWaits(answeredSequence),
  ];
  if (answeredSequence <= state.answeredSequence) return steps;
  return [...steps, markAnswered(answeredSequence, firstUnseenAt), moveWaitStart, scheduleDeadline];
}

/** A blocked customer's messages are counted, and nothing reopens the conversation. */
function selectBlockedSteps(event: ConversationEvent): TransitionStep[] {
  if (event.type === 'assign' || (event.type === 'employee_message' && event.userId)) {
    throw new OperationError('customer_blocked', `event=${event.type} is not allowed while isBlocked=true`);
  }
  if (event.type === 'unblock') return [setFields({ isBlocked: false })];
  return event.type === 'customer_message' ? [countCustomerMessage(event.editedSequence), markAnswered()] : [];
}

function selectSteps(state: ConversationState, event: ConversationEvent, context: TransitionContext): TransitionStep[] {
  if (state.isBlocked) return selectBlockedSteps(event);
  const { status } = state;
  switch (event.type) {
    case 'customer_message':
      return selectCustomerMessageSteps(state, event);
    case 'assistant_answer': {
      const countAnswer = setFields({ assistantAnswerCount: state.assistantAnswerCount + 1 });
      if (status === 'waiting') return [countAnswer, markHandled(event.answeredSequence)];
      if (status !== 'bot') break;
      return [countAnswer, trackReply(event.messageId), markAnswered(event.answeredSequence), scheduleDeadline];
    }
    case 'employee_message':
      return selectEmployeeMessageSteps(state, event);
    case 'handover': {
      const { reason } = event;
      if (status === 'closed') return [];
      const steps = isAssistantDecision(reason) ? [markHandled(state.inboundSequence)] : [];
      if (status !== 'waiting') return [...steps, enterWaiting(reason)];
      return reason === 'urgent' ? [...steps, setFields({ handoverReason: reason })] : steps;
    }
    case 'reply_failed':
      return [
        setResponseOutcome(event.messageId, { isFailed: true }),
        ...selectReplyFailedSteps(state, event, context),
      ];
    case 'reply_confirmed':
      return selectReplyConfirmedSteps(state, event);
    case 'block':
      return [enterBlocked(event.userId)];
    case 'unblock':
    case 'automatic_echo':
      return [];
    case 'assign':
      return [openIfClosed('employee'), enterAssigned(event.assigneeId), scheduleDeadline];
    case 'return_to_assistant':
      if (status === 'bot') return [];
      if (status !== 'assigned') break;
      // The assistant would hand the same messages over again, so it resumes after them.
      return [enterBot, markAnswered(getHandledSequence(state)), setFields(NO_DEADLINES), scheduleDeadline];
    case 'close':
      if (status === 'closed') return [];
      if (hasUnseenMessage(state, event.lastSeenSequence)) {
        throw new OperationError(
          'unseen_customer_message',
          `lastSeenSequence=${event.lastSeenSequence} is behind inboundSequence=${state.inboundSequence}`,
        );
      }
      return [enterClosed];
    case 'read':
      return [markRead(event.lastSeenSequence)];
    case 'alert_fired':
      return [setFields({ alertDueAt: null })];
    case 'threshold_changed':
      return [applyThreshold];
  }
  throw new OperationError('invalid_transition', `event=${event.type} is not allowed in status=${status}`);
}

/** The only code that sets a conversation's `status`. It returns the changed fields and the analytics events. */
export function transitionConversation(
  conversation: ConversationState,
  event: ConversationEvent,
  context: TransitionContext,
): Transition {
  const transition: Transition = { changes: {}, analyticsEvents: [] };
  for (const runStep of selectSteps(conversation, event, context)) {
    const { changes, analyticsEvents = [] } = runStep({ ...conversation, ...transition.changes }, context);
    Object.assign(transition.changes, changes);
    transition.analyticsEvents.push(...analyticsEvents);
  }
  if ((transition.changes.status ?? conversation.status) !== conversation.status) {
    transition.changes.statusVersion = conversation.statusVersion + 1;
  }
  return transition;
}
