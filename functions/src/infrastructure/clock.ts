import { setTimeout as sleep } from 'node:timers/promises';

export interface Clock {
  now(): Date;
  sleep(durationMs: number): Promise<void>;
}

export const systemClock: Clock = { now: () => new Date(), sleep };
