import { dateSchema } from '@featherline/contract/common';
import { MAX_DAYS_OFF } from '@featherline/contract/staffMembers';
import { addDays, getIsoInstant } from '@featherline/contract/time/localTime';
import { z } from 'zod';

const MAX_CONSECUTIVE_DAYS_OFF = 366;

const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema.nullable() })
  .refine(({ firstDate, lastDate }) => firstDate <= (lastDate ?? firstDate), {
    path: ['lastDate'],
    error: 'The last day can’t be before the first',
  })
  .refine(
    ({ firstDate, lastDate }) =>
      (lastDate ?? firstDate) < addDays(firstDate, MAX_CONSECUTIVE_DAYS_OFF),
    { path: ['lastDate'], error: 'Add at most a year at a time' },
  );

/** A blank `lastDate` means one day. */
export const dateRangeFormSchema = dateRangeSchema.transform(
  ({ firstDate, lastDate }) => ({ firstDate, lastDate: lastDate ?? firstDate }),
);
export type DateRange = z.output<typeof dateRangeFormSchema>;

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Over `MAX_DAYS_OFF`, removes the oldest past dates. Dates from `today` on always stay, and the server rejects too many. */
export function addDaysOff(
  daysOff: string[],
  range: DateRange,
  today: string,
): string[] {
  const dates = [...new Set([...daysOff, ...listDates(range)])].sort();
  const excessCount = dates.length - MAX_DAYS_OFF;
  return dates.filter((date, index) => index >= excessCount || date >= today);
}

export function groupConsecutiveDates(dates: string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const previousRange = ranges.at(-1);
    if (previousRange && addDays(previousRange.lastDate, 1) === date) {
      previousRange.lastDate = date;
    } else {
      ranges.push({ firstDate: date, lastDate: date });
    }
  }
  return ranges;
}

export function convertToPeriod(
  { firstDate, lastDate }: DateRange,
  timeZone: string,
): { start: string; end: string } {
  return {
    start: getIsoInstant(firstDate, '00:00', timeZone),
    end: getIsoInstant(lastDate, '24:00', timeZone),
  };
}
