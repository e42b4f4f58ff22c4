import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The current time, renewed every `intervalMs`, for deadlines and countdowns that pass while on screen. */
export function useNow(intervalMs: number = millisecondsInMinute): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return now;
}
