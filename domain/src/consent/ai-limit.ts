import { DAY_MS } from '../durations';

/** The daily limit resets at midnight UTC, because a project could reset a local day by changing its timezone. */
export function getAiLimitResetTime(now: Date): Date {
  return new Date((Math.floor(now.getTime() / DAY_MS) + 1) * DAY_MS);
}
