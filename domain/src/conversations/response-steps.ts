import type { ResponseEvent } from '../analytics/analytics-event';
import type { TrackedResponse } from './conversation';
import type { TransitionStep } from './status-steps';

const MAX_TRACKED_RESPONSES_PER_USER = 3;
const MAX_FAILED_RESPONSE_COUNT = 10;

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

    // A retry replaces the failed response of the same message.
    const otherResponses = trackedResponses.filter(
      (response) => !response.isFailed || response.messageId !== messageId,
    );

    if (!responderIds.includes(userId)) {
      const response = createResponse(isAwaited ? +now - +(needsPersonSince ?? now) : 0);
      return {
        changes: {
          ...changes,
          responderIds: [...responderIds, userId],
          trackedResponses: [...otherResponses, response],
        },
        analyticsEvents: [toResponseEvent('first_response', response)],
      };
    }
    const ownResponses = trackedResponses.filter(
      (response) => response.userId === userId && !response.isBeforeReopening && !response.isFailed,
    );
    const [first] = ownResponses;
    if (!first || ownResponses.length >= MAX_TRACKED_RESPONSES_PER_USER) return { changes };
    const response = createResponse(first.durationMs && first.durationMs + (+now - +first.occurredAt));
    return { changes: { ...changes, trackedResponses: [...otherResponses, response] } };
  };
}

/** The first delivered response of `response`'s author, before or since the reopening as `response` is. */
function findFirstResponse(responses: TrackedResponse[], response: TrackedResponse): TrackedResponse | undefined {
  return responses.find(
    ({ userId, isBeforeReopening, isFailed }) =>
      !isFailed && userId === response.userId && isBeforeReopening === response.isBeforeReopening,
  );
}

/** Records the outcome of the reply `messageId`, and reports it if its author's first response so changes. */
export function setResponseOutcome(messageId: string, { isFailed }: { isFailed: boolean }): TransitionStep {
  return ({ responderIds, trackedResponses = [] }) => {
    const target = trackedResponses.find((response) => response.messageId === messageId);
    if (!target) return {};
    const responses = trackedResponses.map((response) => (response === target ? { ...target, isFailed } : response));
    const previousFirst = findFirstResponse(trackedResponses, target);
    const first = findFirstResponse(responses, target);
    const expiredResponses = responses.filter((response) => response.isFailed).slice(0, -MAX_FAILED_RESPONSE_COUNT);
    const changes = { trackedResponses: responses.filter((response) => !expiredResponses.includes(response)) };
    if (first?.messageId === previousFirst?.messageId) return { changes };

    const analyticsEvents = [
      ...(previousFirst ? [toResponseEvent('first_response_revoked', previousFirst)] : []),
      ...(first ? [toResponseEvent('first_response', first)] : []),
    ];
    if (target.isBeforeReopening || (first && previousFirst)) return { changes, analyticsEvents };
    const otherIds = responderIds.filter((userId) => userId !== target.userId);
    return { changes: { ...changes, responderIds: first ? [...otherIds, target.userId] : otherIds }, analyticsEvents };
  };
}
