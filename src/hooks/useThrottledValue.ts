import { useEffect, useRef, useState } from 'react';

interface ThrottleOptions {
  intervalMs: number;
  /** Holds the current value. The interval restarts when the pause ends. */
  isPaused: boolean;
  /** A changed key adopts `value` at once. */
  resetKey: string;
}

/** Follows `value` at most once per `intervalMs`. */
export function useThrottledValue<Value>(
  value: Value,
  { intervalMs, isPaused, resetKey }: ThrottleOptions,
): Value {
  const [adopted, setAdopted] = useState({ value, resetKey });
  if (adopted.resetKey !== resetKey) setAdopted({ value, resetKey });

  const latest = useRef({ value, resetKey });
  useEffect(() => {
    latest.current = { value, resetKey };
  });

  const isOutdated = adopted.value !== value;
  useEffect(() => {
    if (isPaused || !isOutdated) return;
    const timer = setTimeout(() => setAdopted(latest.current), intervalMs);
    return () => clearTimeout(timer);
  }, [adopted, intervalMs, isOutdated, isPaused]);

  return adopted.value;
}
