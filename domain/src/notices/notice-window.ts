import { getReplyWindowMs, type Conversation } from '../conversations/conversation';
import { DAY_MS } from '../durations';

/** As `isReplyWindowOpen`, but a channel without a window has one of 24 hours, because its visitor may never return. */
export function isNoticeWindowOpen({ channelKind, lastCustomerMessageAt }: Conversation, now: Date): boolean {
  return +now - Number(lastCustomerMessageAt) < (getReplyWindowMs(channelKind) ?? DAY_MS);
}
