import { addDays, getWeekday } from '@featherline/contract/time/localTime';
import moment from 'moment-timezone';
import { fixedHolidays, todayPhrases } from '../data/dateNames';
import type { Term } from '../language/terms';

const DAYS_PER_WEEK = 7;
const DAYS_PER_LEAP_YEAR = 366;
const SATURDAY = 6;
const SUNDAY = 0;
const MONDAY = 1;

const weekdayNames = moment.weekdays().map(name => name.toLowerCase());
const monthPattern = [...moment.months(), ...moment.monthsShort()].join('|');
const CALENDAR_DATE_PATTERNS = [
  `(?<month>${monthPattern}) (the )?(?<day>\\d\\d?)`,
  `(?<day>\\d\\d?) ((st|nd|rd|th) )?(of )?(?<month>${monthPattern})`,
  `(?<day>\\d\\d?) (st|nd|rd|th)`,
].map(pattern => new RegExp(`\\b${pattern}\\b`, 'i'));

/** Returns the end of a `YYYY-MM-DD` date: `-07-04` for "July 4" and `-15` for "the 15th". */
function parseDateSuffix(text: string): string | undefined {
  const { month, day } =
    CALENDAR_DATE_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean)
      ?.groups ?? {};
  if (!day) {
    return fixedHolidays.find(({ name }) => text.includes(name))?.monthAndDay;
  }
  const monthPart = month ? moment.utc(month, 'MMMM').format('-MM') : '';
  return `${monthPart}-${day.padStart(2, '0')}`;
}

function findNextDate(today: string, suffix: string): string[] {
  for (let dayCount = 0; dayCount <= DAYS_PER_LEAP_YEAR; dayCount++) {
    const date = addDays(today, dayCount);
    if (date.endsWith(suffix)) {
      return [date];
    }
  }
  return [];
}

function getNextWeekday(firstDate: string, weekday: number): string {
  return addDays(
    firstDate,
    (weekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
}

/** Lists the dates that a question mentions, in order. None is before `today`. */
export function matchDates(terms: Term[], today: string): string[] {
  // "Sun" is not among the synonyms, because in aftercare questions it is not a day.
  const text = terms
    .map(term => (term.text === 'sun' ? 'sunday' : term.text))
    .join(' ');
  const containsPhrase = (phrase: string): boolean =>
    ` ${text}`.includes(` ${phrase}`);

  const dateSuffix = parseDateSuffix(text);
  if (dateSuffix) {
    return findNextDate(today, dateSuffix);
  }

  // In "Friday in three weeks", the next Friday would be the wrong one.
  if (containsPhrase('weeks') || containsPhrase('after next')) {
    return [];
  }
  const nextMonday = getNextWeekday(addDays(today, 1), MONDAY);

  const dates = weekdayNames.flatMap((name, weekday) => {
    const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
    const firstDate = containsPhrase(`next ${name}`)
      ? addDays(today, 1)
      : today;
    return containsPhrase(name) || (isWeekend && containsPhrase('weekend'))
      ? getNextWeekday(
          containsPhrase('next week') ? nextMonday : firstDate,
          weekday,
        )
      : [];
  });
  if (containsPhrase('tomorrow')) {
    dates.push(addDays(today, containsPhrase('day after tomorrow') ? 2 : 1));
  }
  if (todayPhrases.some(containsPhrase)) {
    dates.push(today);
  }
  return [...new Set(dates)].sort();
}
