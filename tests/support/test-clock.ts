/** A Wednesday, 12:00 in Riyadh. */
const START_TIME = '2030-01-16T09:00:00Z';

/** A clock that moves only when a test moves it, or at once by the duration of a `sleep`. */
export function createTestClock() {
  let time = Date.parse(START_TIME);
  return {
    now: () => new Date(time),
    advance: (durationMs: number) => void (time += durationMs),
    sleep: async (durationMs: number) => void (time += durationMs),
    set: (instant: string) => void (time = Date.parse(instant)),
    reset: () => void (time = Date.parse(START_TIME)),
  };
}
