import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { AnalyticsEvent } from '../analytics/analytics-event';
import { DAY_MS, MINUTE_MS } from '../durations';
import { hasAlertFired, hasUnansweredMessage, type ConversationState } from './conversation';
import type { HandoverReason } from './handover-reason';

const ASSISTANT_REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_TIMEOUT_MS = DAY_MS;

export interface TransitionContext {
  now: Date;
  waitThresholdMin: number;
}

export interface Transition {
  changes: Partial<ConversationState>;
  analyticsEvents: AnalyticsEvent[];
}

export type TransitionStep = (state: ConversationState, context: TransitionContext) => Partial<Transition>;

const NOT_WAITING = { waitingSince: null, alertDueAt: null };
export const NO_DEADLINES = { replyDueAt: null, closeDueAt: null };

export function setFields(changes: Partial<ConversationState>): TransitionStep {
  return () => ({ changes });
}

export function addThreshold(start: Date, { waitThresholdMin }: TransitionContext): Date {
  return addMilliseconds(start, waitThresholdMin * MINUTE_MS);
}

/** `unansweredSince`, with its default for a document that lacks the field. */
export function getUnansweredSince(state: ConversationState, now: Date): Date | null {
  if (state.unansweredSince !== undefined) return state.unansweredSince;
  return state.waitingSince ?? (hasUnansweredMessage(state) ? (state.needsPersonSince ?? now) : null);
}

export function openIfClosed(openedBy: ConversationState['openedBy']): TransitionStep {
  return (state, { now }) => {
    if (state.status !== 'closed') return {};
    return {
      changes: {
        openedBy,
        hasEnteredWaiting: false,
        resolvedByAssistant: false,
        handoverReason: null,
        responderIds: [],
        trackedResponses: (state.trackedResponses ?? [])
          .filter(({ isBeforeReopening }) => !isBeforeReopening)
          .map((response) => ({ ...response, isBeforeReopening: true })),
        hasStaffReply: false,
        answeredWaits: [],
      },
      analyticsEvents: [{ type: 'conversation_opened', occurredAt: now }],
    };
  };
}

export const enterBot: TransitionStep = (state) => ({
  changes: {
    ...NOT_WAITING,
    status: 'bot',
    assigneeId: null,
    handoverReason: null,
    needsPersonSince: null,
    assistantAnswerCount: state.status === 'bot' ? state.assistantAnswerCount : 0,
  },
});

/** The timer and the alert count from the unanswered message. Without one there is no alert. */
export function enterWaiting(reason: HandoverReason): TransitionStep {
  return (state, context) => {
    const { now } = context;
    const unansweredSince = getUnansweredSince(state, now);
    return {
      changes: {
        ...NO_DEADLINES,
        status: 'waiting',
        assigneeId: null,
        handoverReason: state.handoverReason === 'urgent' ? 'urgent' : reason,
        hasEnteredWaiting: true,
        unansweredSince,
        waitingSince: unansweredSince ?? now,
        alertDueAt: unansweredSince && addThreshold(unansweredSince, context),
        needsPersonSince: unansweredSince && (state.needsPersonSince ?? now),
      },
      analyticsEvents: state.status === 'bot' ? [{ type: 'handover', occurredAt: now }] : [],
    };
  };
}

/** Moves the timer and a pending alert to the oldest unanswered message, if any. */
export const moveWaitStart: TransitionStep = ({ waitingSince, alertDueAt, unansweredSince = null }, context) => {
  if (!waitingSince) return {};
  return {
    changes: {
      waitingSince: unansweredSince ?? waitingSince,
      alertDueAt: alertDueAt && unansweredSince && addThreshold(unansweredSince, context),
      needsPersonSince: unansweredSince,
    },
  };
};

/** No assignment postpones the alert. Whoever takes a wait after its alert gets a whole threshold to reply. */
function getAssigneeDeadline(state: ConversationState, context: TransitionContext): Date | null {
  if (state.status === 'assigned') return state.replyDueAt;
  const unansweredSince = getUnansweredSince(state, context.now);
  if (!unansweredSince) return null;
  return addThreshold(hasAlertFired(state) ? context.now : unansweredSince, context);
}

export function enterAssigned(assigneeId: string | null): TransitionStep {
  return (state, context) => ({
    changes: {
      ...NOT_WAITING,
      status: 'assigned',
      assigneeId,
      replyDueAt: getAssigneeDeadline(state, context),
      unansweredSince: getUnansweredSince(state, context.now),
      needsPersonSince: state.needsPersonSince ?? context.now,
    },
  });
}

export const requirePerson: TransitionStep = (state, { now }) => ({
  changes: { needsPersonSince: state.needsPersonSince ?? now },
});

export const enterClosed: TransitionStep = (state, { now }) => {
  // A conversation that an employee opened skips `waiting` too, but the assistant had no part in it.
  const resolvedByAssistant = !state.hasEnteredWaiting && state.openedBy === 'customer';
  const analyticsEvents: AnalyticsEvent[] = [{ type: 'assistant_resolved', occurredAt: now }];
  if (state.hasStaffReply ?? state.responderIds.length > 0) {
    analyticsEvents.push({ type: 'assistant_resolved_with_staff', occurredAt: now });
  }
  return {
    changes: {
      ...NOT_WAITING,
      ...NO_DEADLINES,
      status: 'closed',
      resolvedByAssistant,
      unreadCount: 0,
      answeredSequence: state.inboundSequence,
      unansweredSince: null,
      needsPersonSince: null,
    },
    analyticsEvents: resolvedByAssistant ? analyticsEvents : [],
  };
};

/** It is no resolution. `userId` becomes the assignee if there is none, so that a limited member can undo it. */
export function enterBlocked(userId: string): TransitionStep {
  return (state, context) => ({
    changes: {
      ...(state.status !== 'closed' && { ...enterClosed(state, context).changes, resolvedByAssistant: false }),
      isBlocked: true,
      assigneeId: state.assigneeId ?? userId,
    },
  });
}

/** Gives a `bot` or `assigned` conversation exactly one deadline: to reply, or to close. */
export const scheduleDeadline: TransitionStep = (state, context) => {
  const { now } = context;
  if (state.status !== 'bot' && state.status !== 'assigned') return {};
  if (!hasUnansweredMessage(state)) {
    return { changes: { replyDueAt: null, closeDueAt: addMilliseconds(now, IDLE_TIMEOUT_MS) } };
  }
  const replyDueAt =
    state.status === 'bot'
      ? addMilliseconds(now, Math.min(ASSISTANT_REPLY_TIMEOUT_MS, context.waitThresholdMin * MINUTE_MS))
      : addThreshold(getUnansweredSince(state, now) ?? now, context);
  return { changes: { replyDueAt: state.replyDueAt ?? replyDueAt, closeDueAt: null } };
};

export const applyThreshold: TransitionStep = (state, context) => {
  const { status, waitingSince, alertDueAt, replyDueAt } = state;
  if (status === 'assigned' && replyDueAt) return scheduleDeadline({ ...state, replyDueAt: null }, context);
  return waitingSince && alertDueAt ? { changes: { alertDueAt: addThreshold(waitingSince, context) } } : {};
};
