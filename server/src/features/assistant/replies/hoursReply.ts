import { formatDate } from '@featherline/contract/formatting/dates';
import {
  formatShifts,
  summarizeWeeklyHours,
} from '@featherline/contract/formatting/hours';
import {
  formatDateTime,
  formatStudioDate,
} from '@featherline/contract/formatting/studioTime';
import { addDays } from '@featherline/contract/time/localTime';
import moment from 'moment-timezone';
import { getShiftIntervals } from '../../slots/availability';
import { type Interval, subtractIntervals } from '../../slots/intervals';
import { mergeShifts } from '../../studio/openingHours';
import type { AssistantContext, StudioSchedule } from '../assistant';
import { matchDates } from '../matching/dateMatcher';
import {
  BOOK_CHIP,
  buildUnsureReply,
  formatBulletList,
  joinParagraphs,
  type Question,
  type Reply,
} from './reply';

const MAX_LISTED_CLOSURES = 3;

function getTimeOfDay(instant: number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

function listOpenIntervals(
  { staffHours, closures }: StudioSchedule,
  date: string,
  timeZone: string,
): Interval[] {
  const weeklyHours = mergeShifts(
    staffHours
      .filter(({ daysOff }) => !daysOff.includes(date))
      .flatMap(hours => hours.weeklyHours),
  );
  return subtractIntervals(
    getShiftIntervals({ weeklyHours, daysOff: [] }, date, timeZone),
    closures,
  );
}

function describeDate(
  date: string,
  schedule: StudioSchedule,
  { today, studio: { timeZone } }: AssistantContext,
): string {
  const hours = formatShifts(
    listOpenIntervals(schedule, date, timeZone).map(({ start, end }) => ({
      start: getTimeOfDay(start, timeZone),
      end: getTimeOfDay(end, timeZone),
    })),
  );
  const prefixesByDate = {
    [today]: 'Today,',
    [addDays(today, 1)]: 'Tomorrow,',
  };
  return `${prefixesByDate[date] ?? 'On'} ${formatDate(date, 'long')}, we’re ${hours ? `open ${hours}` : 'closed'}.`;
}

function describeClosure({ start, end }: Interval, timeZone: string): string {
  const coversWholeDays = [start, end].every(
    instant => getTimeOfDay(instant, timeZone) === '00:00',
  );
  const bounds = coversWholeDays
    ? [start, end - 1].map(instant =>
        formatStudioDate(instant, timeZone, 'short'),
      )
    : [start, end].map(instant => formatDateTime(instant, timeZone));
  return [...new Set(bounds)].join(' to ');
}

export async function buildHoursReply(
  { terms }: Question,
  context: AssistantContext,
): Promise<Reply> {
  const { studio, today } = context;
  const schedule = await context.getSchedule();
  const shifts = schedule.staffHours.flatMap(hours => hours.weeklyHours);
  if (shifts.length === 0) {
    return buildUnsureReply(studio, 'Our hours aren’t in the app yet.');
  }

  const dates = matchDates(terms, today);
  const text =
    dates.length > 0
      ? dates.map(date => describeDate(date, schedule, context)).join('\n')
      : joinParagraphs(
          formatBulletList(
            'Our usual hours:',
            summarizeWeeklyHours(mergeShifts(shifts)),
            ({ days, hours }) => `${days}: ${hours}`,
          ),
          schedule.closures.length > 0 &&
            formatBulletList(
              'We’ll be closed:',
              schedule.closures,
              closure => describeClosure(closure, studio.timeZone),
              MAX_LISTED_CLOSURES,
            ),
        );
  return { text, chips: [BOOK_CHIP] };
}
