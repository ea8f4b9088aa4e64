import moment from 'moment-timezone';
import type { Shift } from '../staffMembers';

/** The days of the week in display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function formatWeekday(day: number): string {
  return moment.weekdays(day);
}

/** Formats an `HH:mm` time. */
export function formatTimeOfDay(timeOfDay: string): string {
  return moment
    .utc(timeOfDay, 'HH:mm')
    .format(timeOfDay.endsWith(':00') ? 'h A' : 'h:mm A');
}

/** Formats the shifts of one day. The result is empty when there are none. */
export function formatShifts(shifts: Pick<Shift, 'start' | 'end'>[]): string {
  return [...shifts]
    .sort((first, second) => first.start.localeCompare(second.start))
    .map(
      shift =>
        `${formatTimeOfDay(shift.start)} – ${formatTimeOfDay(shift.end)}`,
    )
    .join(', ');
}

/** Groups consecutive days with equal hours, as in `{ days: 'Mon – Fri', hours: '9 AM – 5 PM' }`. */
export function summarizeWeeklyHours(
  weeklyHours: Shift[],
  closedLabel = 'Closed',
): { days: string; hours: string }[] {
  const groups: { firstDay: number; lastDay: number; hours: string }[] = [];
  for (const day of WEEKDAYS) {
    const hours =
      formatShifts(weeklyHours.filter(shift => shift.day === day)) ||
      closedLabel;
    const previousGroup = groups.at(-1);
    if (previousGroup?.hours === hours) {
      previousGroup.lastDay = day;
    } else {
      groups.push({ firstDay: day, lastDay: day, hours });
    }
  }
  return groups.map(({ firstDay, lastDay, hours }) => ({
    days:
      firstDay === lastDay
        ? moment.weekdaysShort(firstDay)
        : `${moment.weekdaysShort(firstDay)} – ${moment.weekdaysShort(lastDay)}`,
    hours,
  }));
}
