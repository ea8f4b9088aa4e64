/** A half-open range of epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export function parseInterval({
  start,
  end,
}: {
  start: string;
  end: string;
}): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function formatInterval({ start, end }: Interval): {
  start: string;
  end: string;
} {
  return {
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  };
}

export function overlapsAny(
  intervals: Interval[],
  start: number,
  end: number,
): boolean {
  return intervals.some(
    interval => interval.start < end && start < interval.end,
  );
}

export function filterOverlapping(
  intervals: Interval[],
  start: number,
  end: number,
): Interval[] {
  return intervals.filter(
    interval => interval.start < end && start < interval.end,
  );
}

/** Returns the parts of `intervals` that none of `removedIntervals` covers. */
export function subtractIntervals(
  intervals: Interval[],
  removedIntervals: Interval[],
): Interval[] {
  let remainingIntervals = intervals;
  for (const removed of removedIntervals) {
    remainingIntervals = remainingIntervals
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, removed.start) },
        { start: Math.max(start, removed.end), end },
      ])
      .filter(({ start, end }) => start < end);
  }
  return remainingIntervals;
}
