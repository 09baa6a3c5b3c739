import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getHandledSequence } from './conversation';
import { INITIAL_CONVERSATION_STATE, transitionConversation } from './transition';

const MESSAGE = { type: 'customer_message', isAssistantActive: true };
const MESSAGE_WITHOUT_ASSISTANT = { type: 'customer_message', isAssistantActive: false };
const ANSWER = { type: 'assistant_answer', answeredSequence: 1, messageId: 'first' };
const HANDOVER = { type: 'handover', reason: 'customer_request' };
const URGENT = { type: 'handover', reason: 'urgent' };
const OVERDUE = { type: 'handover', reason: 'reply_overdue' };
const WITHDRAWAL = { type: 'handover', reason: 'consent_withdrawn' };
const EDIT = { ...MESSAGE, editedSequence: 1 };
const ASSIGN = { type: 'assign', assigneeId: 'sara' };
const REASSIGN = { type: 'assign', assigneeId: 'omar' };
const REPLY = { type: 'employee_message', userId: 'sara', messageId: 'first' };
const SECOND_REPLY = { ...REPLY, messageId: 'second' };
const COLLEAGUE_REPLY = { type: 'employee_message', userId: 'omar' };
const ECHO = { type: 'employee_message', userId: null };
const FAILURE = { type: 'reply_failed', reason: 'delivery_failed', messageId: 'first' };
const SUPERSEDED_FAILURE = { ...FAILURE, isSuperseded: true };
const SECOND_FAILURE = { ...FAILURE, messageId: 'second' };
const CONFIRMATION = { type: 'reply_confirmed', messageIds: ['first'], answeredSequence: 1 };
const RETURN = { type: 'return_to_assistant' };
const CLOSE = { type: 'close' };
const READ = { type: 'read' };
const ALERT_FIRED = { type: 'alert_fired' };
const THRESHOLD_CHANGED = { type: 'threshold_changed' };
const TEN_MINUTES = Array(10).fill({ ...READ, lastSeenSequence: 0 });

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
    ['keeps waitingSince', [MESSAGE, HANDOVER, MESSAGE, HANDOVER], { status: 'waiting', waitingSince: getInstant(0) }],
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
    [
      'counts from the message across assignments',
      [MESSAGE, HANDOVER, ASSIGN, REASSIGN],
      { replyDueAt: getInstant(10) },
    ],
    [
      'does not postpone an alert that is due',
      [MESSAGE, HANDOVER, ...TEN_MINUTES, ASSIGN, REASSIGN],
      { replyDueAt: getInstant(10) },
    ],
    [
      'gives one threshold to reply to whoever takes over after the alert',
      [MESSAGE, HANDOVER, ...TEN_MINUTES, ALERT_FIRED, ASSIGN, REASSIGN],
      { replyDueAt: getInstant(23) },
    ],
    [
      'keeps the time of the message when its reply is overdue',
      [REPLY, MESSAGE, MESSAGE, ...TEN_MINUTES, OVERDUE],
      { waitingSince: getInstant(1), alertDueAt: getInstant(11) },
    ],
    [
      'counts from the first message that a reply did not see',
      [MESSAGE, MESSAGE, { ...REPLY, lastSeenSequence: 1, firstUnseenAt: getInstant(1) }],
      { replyDueAt: getInstant(11) },
    ],
    ['restarts replyDueAt on a return to the assistant', [REPLY, MESSAGE, RETURN], { replyDueAt: getInstant(4) }],
    [
      'raises no alert for an answered conversation',
      [MESSAGE, ANSWER, WITHDRAWAL, THRESHOLD_CHANGED],
      { status: 'waiting', alertDueAt: null },
    ],
    [
      'starts the wait when its customer writes again',
      [MESSAGE, ANSWER, WITHDRAWAL, MESSAGE_WITHOUT_ASSISTANT],
      { waitingSince: getInstant(3), alertDueAt: getInstant(13) },
    ],
    ['closes 24 hours after an answer', [MESSAGE, ANSWER], { replyDueAt: null, closeDueAt: getInstant(1441) }],
    ['alerts at the threshold', [MESSAGE, HANDOVER], { alertDueAt: getInstant(10) }],
    ['alerts only once', [MESSAGE, HANDOVER, ALERT_FIRED, MESSAGE, THRESHOLD_CHANGED], { alertDueAt: null }],
  ])('%s', (_description, events, expected) => {
    expect(applyEvents(...events).state).toMatchObject(expected);
  });

  it('reschedules a pending alert from waitingSince when the threshold changes', () => {
    const { state } = applyEvents(MESSAGE, HANDOVER);
    const { changes } = transitionConversation(state, THRESHOLD_CHANGED, { now: getInstant(5), waitThresholdMin: 30 });
    expect(changes).toEqual({ alertDueAt: getInstant(30) });
  });

  it('reschedules the deadline of an assignee when the threshold changes', () => {
    const { state } = applyEvents(REPLY, MESSAGE);
    const { changes } = transitionConversation(state, THRESHOLD_CHANGED, { now: getInstant(5), waitThresholdMin: 30 });
    expect(changes.replyDueAt).toEqual(getInstant(31));
  });

  it('gives the assistant no more than the threshold', () => {
    const context = { now: getInstant(0), waitThresholdMin: 1 };
    expect(transitionConversation(INITIAL_CONVERSATION_STATE, MESSAGE, context).changes.replyDueAt).toEqual(
      getInstant(1),
    );
  });

  it('derives the start of a wait for a document without unansweredSince', () => {
    const { unansweredSince, ...state } = applyEvents(REPLY, MESSAGE).state;
    const { changes } = transitionConversation(state, OVERDUE, { now: getInstant(11), waitThresholdMin: 10 });
    expect(changes.waitingSince).toEqual(getInstant(1));
  });
});

describe('the assistant after a handover', () => {
  it('answers in waiting without ending the wait', () => {
    const { state: before } = applyEvents(MESSAGE, HANDOVER, MESSAGE);
    const { state } = applyEvents(MESSAGE, HANDOVER, MESSAGE, { ...ANSWER, answeredSequence: 2 });
    expect([before, state].map(getHandledSequence)).toEqual([1, 2]);
    expect(state).toEqual({ ...before, handledSequence: 2, assistantAnswerCount: 1 });
  });

  it.each([
    [
      'upgrades a wait to urgent',
      [MESSAGE, HANDOVER, MESSAGE, URGENT],
      { handoverReason: 'urgent', waitingSince: getInstant(0) },
    ],
    ['keeps urgent until a reply', [MESSAGE, URGENT, HANDOVER, ASSIGN, OVERDUE], { handoverReason: 'urgent' }],
    ['ends urgent with a reply', [MESSAGE, URGENT, REPLY, MESSAGE, OVERDUE], { handoverReason: 'reply_overdue' }],
    [
      'resumes after the message that it declined',
      [MESSAGE, HANDOVER, ASSIGN, RETURN],
      { answeredSequence: 1, replyDueAt: null },
    ],
    [
      'takes a message that it has not seen',
      [MESSAGE, HANDOVER, MESSAGE, ASSIGN, RETURN],
      { answeredSequence: 1, replyDueAt: getInstant(6) },
    ],
    ['takes an idle conversation back from waiting', [MESSAGE, ANSWER, WITHDRAWAL, MESSAGE], { status: 'bot' }],
  ])('%s', (_description, events, expected) => {
    expect(applyEvents(...events).state).toMatchObject(expected);
  });
});

describe('a failed reply', () => {
  const RESUMED_WAIT = {
    status: 'waiting',
    waitingSince: getInstant(0),
    alertDueAt: getInstant(10),
    answeredSequence: 0,
  };

  it.each([
    ['resumes the wait that it ended', [MESSAGE, HANDOVER, MESSAGE, REPLY, FAILURE], RESUMED_WAIT],
    [
      'resumes it after a newer customer message',
      [MESSAGE, HANDOVER, REPLY, MESSAGE, SUPERSEDED_FAILURE],
      RESUMED_WAIT,
    ],
    [
      'resumes it once every reply has failed',
      [MESSAGE, REPLY, SECOND_REPLY, SUPERSEDED_FAILURE, SECOND_FAILURE],
      RESUMED_WAIT,
    ],
    [
      'resumes the first of two waits whose replies both fail',
      [MESSAGE, REPLY, MESSAGE, SECOND_REPLY, SUPERSEDED_FAILURE, SECOND_FAILURE],
      RESUMED_WAIT,
    ],
    [
      'resumes it if they fail in reverse order',
      [MESSAGE, REPLY, MESSAGE, SECOND_REPLY, SECOND_FAILURE, SUPERSEDED_FAILURE],
      RESUMED_WAIT,
    ],
    [
      'resumes it if the first failure stops a second assistant answer',
      [MESSAGE, ANSWER, MESSAGE, { ...ANSWER, answeredSequence: 2, messageId: 'second' }, FAILURE, SECOND_FAILURE],
      RESUMED_WAIT,
    ],
    [
      'extends a later wait back to the message that it answered',
      [MESSAGE, ANSWER, MESSAGE, HANDOVER, SUPERSEDED_FAILURE],
      { ...RESUMED_WAIT, handoverReason: 'customer_request' },
    ],
    [
      'resumes an overdue wait of an assignee',
      [MESSAGE, HANDOVER, ...TEN_MINUTES, ASSIGN, REPLY, FAILURE],
      RESUMED_WAIT,
    ],
    ['raises no alert once it proves delivered', [MESSAGE, ANSWER, FAILURE, CONFIRMATION], { alertDueAt: null }],
    [
      'resumes only the later wait if the first reply proves delivered',
      [MESSAGE, REPLY, MESSAGE, SECOND_REPLY, SUPERSEDED_FAILURE, CONFIRMATION, SECOND_FAILURE],
      { answeredSequence: 1, unansweredSince: getInstant(2) },
    ],
    ['keeps it urgent', [MESSAGE, URGENT, REPLY, FAILURE], { handoverReason: 'urgent' }],
    [
      'leaves an assignee the original deadline',
      [MESSAGE, ASSIGN, REPLY, FAILURE],
      { assigneeId: 'sara', replyDueAt: getInstant(10) },
    ],
    [
      'changes nothing while a later reply stands',
      [MESSAGE, REPLY, SECOND_REPLY, SUPERSEDED_FAILURE],
      { replyDueAt: null },
    ],
    [
      'starts a new wait if an earlier reply arrived',
      [MESSAGE, REPLY, SECOND_REPLY, SECOND_FAILURE],
      { replyDueAt: getInstant(13) },
    ],
  ])('%s', (_description, events, expected) => {
    expect(applyEvents(...events).state).toMatchObject(expected);
  });
});

it.each([
  ['an assistant answer', [MESSAGE, ANSWER], 0],
  ['a partial assistant answer', [MESSAGE, MESSAGE, ANSWER], 1],
  ['a failed assistant answer', [MESSAGE, ANSWER, FAILURE], 1],
  ['a handover', [MESSAGE, HANDOVER], 1],
  ['reading the first of three', [MESSAGE, MESSAGE, MESSAGE, { ...READ, lastSeenSequence: 1 }], 2],
  ['an outdated read', [MESSAGE, MESSAGE, READ, { ...READ, lastSeenSequence: 1 }], 0],
  ['an edit of an answered message', [MESSAGE, REPLY, EDIT], 1],
  ['an edit of an unread message', [MESSAGE, EDIT], 1],
])('counts the unread messages after %s', (_description, events, expected) => {
  expect(applyEvents(...events).state.unreadCount).toBe(expected);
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

  it.each([
    ['a takeover of an answered conversation', [MESSAGE, ANSWER, ASSIGN, REPLY], [0]],
    ['a reopening by an employee', [MESSAGE, ANSWER, CLOSE, ASSIGN, REPLY], [0]],
    ['a failed reply', [MESSAGE, HANDOVER, REPLY, FAILURE], [1, -1]],
    ['a failure after a reopening', [MESSAGE, HANDOVER, REPLY, CLOSE, MESSAGE, SUPERSEDED_FAILURE], [1, -1]],
    ['a retried reply', [MESSAGE, HANDOVER, REPLY, FAILURE, REPLY], [1, -1, 4]],
    ['a delivered second reply', [MESSAGE, HANDOVER, REPLY, SECOND_REPLY, SUPERSEDED_FAILURE], [1, -1, 2]],
    ['a confirmed reply', [MESSAGE, HANDOVER, ASSIGN, REPLY, FAILURE, CONFIRMATION, SECOND_REPLY], [2, -2, 2]],
    [
      'a reply that is confirmed after a reopening',
      [MESSAGE, HANDOVER, REPLY, CLOSE, MESSAGE, SUPERSEDED_FAILURE, CONFIRMATION],
      [1, -1, 1],
    ],
    [
      'a first reply that is confirmed after the second',
      [MESSAGE, HANDOVER, REPLY, SECOND_REPLY, SUPERSEDED_FAILURE, CONFIRMATION],
      [1, -1, 2, -2, 1],
    ],
    ['a failed second reply', [MESSAGE, HANDOVER, REPLY, SECOND_REPLY, SECOND_FAILURE], [1]],
  ])('reports response minutes, negative if revoked, after %s', (_description, events, expected) => {
    const responses = applyEvents(...events).analyticsEvents.filter((event) => 'durationMs' in event);
    const getMinutes = ({ type, durationMs }) => (type === 'first_response' ? durationMs : -durationMs) / 60_000;
    expect(responses.map(getMinutes)).toEqual(expected);
  });

  it.each([
    ['an employee', [MESSAGE, ASSIGN, REPLY, CLOSE], 1],
    ["the provider's app", [MESSAGE, ECHO, CLOSE], 1],
    ['an employee before a reopening', [MESSAGE, REPLY, CLOSE, MESSAGE, ANSWER, CLOSE], 2],
  ])('reports one resolution with a staff reply from %s', (_description, events, resolvedCount) => {
    const types = applyEvents(...events).analyticsEvents.map(({ type }) => type);
    expect(types.filter((type) => type === 'assistant_resolved')).toHaveLength(resolvedCount);
    expect(types.filter((type) => type === 'assistant_resolved_with_staff')).toHaveLength(1);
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
    ...[URGENT, OVERDUE, WITHDRAWAL, EDIT, SECOND_REPLY, SECOND_FAILURE, SUPERSEDED_FAILURE, CONFIRMATION],
  );
  const property = fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 40 }), (events) => {
    let previous = INITIAL_CONVERSATION_STATE;
    for (const [minute, event] of events.entries()) {
      if (event === ANSWER && !['bot', 'waiting'].includes(previous.status)) continue;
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
      expect(Boolean(state.unansweredSince)).toBe(isUnanswered);
      if (state.waitingSince && isUnanswered) expect(state.waitingSince).toEqual(state.unansweredSince);
      if (state.alertDueAt) expect(state.status).toBe('waiting');
      if (state.assigneeId) expect(state.status).toBeOneOf(['assigned', 'closed']);
      if (state.resolvedByAssistant) expect(state).toMatchObject({ status: 'closed', hasEnteredWaiting: false });
      previous = state;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
