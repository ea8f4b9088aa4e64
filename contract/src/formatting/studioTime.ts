import moment from 'moment-timezone';
import { getLocalDate, type Instant } from '../time/localTime';
import { type DateStyle, formatDate } from './dates';

export function formatStudioTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('h:mm A');
}

export function formatStudioDate(
  instant: Instant,
  timeZone: string,
  style: DateStyle,
): string {
  return formatDate(getLocalDate(instant, timeZone), style);
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatStudioDate(instant, timeZone, 'short')} at ${formatStudioTime(instant, timeZone)}`;
}

/** For messages, whose reader's phone can be in any zone. */
export function formatDateTimeWithZone(
  instant: Instant,
  timeZone: string,
): string {
  return `${formatDateTime(instant, timeZone)} ${moment.tz(instant, timeZone).zoneAbbr()}`;
}
