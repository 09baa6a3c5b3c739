import { HOUR_MS, MINUTE_MS } from '../durations';
import type { AssistantTopic, AssistantTurn, Conversation } from './conversation';

/** Longer than the first retry of a task whose instance crashed. */
const TURN_EXPIRY_MS = 5 * MINUTE_MS;
const TOPIC_EXPIRY_MS = HOUR_MS;

export function createAssistantTurn({ statusVersion }: Conversation, firstSequence: number, now: Date): AssistantTurn {
  return { statusVersion, firstSequence, startedAt: now, requestCount: 0, taskSequence: null };
}

/** The turn that the assistant has to answer. In `waiting` there is one only if the ingest started it. */
export function getAssistantTurn(conversation: Conversation, now: Date): AssistantTurn | null {
  const { assistantTurn, status, statusVersion, inboundSequence, answeredSequence } = conversation;
  if (inboundSequence <= answeredSequence) return null;
  const isCurrent =
    assistantTurn?.statusVersion === statusVersion &&
    assistantTurn.firstSequence > answeredSequence &&
    now.getTime() - assistantTurn.startedAt.getTime() < TURN_EXPIRY_MS;
  if (isCurrent) return assistantTurn;
  return status === 'bot' ? createAssistantTurn(conversation, answeredSequence + 1, now) : null;
}

export function getCurrentTopic({ topic }: Conversation, now: Date): AssistantTopic | null {
  return topic && now.getTime() - topic.answeredAt.getTime() < TOPIC_EXPIRY_MS ? topic : null;
}
