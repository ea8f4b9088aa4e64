import moment from 'moment-timezone';

import { addDays } from '../time/localTime';

// A date is `YYYY-MM-DD` and belongs to no time zone.

export const DATE_FORMAT = 'YYYY-MM-DD';

const formatsByStyle = {
  weekday: 'ddd',
  dayOfMonth: 'D',
  month: 'MMM',
  year: 'YYYY',
  monthAndYear: 'MMMM YYYY',
  monthAndDay: 'MMM D',
  short: 'ddd, MMM D',
  long: 'dddd, MMMM D',
  withYear: 'MMM D, YYYY',
  full: 'dddd, MMMM D, YYYY',
};

export type DateStyle = keyof typeof formatsByStyle;

export function formatDate(date: string, style: DateStyle): string {
  return moment.utc(Date.parse(date)).format(formatsByStyle[style]);
}

export function formatRelativeDate(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, 1) ? 'Tomorrow' : formatDate(date, 'short');
}
