import type { SlotDay } from '@featherline/contract/slots';
import type { Instant } from '@featherline/contract/time/localTime';
import moment from 'moment-timezone';

const DAY_PERIODS = ['Morning', 'Afternoon', 'Evening'] as const;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export type DayPeriod = (typeof DAY_PERIODS)[number];

function getDayPeriod(instant: Instant, timeZone: string): DayPeriod {
  const hour = moment.tz(instant, timeZone).hour();
  if (hour < AFTERNOON_START_HOUR) {
    return 'Morning';
  }
  return hour < EVENING_START_HOUR ? 'Afternoon' : 'Evening';
}

export function groupByDayPeriod(
  startTimes: string[],
  timeZone: string,
): { period: DayPeriod; startTimes: string[] }[] {
  return DAY_PERIODS.map(period => ({
    period,
    startTimes: startTimes.filter(
      start => getDayPeriod(start, timeZone) === period,
    ),
  })).filter(group => group.startTimes.length > 0);
}

/** Returns the day of `date`. Without one, it prefers the first free day from `earliestDate`, then the last free day. */
export function selectSlotDay(
  days: SlotDay[],
  date?: string,
  earliestDate = '',
): SlotDay | undefined {
  const freeDays = days.filter(day => day.startTimes.length > 0);
  return (
    days.find(day => day.date === date) ??
    freeDays.find(day => day.date >= earliestDate) ??
    freeDays.at(-1) ??
    days[0]
  );
}
