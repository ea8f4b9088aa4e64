import moment from 'moment-timezone';
import type {
  AvailabilityInput,
  DayAvailability,
  StaffSchedule,
} from '../src/features/slots/availability';
import type { Interval } from '../src/features/slots/intervals';

function overlapsAny(
  intervals: Interval[],
  start: moment.Moment,
  end: moment.Moment,
): boolean {
  return intervals.some(
    interval =>
      interval.start < end.valueOf() && start.valueOf() < interval.end,
  );
}

function isFree(
  input: AvailabilityInput,
  schedule: StaffSchedule,
  start: moment.Moment,
  shiftEnd: moment.Moment,
): boolean {
  const end = start.clone().add(input.durationMin, 'minutes');
  return (
    start.diff(input.now, 'hours', true) >= 2 &&
    end.isSameOrBefore(shiftEnd) &&
    !overlapsAny(
      schedule.busyIntervals,
      start,
      end.clone().add(10, 'minutes'),
    ) &&
    !overlapsAny(schedule.timeOff, start, end) &&
    !overlapsAny(input.personIntervals, start, end)
  );
}

/** A naive equivalent of `computeAvailability` that calls moment-timezone for each candidate slot. */
export function computeAvailabilityNaively(
  input: AvailabilityInput,
): DayAvailability[] {
  const today = moment.tz(input.now, input.timeZone).format('YYYY-MM-DD');

  return Array.from({ length: 60 }, (_, dayIndex) => {
    const day = moment.utc(today).add(dayIndex, 'days');
    const date = day.format('YYYY-MM-DD');
    const startTimes = new Set<number>();

    for (const schedule of input.staffSchedules.filter(
      ({ daysOff }) => !daysOff.includes(date),
    )) {
      for (const shift of schedule.weeklyHours.filter(
        ({ day: weekday }) => weekday === day.day(),
      )) {
        const shiftEnd = moment.tz(`${date} ${shift.end}`, input.timeZone);
        const start = moment.tz(`${date} ${shift.start}`, input.timeZone);
        start.add((15 - (start.minutes() % 15)) % 15, 'minutes');
        for (; start.isBefore(shiftEnd); start.add(15, 'minutes')) {
          if (isFree(input, schedule, start, shiftEnd)) {
            startTimes.add(start.valueOf());
          }
        }
      }
    }
    return {
      date,
      startTimes: [...startTimes].sort((first, second) => first - second),
    };
  });
}
