// The Date header has whole seconds, so a smaller difference is rounding or latency.
const OFFSET_TOLERANCE_MS = 2000;

let offsetMs = 0;

export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
  }
}

/** Returns the server's time in epoch milliseconds, which is correct even when the phone's clock is not. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
