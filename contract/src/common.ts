import { z } from 'zod';

export const NAME_MAX_LENGTH = 60;
export const PAGE_SIZE = 50;
const EMAIL_MAX_LENGTH = 254;
const PHONE_MAX_LENGTH = 40;

// PostgreSQL cannot store NUL characters or unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|20)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Enter a year between 1900 and 2099';

/** Free text that may be empty. `label` starts each error message. */
export function createTextSchema(
  label: string,
  maxLength: number,
): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      `${label} contains a character that we can’t save`,
    );
}

/** One required line of text, with runs of white space collapsed. */
export function createNameSchema(
  label: string,
  maxLength = NAME_MAX_LENGTH,
): z.ZodString {
  return createTextSchema(label, maxLength)
    .min(1, `${label} is required`)
    .overwrite(name => name.replace(/\s+/g, ' '));
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar date as `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .regex(SUPPORTED_YEAR, UNSUPPORTED_YEAR_MESSAGE);

/** An ISO 8601 instant. Responses use UTC; requests may use any offset. */
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Enter a date and time such as 2027-01-12T15:00:00Z',
});

/** Only requests limit the year, because an offset or a duration can carry a response's instant into the adjacent one. */
export const requestInstantSchema = instantSchema.regex(
  SUPPORTED_YEAR,
  UNSUPPORTED_YEAR_MESSAGE,
);

export const emailSchema = createTextSchema('E-mail address', EMAIL_MAX_LENGTH)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter a valid e-mail address');

/** A phone number as typed. The server converts it to E.164 with the studio's country. */
export const phoneSchema = createNameSchema('Phone number', PHONE_MAX_LENGTH);

export const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<List<Item>, List<Item>> {
  return z.object({ items: z.array(itemSchema) });
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: idSchema.nullable(),
  });
}
