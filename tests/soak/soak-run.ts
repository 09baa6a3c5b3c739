import type { Stack } from '@tafaddal/dev/launcher/stack';
import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 20;
const TAG_DIGITS = 'ضصثقفغعخحج';

export const AUTOMATIC_ECHO_TEXT = 'نرد عليك في أقرب وقت';

/** Matches the result of `createTag`. */
export const TAG_PATTERN = new RegExp(`ظظ[${TAG_DIGITS}]+ظ`, 'g');

/** Identifies a message in a prompt. It is one Arabic word, so redaction does not act on it. */
export function createTag(messageIndex: number) {
  return `ظظ${String(messageIndex).replace(/\d/g, (digit) => TAG_DIGITS[Number(digit)])}ظ`;
}

/** Repeats a request that failed without a refusal, as Meta and the app's send queue do. */
export async function retryRequest<Result>(sendRequest: () => Promise<Result>) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if ((error.reason && error.reason !== 'unavailable') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sleep(500 * attemptCount);
    }
  }
}

export type SoakRun = ReturnType<typeof createSoakRun>;

export function createSoakRun(stack: Stack, seed: string) {
  const eventCounts: Record<string, number> = {};
  /** A number in [0, 1) that depends only on `seed` and `key`, so that concurrency does not change a decision. */
  const getRandom = (key: string) => createHash('sha256').update(`${seed}/${key}`).digest().readUInt32BE() / 2 ** 32;
  const countEvent = (name: string) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);

  const jobRuns: { startTime: number; endTime: number }[] = [];

  return {
    jobRuns,
    async runScheduledJobs() {
      const startTime = Date.now();
      await stack.runScheduledJobs();
      jobRuns.push({ startTime, endTime: Date.now() });
    },
    stack,
    ...stack.fakes,
    eventCounts,
    countEvent,
    getRandom,
    pickItem: <Item>(key: string, items: Item[]) => items[Math.floor(getRandom(key) * items.length)],
    /** Selects and counts one of `events`, or none with the remaining probability. */
    pickEvent<Event extends { name: string; probability: number }>(key: string, events: Event[]) {
      let remainder = getRandom(key);
      const event = events.find(({ probability }) => (remainder -= probability) < 0);
      if (event) countEvent(event.name);
      return event;
    },
  };
}
