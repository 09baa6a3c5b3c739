import { SECOND_MS } from '../durations';
import type { Conversation, RecentEcho } from './conversation';

// Meta echoes a greeting or away message exactly like a reply typed in its own app, so only timing tells them apart.
export const AUTOMATIC_ECHO_WINDOW_MS = 15 * SECOND_MS;
/** In an open conversation, a customer message later than this after an echo is a response to it. */
const MIN_RESPONSE_TIME_MS = 5 * SECOND_MS;

/** Whether an echo is so close to the customer's last message that it does not count as a reply. */
export function isAutomaticEcho({ lastCustomerMessageAt }: Conversation, sentAt: Date): boolean {
  return lastCustomerMessageAt !== null && Math.abs(+sentAt - +lastCustomerMessageAt) <= AUTOMATIC_ECHO_WINDOW_MS;
}

/** Adds an echo that counts as a reply to `recentEcho`. A greeting and an away message can come together. */
export function extendRecentEcho({ recentEcho, status }: Conversation, messageId: string, sentAt: Date): RecentEcho {
  return recentEcho && status === 'assigned' && +sentAt - +recentEcho.sentAt <= MIN_RESPONSE_TIME_MS
    ? { ...recentEcho, messageIds: [...recentEcho.messageIds, messageId] }
    : { messageIds: [messageId], sentAt, previousStatus: status };
}

/** Returns `recentEcho` if a customer message at `sentAt` shows that it was automatic and merely arrived first. */
export function findRetractedEcho({ recentEcho }: Conversation, sentAt: Date): RecentEcho | undefined {
  if (!recentEcho) return undefined;
  const delayMs = +sentAt - +recentEcho.sentAt;
  const maxDelayMs = recentEcho.previousStatus === 'closed' ? AUTOMATIC_ECHO_WINDOW_MS : MIN_RESPONSE_TIME_MS;
  return delayMs >= -AUTOMATIC_ECHO_WINDOW_MS && delayMs <= maxDelayMs ? recentEcho : undefined;
}
