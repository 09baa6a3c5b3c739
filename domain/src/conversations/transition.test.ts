import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INITIAL_CONVERSATION_STATE, transitionConversation } from './transition';

const MESSAGE = { type: 'customer_message', isAssistantActive: true };
const MESSAGE_WITHOUT_ASSISTANT = { type: 'customer_message', isAssistantActive: false };
const ANSWER = { type: 'assistant_answer', answeredSequence: 1 };
const HANDOVER = { type: 'handover', reason: 'customer_request' };
const ASSIGN = { type: 'assign', assigneeId: 'sara' };
const REPLY = { type: 'employee_message', userId: 'sara' };
const COLLEAGUE_REPLY = { type: 'employee_message', userId: 'omar' };
const ECHO = { type: 'employee_message', userId: null };
const FAILURE = { type: 'reply_failed', reason: 'delivery_failed' };
const RETURN = { type: 'return_to_assistant' };
const CLOSE = { type: 'close' };
const READ = { type: 'read' };
const ALERT_FIRED = { type: 'alert_fired' };
const THRESHOLD_CHANGED = { type: 'threshold_changed' };

const getInstant = (minute) => new Date(Date.UTC(2025, 0, 1, 0, minute));

/** Applies the event at index N at minute N, with a waiting threshold of 10 minutes. */
function applyEvents(...events) {
  const state = { ...INITIAL_CONVERSATION_STATE };
  const analyticsEvents = events.flatMap((event, minute) => {
    const transition = transitionConversation(state, event, { now: getInstant(minute), waitThresholdMin: 10 });
    Object.assign(state, transition.changes);
    return transition.analyticsEvents;
  });
  return { state, analyticsEvents };
}

describe('status', () => {
  it.each([
    ['opens in bot when the assistant is active', [MESSAGE], { status: 'bot', unreadCount: 1 }],
    [
      'opens in waiting otherwise',
      [MESSAGE_WITHOUT_ASSISTANT],
      { status: 'waiting', waitingSince: getInstant(0), handoverReason: 'assistant_off' },
    ],
    ['leaves bot once the assistant is inactive', [MESSAGE, MESSAGE_WITHOUT_ASSISTANT], { status: 'waiting' }],
    ['records the handover reason', [MESSAGE, HANDOVER], { status: 'waiting', handoverReason: 'customer_request' }],
    ['keeps waitingSince', [MESSAGE, HANDOVER, MESSAGE, HANDOVER], { status: 'waiting', waitingSince: getInstant(1) }],
    ['takes over from bot', [MESSAGE, ASSIGN], { status: 'assigned', assigneeId: 'sara' }],
    ['takes over from waiting', [MESSAGE, HANDOVER, ASSIGN], { status: 'assigned', waitingSince: null }],
    ['keeps the assignee on a customer message', [REPLY, MESSAGE], { status: 'assigned', assigneeId: 'sara' }],
    ['assigns the employee who replies', [MESSAGE, ASSIGN, COLLEAGUE_REPLY], { assigneeId: 'omar' }],
    ['stops the assistant on an echo', [MESSAGE, ECHO], { status: 'assigned', assigneeId: null }],
    ['keeps the assignee on an echo', [MESSAGE, ASSIGN, ECHO], { assigneeId: 'sara', answeredSequence: 1 }],
    ['returns to the assistant', [MESSAGE, ASSIGN, RETURN], { status: 'bot', assigneeId: null }],
    ['reopens in bot', [MESSAGE, HANDOVER, CLOSE, MESSAGE], { status: 'bot', hasEnteredWaiting: false }],
    ['reopens in waiting', [REPLY, CLOSE, MESSAGE_WITHOUT_ASSISTANT], { status: 'waiting', assigneeId: null }],
    ['ignores a handover after closing', [MESSAGE, CLOSE, HANDOVER], { status: 'closed' }],
    ['hands over a failed assistant reply', [MESSAGE, ANSWER, FAILURE], { status: 'waiting', answeredSequence: 0 }],
    [
      'keeps the reason when a holding line fails',
      [MESSAGE, HANDOVER, FAILURE],
      { handoverReason: 'customer_request' },
    ],
    ['reopens in waiting when the last reply fails', [MESSAGE, REPLY, CLOSE, FAILURE], { status: 'waiting' }],
    ['is unchanged by reading', [MESSAGE, READ], { status: 'bot', unreadCount: 0, answeredSequence: 0 }],
  ])('%s', (_description, events, expected) => {
    expect(applyEvents(...events).state).toMatchObject(expected);
  });

  it.each([
    ['an assistant answer after a takeover', [MESSAGE, ASSIGN, ANSWER], 'invalid_transition'],
    ['a return to the assistant from waiting', [MESSAGE, HANDOVER, RETURN], 'invalid_transition'],
    [
      'closing with an unseen message',
      [MESSAGE, MESSAGE, { ...CLOSE, lastSeenSequence: 1 }],
      'unseen_customer_message',
    ],
  ])('refuses %s', (_description, events, reason) => {
    expect(() => applyEvents(...events)).toThrow(expect.objectContaining({ reason }));
  });
});

describe('deadlines', () => {
  it.each([
    ['gives the assistant 2 minutes from the first message', [MESSAGE, MESSAGE], { replyDueAt: getInstant(2) }],
    ['keeps replyDueAt after a partial answer', [MESSAGE, MESSAGE, ANSWER], { replyDueAt: getInstant(2) }],
    ['gives the assignee the threshold to reply', [REPLY, MESSAGE], { replyDueAt: getInstant(11) }],
    ['restarts replyDueAt on a takeover', [MESSAGE, ASSIGN], { replyDueAt: getInstant(11) }],
    ['restarts replyDueAt on a return to the assistant', [REPLY, MESSAGE, RETURN], { replyDueAt: getInstant(4) }],
    ['restarts replyDueAt when a reply fails', [MESSAGE, REPLY, FAILURE], { replyDueAt: getInstant(12) }],
    ['closes 24 hours after an answer', [MESSAGE, ANSWER], { replyDueAt: null, closeDueAt: getInstant(1441) }],
    ['alerts at the threshold', [MESSAGE, HANDOVER], { alertDueAt: getInstant(11) }],
    ['alerts only once', [MESSAGE, HANDOVER, ALERT_FIRED, MESSAGE, THRESHOLD_CHANGED], { alertDueAt: null }],
  ])('%s', (_description, events, expected) => {
    expect(applyEvents(...events).state).toMatchObject(expected);
  });

  it('reschedules a pending alert from waitingSince when the threshold changes', () => {
    const { state } = applyEvents(MESSAGE, HANDOVER);
    const { changes } = transitionConversation(state, THRESHOLD_CHANGED, { now: getInstant(5), waitThresholdMin: 30 });
    expect(changes).toEqual({ alertDueAt: getInstant(31) });
  });
});

describe('analytics', () => {
  it.each([
    ['true without waiting', [MESSAGE, ANSWER, CLOSE], true],
    ['false after waiting', [MESSAGE, HANDOVER, ASSIGN, RETURN, CLOSE], false],
    ['false when an employee opened the conversation', [REPLY, CLOSE], false],
  ])('sets resolvedByAssistant to %s', (_description, events, expected) => {
    expect(applyEvents(...events).state.resolvedByAssistant).toBe(expected);
  });

  it('counts a reopened conversation again and a repeated close once', () => {
    const { analyticsEvents } = applyEvents(MESSAGE, ANSWER, CLOSE, CLOSE, MESSAGE, HANDOVER);
    expect(analyticsEvents.map(({ type }) => type)).toEqual([
      'conversation_opened',
      'assistant_resolved',
      'conversation_opened',
      'handover',
    ]);
  });

  it("measures an employee's first response from the handover", () => {
    const { analyticsEvents } = applyEvents(MESSAGE, HANDOVER, ASSIGN, REPLY, MESSAGE, REPLY);
    expect(analyticsEvents.filter(({ type }) => type === 'first_response')).toEqual([
      { type: 'first_response', occurredAt: getInstant(3), userId: 'sara', durationMs: 120_000 },
    ]);
  });

  it('measures a response from the customer message, and not the message that opened the conversation', () => {
    const { analyticsEvents } = applyEvents(REPLY, MESSAGE, READ, COLLEAGUE_REPLY);
    expect(analyticsEvents.filter(({ type }) => type === 'first_response')).toEqual([
      { type: 'first_response', occurredAt: getInstant(3), userId: 'omar', durationMs: 120_000 },
    ]);
  });
});

it('preserves the invariants over any sequence of events', () => {
  const anyEvent = fc.constantFrom(
    ...[MESSAGE, MESSAGE_WITHOUT_ASSISTANT, ANSWER, HANDOVER, ALERT_FIRED, THRESHOLD_CHANGED],
    ...[ASSIGN, REPLY, COLLEAGUE_REPLY, ECHO, FAILURE, RETURN, CLOSE, READ],
  );
  const property = fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 40 }), (events) => {
    let previous = INITIAL_CONVERSATION_STATE;
    for (const [minute, event] of events.entries()) {
      if (event === ANSWER && previous.status !== 'bot') continue;
      if (event === RETURN && previous.status !== 'assigned') continue;
      const { changes } = transitionConversation(
        Object.freeze({ ...previous }),
        event === ANSWER ? { ...ANSWER, answeredSequence: previous.inboundSequence } : event,
        { now: getInstant(minute), waitThresholdMin: 10 },
      );
      const state = { ...previous, ...changes };
      const isActive = state.status === 'bot' || state.status === 'assigned';
      const isUnanswered = state.inboundSequence > state.answeredSequence;
      expect(state.replyDueAt !== null).toBe(isActive && isUnanswered);
      expect(state.closeDueAt !== null).toBe(isActive && !isUnanswered);
      expect(state.waitingSince !== null).toBe(state.status === 'waiting');
      expect(state.statusVersion - previous.statusVersion).toBe(state.status === previous.status ? 0 : 1);
      if (state.alertDueAt) expect(state.status).toBe('waiting');
      if (state.assigneeId) expect(state.status).toBeOneOf(['assigned', 'closed']);
      if (state.resolvedByAssistant) expect(state).toMatchObject({ status: 'closed', hasEnteredWaiting: false });
      previous = state;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
