import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { AnalyticsEvent } from '../analytics/analytics-event';
import { DAY_MS, MINUTE_MS } from '../durations';
import { OperationError } from '../operations/errors';
import type { ConversationState } from './conversation';
import type { HandoverReason } from './handover-reason';

const ASSISTANT_REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_TIMEOUT_MS = DAY_MS;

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

export type ConversationEvent =
  | { type: 'customer_message'; isAssistantActive: boolean }
  | { type: 'assistant_answer'; answeredSequence: number }
  /** `userId` is null for a reply sent from the provider's own app. */
  | { type: 'employee_message'; userId: string | null; lastSeenSequence?: number }
  | { type: 'handover'; reason: HandoverReason }
  /** The reply that counted as the answer did not reach the customer. */
  | { type: 'reply_failed'; reason: HandoverReason }
  | { type: 'assign'; assigneeId: string }
  | { type: 'return_to_assistant' }
  | { type: 'close'; lastSeenSequence?: number }
  | { type: 'read' }
  | { type: 'alert_fired' }
  | { type: 'threshold_changed' };

export interface TransitionContext {
  now: Date;
  waitThresholdMin: number;
}

export interface Transition {
  changes: Partial<ConversationState>;
  analyticsEvents: AnalyticsEvent[];
}

type TransitionStep = (state: ConversationState, context: TransitionContext) => Partial<Transition>;

export function hasUnansweredMessage(state: ConversationState): boolean {
  return state.inboundSequence > state.answeredSequence;
}

function setFields(changes: Partial<ConversationState>): TransitionStep {
  return () => ({ changes });
}

const NOT_WAITING = { waitingSince: null, alertDueAt: null };
const NO_DEADLINES = { replyDueAt: null, closeDueAt: null };

function openIfClosed(openedBy: ConversationState['openedBy']): TransitionStep {
  return (state, { now }) => {
    if (state.status !== 'closed') return {};
    return {
      changes: {
        openedBy,
        hasEnteredWaiting: false,
        resolvedByAssistant: false,
        handoverReason: null,
        responderIds: [],
      },
      analyticsEvents: [{ type: 'conversation_opened', occurredAt: now }],
    };
  };
}

const enterBot: TransitionStep = (state) => ({
  changes: {
    ...NOT_WAITING,
    status: 'bot',
    assigneeId: null,
    handoverReason: null,
    needsPersonSince: null,
    assistantAnswerCount: state.status === 'bot' ? state.assistantAnswerCount : 0,
  },
});

function enterWaiting(handoverReason: HandoverReason): TransitionStep {
  return (state, { now, waitThresholdMin }) => ({
    changes: {
      ...NO_DEADLINES,
      status: 'waiting',
      assigneeId: null,
      handoverReason,
      hasEnteredWaiting: true,
      waitingSince: now,
      alertDueAt: addMilliseconds(now, waitThresholdMin * MINUTE_MS),
      needsPersonSince: state.needsPersonSince ?? now,
    },
    analyticsEvents: state.status === 'bot' ? [{ type: 'handover', occurredAt: now }] : [],
  });
}

function enterAssigned(assigneeId: string | null): TransitionStep {
  return (state, { now }) => ({
    changes: {
      ...NOT_WAITING,
      ...NO_DEADLINES,
      status: 'assigned',
      assigneeId,
      needsPersonSince: state.needsPersonSince ?? now,
    },
  });
}

const requirePerson: TransitionStep = (state, { now }) => ({
  changes: { needsPersonSince: state.needsPersonSince ?? now },
});

const enterClosed: TransitionStep = (state, { now }) => {
  // A conversation that an employee opened skips `waiting` too, but the assistant had no part in it.
  const resolvedByAssistant = !state.hasEnteredWaiting && state.openedBy === 'customer';
  return {
    changes: {
      ...NOT_WAITING,
      ...NO_DEADLINES,
      status: 'closed',
      resolvedByAssistant,
      unreadCount: 0,
      answeredSequence: state.inboundSequence,
      needsPersonSince: null,
    },
    analyticsEvents: resolvedByAssistant ? [{ type: 'assistant_resolved', occurredAt: now }] : [],
  };
};

/** Gives a `bot` or `assigned` conversation exactly one deadline: to reply, or to close. */
const scheduleDeadline: TransitionStep = (state, { now, waitThresholdMin }) => {
  if (state.status !== 'bot' && state.status !== 'assigned') return {};
  if (!hasUnansweredMessage(state)) {
    return { changes: { replyDueAt: null, closeDueAt: addMilliseconds(now, IDLE_TIMEOUT_MS) } };
  }
  const timeoutMs = state.status === 'bot' ? ASSISTANT_REPLY_TIMEOUT_MS : waitThresholdMin * MINUTE_MS;
  return { changes: { replyDueAt: state.replyDueAt ?? addMilliseconds(now, timeoutMs), closeDueAt: null } };
};

/** A reply that was queued offline does not answer the customer messages after `lastSeenSequence`. */
function recordEmployeeReply(userId: string | null, lastSeenSequence = Infinity): TransitionStep {
  return (state, { now }) => {
    const answeredSequence = Math.max(state.answeredSequence, Math.min(lastSeenSequence, state.inboundSequence));
    const unansweredCount = state.inboundSequence - answeredSequence;
    const changes = {
      answeredSequence,
      unreadCount: Math.min(state.unreadCount, unansweredCount),
      needsPersonSince: unansweredCount > 0 ? now : null,
    };
    if (userId === null || state.responderIds.includes(userId)) return { changes };
    const durationMs = now.getTime() - (state.needsPersonSince ?? now).getTime();
    return {
      changes: { ...changes, responderIds: [...state.responderIds, userId] },
      analyticsEvents: [{ type: 'first_response', occurredAt: now, userId, durationMs }],
    };
  };
}

const revokeAnswer: TransitionStep = ({ answeredSequence, inboundSequence }) => ({
  changes: { answeredSequence: Math.max(0, Math.min(answeredSequence, inboundSequence - 1)) },
});

const rescheduleAlert: TransitionStep = ({ waitingSince, alertDueAt }, { waitThresholdMin }) =>
  waitingSince && alertDueAt
    ? { changes: { alertDueAt: addMilliseconds(waitingSince, waitThresholdMin * MINUTE_MS) } }
    : {};

function selectSteps(state: ConversationState, event: ConversationEvent): TransitionStep[] {
  const { status } = state;
  switch (event.type) {
    case 'customer_message': {
      const countMessage = setFields({
        inboundSequence: state.inboundSequence + 1,
        unreadCount: state.unreadCount + 1,
      });
      if (status === 'waiting' || status === 'assigned') return [countMessage, requirePerson, scheduleDeadline];
      const route = event.isAssistantActive ? enterBot : enterWaiting('assistant_off');
      return [openIfClosed('customer'), countMessage, route, scheduleDeadline];
    }
    case 'assistant_answer':
      if (status !== 'bot') break;
      return [
        setFields({ answeredSequence: event.answeredSequence, assistantAnswerCount: state.assistantAnswerCount + 1 }),
        scheduleDeadline,
      ];
    case 'employee_message': {
      const assigneeId = event.userId ?? (status === 'assigned' ? state.assigneeId : null);
      // A message that opens a conversation responds to nothing, so it has no response time.
      const responderId = status === 'closed' ? null : event.userId;
      return [
        openIfClosed('employee'),
        enterAssigned(assigneeId),
        recordEmployeeReply(responderId, event.lastSeenSequence),
        scheduleDeadline,
      ];
    }
    case 'handover':
      return status === 'bot' || status === 'assigned' ? [enterWaiting(event.reason)] : [];
    case 'reply_failed':
      if (status === 'waiting' || status === 'assigned') return [revokeAnswer, scheduleDeadline];
      return [openIfClosed('employee'), revokeAnswer, enterWaiting(event.reason)];
    case 'assign':
      return [openIfClosed('employee'), enterAssigned(event.assigneeId), scheduleDeadline];
    case 'return_to_assistant':
      if (status === 'bot') return [];
      if (status !== 'assigned') break;
      return [enterBot, setFields(NO_DEADLINES), scheduleDeadline];
    case 'close':
      if (status === 'closed') return [];
      if (event.lastSeenSequence !== undefined && event.lastSeenSequence < state.inboundSequence) {
        throw new OperationError(
          'unseen_customer_message',
          `lastSeenSequence=${event.lastSeenSequence} is behind inboundSequence=${state.inboundSequence}`,
        );
      }
      return [enterClosed];
    case 'read':
      return state.unreadCount === 0 ? [] : [setFields({ unreadCount: 0 })];
    case 'alert_fired':
      return [setFields({ alertDueAt: null })];
    case 'threshold_changed':
      return [rescheduleAlert];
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
  for (const runStep of selectSteps(conversation, event)) {
    const { changes, analyticsEvents = [] } = runStep({ ...conversation, ...transition.changes }, context);
    Object.assign(transition.changes, changes);
    transition.analyticsEvents.push(...analyticsEvents);
  }
  if ((transition.changes.status ?? conversation.status) !== conversation.status) {
    transition.changes.statusVersion = conversation.statusVersion + 1;
  }
  return transition;
}
