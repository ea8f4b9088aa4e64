import { getLocalDate } from '@featherline/contract/time/localTime';
import { useEffect, useState } from 'react';
import { getServerTime } from '../../data/serverClock';
import { useStudio } from './useStudio';

const DEFAULT_UPDATE_INTERVAL_MS = 15_000;

/** Returns the server's current time, and renders again at each interval. */
export function useServerTime(
  updateIntervalMs = DEFAULT_UPDATE_INTERVAL_MS,
): number {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      updateIntervalMs,
    );
    return () => clearInterval(timer);
  }, [updateIntervalMs]);

  return getServerTime();
}

/** Returns today's date in the studio's zone. */
export function useToday(): string {
  return getLocalDate(useServerTime(), useStudio().timeZone);
}

/** Counts down to `deadline`, in epoch milliseconds of the server's clock. */
export function useRemainingSeconds(deadline: number): number {
  return Math.max(0, Math.floor((deadline - useServerTime(1000)) / 1000));
}
