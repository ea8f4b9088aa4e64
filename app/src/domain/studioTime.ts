import moment from 'moment-timezone';
import { addDays, DATE_FORMAT, type DateStyle, formatDate } from './dates';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export function getStudioDate(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function getStudioHour(instant: Instant, timeZone: string): number {
  return moment.tz(instant, timeZone).hour();
}

/** Returns the studio zone's abbreviation, or null when the phone has the same offset. */
export function getForeignZoneAbbreviation(
  instant: Instant,
  timeZone: string,
): string | null {
  const studioTime = moment.tz(instant, timeZone);
  const phoneOffset = -new Date(instant).getTimezoneOffset();
  return studioTime.utcOffset() === phoneOffset ? null : studioTime.zoneAbbr();
}

export function formatTimeWithoutZone(
  instant: Instant,
  timeZone: string,
): string {
  return moment.tz(instant, timeZone).format('h:mm A');
}

export function formatTime(instant: Instant, timeZone: string): string {
  const time = formatTimeWithoutZone(instant, timeZone);
  const abbreviation = getForeignZoneAbbreviation(instant, timeZone);
  return abbreviation ? `${time} ${abbreviation}` : time;
}

export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  return `${formatTimeWithoutZone(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

export function formatStudioDate(
  instant: Instant,
  timeZone: string,
  style: DateStyle,
): string {
  return formatDate(getStudioDate(instant, timeZone), style);
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatStudioDate(instant, timeZone, 'short')} at ${formatTime(instant, timeZone)}`;
}

export function formatRelativeDate(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, 1) ? 'Tomorrow' : formatDate(date, 'short');
}
