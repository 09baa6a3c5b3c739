import { getHandledSequence, hasAlertFired, type AnsweredWait, type ConversationState } from './conversation';
import { getUnansweredSince, setFields, type TransitionStep } from './status-steps';

const MAX_TRACKED_WAIT_COUNT = 10;
const MAX_TRACKED_REPLY_COUNT = 20;

/** An edit of a message that is still unread adds nothing to `unreadCount`. */
export function countCustomerMessage(editedSequence = 0): TransitionStep {
  return (state, { now }) => {
    const { inboundSequence, unreadCount } = state;
    return {
      changes: {
        inboundSequence: inboundSequence + 1,
        unreadCount: editedSequence > inboundSequence - unreadCount ? unreadCount : unreadCount + 1,
        unansweredSince: getUnansweredSince(state, now) ?? now,
      },
    };
  };
}

export function markRead(lastSeenSequence = Infinity): TransitionStep {
  return (state) => {
    const unreadCount = Math.max(0, state.inboundSequence - lastSeenSequence);
    return unreadCount < state.unreadCount ? { changes: { unreadCount } } : {};
  };
}

/** Marks the messages up to `sequence` as answered and read. `nextMessageAt` is the time of the one after them. */
export function markAnswered(sequence = Infinity, nextMessageAt?: Date): TransitionStep {
  return (state, { now }) => {
    const answeredSequence = Math.max(state.answeredSequence, Math.min(sequence, state.inboundSequence));
    const unansweredCount = state.inboundSequence - answeredSequence;
    const changes = { answeredSequence, unreadCount: Math.min(state.unreadCount, unansweredCount) };
    if (unansweredCount === 0) return { changes: { ...changes, unansweredSince: null, handoverReason: null } };
    return { changes: { ...changes, unansweredSince: nextMessageAt ?? getUnansweredSince(state, now) } };
  };
}

export function markHandled(sequence: number): TransitionStep {
  return (state) => ({ changes: { handledSequence: Math.max(getHandledSequence(state), sequence) } });
}

/** Saves the wait that the reply `messageId` ends, or adds a further reply to the last saved one. */
export function trackReply(messageId: string | undefined, { isTakeover = false } = {}): TransitionStep {
  return (state, { now }) => {
    if (!messageId) return {};
    const { answeredWaits = [], answeredSequence, handoverReason } = state;
    const unansweredSince = getUnansweredSince(state, now);
    if (unansweredSince) {
      const hasAlerted = hasAlertFired(state);
      const wait = { unansweredSince, answeredSequence, handoverReason, isTakeover, hasAlerted, replyIds: [messageId] };
      return { changes: { answeredWaits: [...answeredWaits, wait].slice(-MAX_TRACKED_WAIT_COUNT) } };
    }
    const lastWait = answeredWaits.at(-1);
    if (!lastWait || lastWait.replyIds.length >= MAX_TRACKED_REPLY_COUNT) return {};
    const replyIds = [...lastWait.replyIds, messageId];
    return { changes: { answeredWaits: [...answeredWaits.slice(0, -1), { ...lastWait, replyIds }] } };
  };
}

/** Without `revokedIds`, a wait stays answered if it or a later one still has a reply. */
function partitionWaits(
  { answeredWaits = [] }: ConversationState,
  revokedIds: string[],
): { answeredWaits: AnsweredWait[]; revokedWaits: AnsweredWait[] } {
  const waits = answeredWaits.map((wait) => ({
    ...wait,
    replyIds: wait.replyIds.filter((replyId) => !revokedIds.includes(replyId)),
  }));
  const answeredCount = waits.findLastIndex(({ replyIds }) => replyIds.length > 0) + 1;
  return { answeredWaits: waits.slice(0, answeredCount), revokedWaits: waits.slice(answeredCount) };
}

export function untrackReplies(revokedIds: string[]): TransitionStep {
  return (state) => ({ changes: { answeredWaits: partitionWaits(state, revokedIds).answeredWaits } });
}

/** No later failure resumes a wait for the messages up to `confirmedSequence`. */
export function untrackWaits(confirmedSequence: number): TransitionStep {
  return ({ answeredWaits = [] }) => ({
    changes: { answeredWaits: answeredWaits.filter(({ answeredSequence }) => answeredSequence >= confirmedSequence) },
  });
}

/** Returns the oldest saved wait after which no reply other than `revokedIds` remains. */
export function findResumableWait(state: ConversationState, revokedIds: string[]): AnsweredWait | null {
  return partitionWaits(state, revokedIds).revokedWaits[0] ?? null;
}

export function resumeWait(wait: AnsweredWait | null): TransitionStep {
  if (!wait) return setFields({});
  const { unansweredSince, answeredSequence, handoverReason } = wait;
  return setFields({
    unansweredSince,
    answeredSequence,
    handoverReason,
    needsPersonSince: unansweredSince,
    replyDueAt: null,
  });
}

/** A resumed wait has crossed the threshold only once. */
export function suppressRepeatedAlert(wait: AnsweredWait | null): TransitionStep {
  return setFields(wait?.hasAlerted ? { alertDueAt: null } : {});
}

/** Makes the newest customer message unanswered, from now on unless it is so already. */
export const revokeAnswer: TransitionStep = (state, { now }) => {
  if (state.inboundSequence === 0) return {};
  const answeredSequence = Math.min(state.answeredSequence, state.inboundSequence - 1);
  return { changes: { answeredSequence, unansweredSince: getUnansweredSince(state, now) ?? now } };
};

/** No employee has seen the messages that an assistant answer or an automatic echo marked as read. */
export const restoreUnreadCount: TransitionStep = ({ unreadCount, inboundSequence, answeredSequence }) => ({
  changes: { unreadCount: Math.max(unreadCount, inboundSequence - answeredSequence) },
});
