import { updateStudioSchema } from '@featherline/contract/studio';
import moment from 'moment-timezone';
import { z } from 'zod';
import type { Coordinates } from './deviceAdapters';

// Schemas that read numbers and times as people type them.

type TextParser<Value> = z.ZodType<Value, string>;

/** `parseText` gets trimmed, lower-case text, and returns undefined when it cannot read it. */
function createTextParser<Value>(
  parseText: (text: string) => Value | undefined,
  message: string,
): TextParser<Value> {
  return z.string().transform((text, context) => {
    const value = parseText(text.trim().toLowerCase());
    if (value === undefined) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

function parseWholeNumber(text: string): number | undefined {
  return /^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(text)
    ? Number(text.replace(/\D/g, ''))
    : undefined;
}

function parsePrice(text: string): number | undefined {
  const [, dollarText, centText = ''] =
    text.match(/^\$?\s*([\d,\s]*?)(?:[.,](\d{0,2}))?\s*\$?$/) ?? [];
  const dollars =
    dollarText === '' && centText !== ''
      ? 0
      : parseWholeNumber(dollarText ?? '');
  return dollars === undefined
    ? undefined
    : dollars * 100 + Number(centText.padEnd(2, '0'));
}

function parseDuration(text: string): number | undefined {
  const [, hours, minutes] =
    text.match(
      /^(?:(\d+(?:[.,]\d+)?)\s*(?::|h|hrs?|hours?)\s*)?(?:(\d+)\s*(?:m|mins?|minutes?)?)?$/,
    ) ?? [];
  return hours || minutes
    ? Math.round(Number(hours?.replace(',', '.') ?? 0) * 60) +
        Number(minutes ?? 0)
    : undefined;
}

// A studio can open at 8 but never at 5 in the morning, so a bare 1 to 7 needs AM or PM.
const AMBIGUOUS_HOUR = /^[1-7]$/;

function parseTimeOfDay(text: string): string | undefined {
  const [, hourText, minuteText = '00', meridiem] =
    text
      .replace('noon', '12 pm')
      .match(/^(\d{1,2})[:.h\s]?([0-5]\d)?\s*(?:([ap])\.?m?\.?)?$/) ?? [];
  if (!hourText || (!meridiem && AMBIGUOUS_HOUR.test(hourText))) {
    return undefined;
  }
  const time = meridiem
    ? moment.utc(
        `${Number(hourText)}:${minuteText} ${meridiem}m`,
        'h:mm a',
        true,
      )
    : moment.utc(`${Number(hourText)}:${minuteText}`, 'H:mm', true);
  return time.isValid() ? time.format('HH:mm') : undefined;
}

function parseCoordinates(text: string): Coordinates | undefined {
  const match = text
    .replace(/[()°]/g, '')
    .replace(/[−–]/g, '-')
    .match(/^(-?\d+\.\d+)\s*([ns])?[,;\s]+(-?\d+\.\d+)\s*([ew])?$/);
  if (!match) {
    return undefined;
  }
  const latitude = Number(match[1]) * (match[2] === 's' ? -1 : 1);
  const longitude = Number(match[3]) * (match[4] === 'w' ? -1 : 1);
  return updateStudioSchema.safeParse({ latitude, longitude }).success
    ? { latitude, longitude }
    : undefined;
}

export const typedWholeNumber = createTextParser(
  parseWholeNumber,
  'Enter a whole number',
);

/** Blank is null. */
export const typedOptionalWholeNumber = createTextParser(
  text => (text === '' ? null : parseWholeNumber(text)),
  'Enter a whole number, or leave this empty',
);

/** Reads dollars and gives cents. */
export const typedPrice = createTextParser(
  parsePrice,
  'Enter a price such as 60 or 62.50',
);

/** Gives minutes. */
export const typedDuration = createTextParser(
  parseDuration,
  'Enter a duration such as 45 or 1h 30',
);

/** Gives `HH:mm`. */
export const typedTimeOfDay = createTextParser(
  parseTimeOfDay,
  'Enter a time with AM or PM, such as 2:30 PM',
);

/** Blank is null. */
export const typedCoordinates = createTextParser(
  text => (text === '' ? null : parseCoordinates(text)),
  'Enter latitude and longitude, such as 40.6724, -73.9772',
);

/** An end at midnight belongs to the day that it ends. */
export const typedEndTimeOfDay = typedTimeOfDay.transform(time =>
  time === '00:00' ? '24:00' : time,
);
