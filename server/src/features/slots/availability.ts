import { BOOKING_WINDOW_DAYS } from '@featherline/contract/slots';
import type { Shift } from '@featherline/contract/staffMembers';
import { HOUR_MS, MINUTE_MS } from '@featherline/contract/time/durations';
import {
  addDays,
  getInstant,
  getLocalDate,
  getWeekday,
} from '@featherline/contract/time/localTime';
import { filterOverlapping, type Interval, overlapsAny } from './intervals';

// Every current UTC offset is a multiple of 15 minutes, so the epoch grid is the local grid.
export const GRID_MS = 15 * MINUTE_MS;
export const BUFFER_MS = 10 * MINUTE_MS;
const MINIMUM_NOTICE_MS = 2 * HOUR_MS;

export interface WorkingHours {
  weeklyHours: Shift[];
  daysOff: string[];
}

export interface StaffSchedule extends WorkingHours {
  staffId: string;
  /** The staff member's time off and the studio's closures. */
  timeOff: Interval[];
  /** Held, booked and completed appointments, each with its buffer. */
  busyIntervals: Interval[];
}

export interface AvailabilityInput {
  timeZone: string;
  now: number;
  durationMin: number;
  staffSchedules: StaffSchedule[];
  /** The other appointments of the person whom the slot is for. */
  personIntervals: Interval[];
}

export interface DayAvailability {
  date: string;
  startTimes: number[];
}

/** Returns a function that gives anyone's shifts on `date`. It converts each time of day to an instant once. */
function createShiftConverter(
  date: string,
  timeZone: string,
): (workingHours: WorkingHours) => Interval[] {
  const weekday = getWeekday(date);
  const instantsByTime = new Map<string, number>();

  function convertTime(timeOfDay: string): number {
    const instant =
      instantsByTime.get(timeOfDay) ?? getInstant(date, timeOfDay, timeZone);
    instantsByTime.set(timeOfDay, instant);
    return instant;
  }

  return ({ weeklyHours, daysOff }) =>
    daysOff.includes(date)
      ? []
      : weeklyHours
          .filter(shift => shift.day === weekday)
          .map(shift => ({
            start: convertTime(shift.start),
            end: convertTime(shift.end),
          }));
}

export function getShiftIntervals(
  workingHours: WorkingHours,
  date: string,
  timeZone: string,
): Interval[] {
  return createShiftConverter(date, timeZone)(workingHours);
}

/** Decides which starts are free in one staff member's shifts, for listing and for writing. */
function listFreeStarts(
  input: AvailabilityInput,
  schedule: StaffSchedule,
  shifts: Interval[],
): number[] {
  const durationMs = input.durationMin * MINUTE_MS;
  const freeStarts: number[] = [];

  for (const shift of shifts) {
    const busyIntervals = filterOverlapping(
      schedule.busyIntervals,
      shift.start,
      shift.end + BUFFER_MS,
    );
    const unavailableIntervals = filterOverlapping(
      [...schedule.timeOff, ...input.personIntervals],
      shift.start,
      shift.end,
    );
    const earliestStart = Math.max(shift.start, input.now + MINIMUM_NOTICE_MS);

    for (
      let start = Math.ceil(earliestStart / GRID_MS) * GRID_MS;
      start + durationMs <= shift.end;
      start += GRID_MS
    ) {
      const end = start + durationMs;
      if (
        !overlapsAny(busyIntervals, start, end + BUFFER_MS) &&
        !overlapsAny(unavailableIntervals, start, end)
      ) {
        freeStarts.push(start);
      }
    }
  }
  return freeStarts;
}

export function getLastBookableDate(now: number, timeZone: string): string {
  return addDays(getLocalDate(now, timeZone), BOOKING_WINDOW_DAYS - 1);
}

export function isBookableDate(
  date: string,
  now: number,
  timeZone: string,
): boolean {
  return (
    getLocalDate(now, timeZone) <= date &&
    date <= getLastBookableDate(now, timeZone)
  );
}

/** Lists the starts on `date` at which at least one staff member is free. */
export function listDayStarts(
  input: AvailabilityInput,
  date: string,
): number[] {
  const freeStarts: number[] = [];
  const getShifts = createShiftConverter(date, input.timeZone);
  for (const schedule of input.staffSchedules) {
    freeStarts.push(
      ...listFreeStarts(input, schedule, getShifts(schedule)).filter(
        start => !freeStarts.includes(start),
      ),
    );
  }
  return freeStarts.sort((first, second) => first - second);
}

/** Lists the starts of each date of the booking window. */
export function computeAvailability(
  input: AvailabilityInput,
): DayAvailability[] {
  const today = getLocalDate(input.now, input.timeZone);
  return Array.from({ length: BOOKING_WINDOW_DAYS }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return { date, startTimes: listDayStarts(input, date) };
  });
}

function sumBookedTime(
  schedule: StaffSchedule,
  date: string,
  timeZone: string,
): number {
  return schedule.busyIntervals
    .filter(interval => getLocalDate(interval.start, timeZone) === date)
    .reduce(
      (total, interval) => total + interval.end - BUFFER_MS - interval.start,
      0,
    );
}

/** Returns the staff member who is free at `start` and has the least booked time on that date. */
export function findFreeStaffId(
  input: AvailabilityInput,
  start: number,
): string | undefined {
  const { timeZone } = input;
  const date = getLocalDate(start, timeZone);
  if (!isBookableDate(date, input.now, timeZone)) {
    return undefined;
  }
  const [leastBooked] = input.staffSchedules
    .filter(schedule =>
      listFreeStarts(
        input,
        schedule,
        getShiftIntervals(schedule, date, timeZone),
      ).includes(start),
    )
    .sort(
      (first, second) =>
        sumBookedTime(first, date, timeZone) -
        sumBookedTime(second, date, timeZone),
    );
  return leastBooked?.staffId;
}
