import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The current time, renewed every `intervalMs`, for deadlines and countdowns that pass while on screen. */
export function useNow(intervalMs: number = millisecondsInMinute): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    // Timers are suspended in the background, so the return to the foreground cannot wait for the next tick.
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) updateNow();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
