import {
  formatDateTime,
  formatStudioDate,
  formatStudioTime,
} from '@featherline/contract/formatting/studioTime';
import type { Instant } from '@featherline/contract/time/localTime';
import moment from 'moment-timezone';

// Every time is shown in the studio's zone, which is named when the phone's offset differs.

/** Returns the studio zone's abbreviation, or null when the phone has the same offset. */
export function getForeignZoneAbbreviation(
  instant: Instant,
  timeZone: string,
): string | null {
  const studioTime = moment.tz(instant, timeZone);
  const phoneOffset = -new Date(instant).getTimezoneOffset();
  return studioTime.utcOffset() === phoneOffset ? null : studioTime.zoneAbbr();
}

function appendForeignZone(
  text: string,
  instant: Instant,
  timeZone: string,
): string {
  const abbreviation = getForeignZoneAbbreviation(instant, timeZone);
  return abbreviation ? `${text} ${abbreviation}` : text;
}

export function formatZonedTime(instant: Instant, timeZone: string): string {
  return appendForeignZone(
    formatStudioTime(instant, timeZone),
    instant,
    timeZone,
  );
}

export function formatZonedTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  return `${formatStudioTime(start, timeZone)} – ${formatZonedTime(end, timeZone)}`;
}

export function formatZonedDateTime(
  instant: Instant,
  timeZone: string,
): string {
  return appendForeignZone(
    formatDateTime(instant, timeZone),
    instant,
    timeZone,
  );
}

/** Formats a closure or time off. Whole days are shown without times. */
export function formatPeriod(
  { start, end }: { start: string; end: string },
  timeZone: string,
): string {
  const firstDate = formatStudioDate(start, timeZone, 'short');
  const lastDate = formatStudioDate(Date.parse(end) - 1, timeZone, 'short');
  const coversWholeDays = [start, end].every(instant =>
    moment.tz(instant, timeZone).startOf('day').isSame(instant),
  );

  if (firstDate === lastDate) {
    return coversWholeDays
      ? firstDate
      : `${firstDate}, ${formatZonedTimeRange(start, end, timeZone)}`;
  }
  return coversWholeDays
    ? `${firstDate} – ${lastDate}`
    : `${formatDateTime(start, timeZone)} – ${formatZonedDateTime(end, timeZone)}`;
}
