import type { ResponseEvent } from '../analytics/analytics-event';
import type { TrackedResponse } from './conversation';
import type { TransitionStep } from './status-steps';

const MAX_TRACKED_RESPONSES_PER_USER = 3;

function toResponseEvent(
  type: ResponseEvent['type'],
  { occurredAt, userId, durationMs }: TrackedResponse,
): ResponseEvent {
  return { type, occurredAt, userId, durationMs };
}

/** Reports the first reply of `userId`. `isAwaited` is whether a customer message was unanswered before it. */
export function recordResponder(
  userId: string | null,
  { messageId = '', isAwaited }: { messageId?: string; isAwaited: boolean },
): TransitionStep {
  return ({ unansweredSince, needsPersonSince, responderIds, trackedResponses = [] }, { now }) => {
    const changes = { needsPersonSince: unansweredSince ? now : null, hasStaffReply: true };
    if (userId === null) return { changes };
    const createResponse = (durationMs: number): TrackedResponse => ({
      messageId,
      userId,
      occurredAt: now,
      durationMs,
    });

    if (!responderIds.includes(userId)) {
      const response = createResponse(isAwaited ? +now - +(needsPersonSince ?? now) : 0);
      return {
        changes: {
          ...changes,
          responderIds: [...responderIds, userId],
          trackedResponses: [...trackedResponses, response],
        },
        analyticsEvents: [toResponseEvent('first_response', response)],
      };
    }
    const ownResponses = trackedResponses.filter(
      (response) => response.userId === userId && !response.isBeforeReopening,
    );
    const [first] = ownResponses;
    if (!first || ownResponses.length >= MAX_TRACKED_RESPONSES_PER_USER) return { changes };
    const response = createResponse(first.durationMs && first.durationMs + (+now - +first.occurredAt));
    return { changes: { ...changes, trackedResponses: [...trackedResponses, response] } };
  };
}

/** If the failed reply `messageId` was a first response, revokes it and reports its author's next reply instead. */
export function revokeResponse(messageId: string): TransitionStep {
  return ({ responderIds, trackedResponses = [] }) => {
    const failed = trackedResponses.find((response) => response.messageId === messageId);
    if (!failed) return {};
    const changes = { trackedResponses: trackedResponses.filter((response) => response !== failed) };
    const [first, next] = trackedResponses.filter(
      ({ userId, isBeforeReopening }) => userId === failed.userId && isBeforeReopening === failed.isBeforeReopening,
    );
    if (failed !== first) return { changes };

    const revocation = toResponseEvent('first_response_revoked', failed);
    if (next) return { changes, analyticsEvents: [revocation, toResponseEvent('first_response', next)] };
    if (failed.isBeforeReopening) return { changes, analyticsEvents: [revocation] };
    return {
      changes: { ...changes, responderIds: responderIds.filter((userId) => userId !== failed.userId) },
      analyticsEvents: [revocation],
    };
  };
}
