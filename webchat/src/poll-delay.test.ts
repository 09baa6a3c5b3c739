import { HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { getPollDelayMs } from './poll-delay';

const IDLE_DURATIONS_MS = [0, MINUTE_MS, 10 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS];

const listDelays = (isVisible) =>
  IDLE_DURATIONS_MS.map((idleMs) => getPollDelayMs({ idleMs, isVisible, failureCount: 0 }));

it('backs off while a visible chat is idle', () => {
  expect(listDelays(true)).toEqual([1000, 3000, 8000, 20_000, 60_000]);
});

it('polls a hidden chat less often, and then stops', () => {
  expect(listDelays(false)).toEqual([5000, 10_000, 30_000, 120_000, null]);
});

it('doubles the delay after each failure, up to a minute', () => {
  const delays = [1, 2, 3, 10].map((failureCount) => getPollDelayMs({ idleMs: 0, isVisible: true, failureCount }));
  expect(delays).toEqual([2000, 4000, 8000, 60_000]);
});
