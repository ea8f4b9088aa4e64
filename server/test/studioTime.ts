import moment from 'moment-timezone';

export const STUDIO_TIME_ZONE = 'America/New_York';

/** Converts a studio time such as `2027-01-12 10:00` to an ISO instant. */
export function parseStudioTime(localTime) {
  return moment.tz(localTime, STUDIO_TIME_ZONE).toISOString();
}

export function getStudioTimeOfDay(instant) {
  return moment.tz(instant, STUDIO_TIME_ZONE).format('HH:mm');
}
