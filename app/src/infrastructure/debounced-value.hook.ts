import { useEffect, useState } from 'react';

/** Returns `initialValue`, and then each `value` that has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number, initialValue: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
