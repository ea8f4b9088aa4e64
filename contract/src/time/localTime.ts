import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

// Dates are `YYYY-MM-DD` and times of day are `HH:mm`.
// These functions read the zone's offsets directly: a moment object costs ten times as much.

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(
      `timeZone must be an IANA zone name, received ${timeZone}`,
    );
  }
  return zone;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatUtcDate(epochMs: number): string {
  const date = new Date(epochMs);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  const epochMs = new Date(instant).getTime();
  return formatUtcDate(
    epochMs - getZone(timeZone).utcOffset(epochMs) * MINUTE_MS,
  );
}

/**
 * Returns epoch milliseconds. A local time that daylight saving skips moves
 * forward, and a repeated one is its first occurrence.
 */
export function getInstant(
  date: string,
  timeOfDay: string,
  timeZone: string,
): number {
  const localTime =
    Date.parse(date) +
    Number(timeOfDay.slice(0, 2)) * HOUR_MS +
    Number(timeOfDay.slice(3)) * MINUTE_MS;
  return localTime + getZone(timeZone).parse(localTime) * MINUTE_MS;
}

export function getIsoInstant(
  date: string,
  timeOfDay: string,
  timeZone: string,
): string {
  return new Date(getInstant(date, timeOfDay, timeZone)).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
