import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tafaddal/domain';

const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** A hidden chat stops polling after an hour, and resumes when it is shown. */
const POLL_SCHEDULE = [
  { maxIdleMs: 10 * SECOND_MS, visibleDelayMs: SECOND_MS, hiddenDelayMs: 5 * SECOND_MS },
  { maxIdleMs: 3 * MINUTE_MS, visibleDelayMs: 3 * SECOND_MS, hiddenDelayMs: 10 * SECOND_MS },
  { maxIdleMs: 15 * MINUTE_MS, visibleDelayMs: 8 * SECOND_MS, hiddenDelayMs: 30 * SECOND_MS },
  { maxIdleMs: HOUR_MS, visibleDelayMs: 20 * SECOND_MS, hiddenDelayMs: 2 * MINUTE_MS },
];

/** The time until the next request, or null for none. `idleMs` counts from the last message or interaction. */
export function getPollDelayMs({
  idleMs,
  isVisible,
  failureCount,
}: {
  idleMs: number;
  isVisible: boolean;
  failureCount: number;
}): number | null {
  if (failureCount > 0) return Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const step = POLL_SCHEDULE.find(({ maxIdleMs }) => idleMs < maxIdleMs);
  return isVisible ? (step?.visibleDelayMs ?? MINUTE_MS) : (step?.hiddenDelayMs ?? null);
}
