import { MINUTE_MS, SECOND_MS } from '@tafaddal/domain';
import { useSyncExternalStore } from 'react';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Evaluates `select` every second, and renders again only when its result changes. */
export function useClockValue<Value extends number | boolean | string>(select: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

/** The time since `start`, in whole seconds for the first minute and in whole minutes afterwards. */
export function useElapsedMs(start: Date | null): number {
  return useClockValue((now) => {
    const elapsedMs = Math.max(0, +now - +(start ?? now));
    return elapsedMs - (elapsedMs % (elapsedMs < MINUTE_MS ? SECOND_MS : MINUTE_MS));
  });
}
