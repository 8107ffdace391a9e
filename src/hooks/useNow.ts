import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the current time in epoch milliseconds. It updates at each multiple of `intervalMs`, so
 * that all countdowns change together, and when the app resumes.
 */
export function useNow(intervalMs = 1000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    }
    function updateNow(): void {
      setNow(Date.now());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
