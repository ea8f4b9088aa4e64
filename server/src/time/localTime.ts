import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './durations';

// Dates are `YYYY-MM-DD`, times of day are `HH:mm`, and instants are epoch milliseconds.
// These functions read the zone's offsets directly: a moment object costs ten times as much.

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(
      `timeZone must be an IANA zone name, received ${timeZone}`,
    );
  }
  return zone;
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getLocalDate(instant: number, timeZone: string): string {
  return formatUtcDate(
    instant - getZone(timeZone).utcOffset(instant) * MINUTE_MS,
  );
}

/** A local time that daylight saving skips moves forward; a repeated one is its first occurrence. */
export function getInstant(
  date: string,
  timeOfDay: string,
  timeZone: string,
): number {
  const localTime = Date.parse(`${date}T${timeOfDay}Z`);
  return localTime + getZone(timeZone).parse(localTime) * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
