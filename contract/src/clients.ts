import { z } from 'zod';
import {
  createNameSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  NAME_MAX_LENGTH,
  pageQuerySchema,
  phoneSchema,
} from './common';
import { RELATIONS } from './familyMembers';
import { patchTestSchema } from './patchTests';
import { tierSchema, userSchema } from './users';

export const STAFF_NOTE_MAX_LENGTH = 2000;
export const SEARCH_MAX_LENGTH = 254;

export const clientSchema = userSchema
  .pick({ id: true, firstName: true, lastName: true, email: true, phone: true })
  .extend({
    /** False for a record that staff created and nobody has signed in to. */
    claimed: z.boolean(),
  });
export type Client = z.infer<typeof clientSchema>;

/** The account holder, whose `relation` is null, or a family member. */
const clientPersonSchema = z.object({
  id: idSchema,
  name: z.string(),
  relation: z.enum(RELATIONS).nullable(),
  birthday: dateSchema.nullable(),
  staffNote: z.string(),
  /** Newest first. */
  patchTests: z.array(patchTestSchema),
});
export type ClientPerson = z.infer<typeof clientPersonSchema>;

export const clientDetailsSchema = clientSchema.extend({
  points: z.int(),
  tier: tierSchema,
  completedCount: z.int(),
  /** Cancellations and reschedules that the client made inside 24 hours. */
  lateCancellationCount: z.int(),
  noShowCount: z.int(),
  persons: z.array(clientPersonSchema),
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

export const clientsQuerySchema = pageQuerySchema.extend({
  search: createTextSchema('A search', SEARCH_MAX_LENGTH).default(''),
});
export type ClientsQuery = z.infer<typeof clientsQuerySchema>;

function createOptionalSchema(
  schema: z.ZodString,
): z.ZodType<string | undefined, string | undefined> {
  return z
    .string()
    .trim()
    .transform(text => text || undefined)
    .pipe(schema.optional())
    .optional();
}

/** A blank `email` or `phone` counts as omitted. */
export const clientRecordSchema = z
  .object({
    firstName: createNameSchema('First name'),
    lastName: createTextSchema('Last name', NAME_MAX_LENGTH).optional(),
    phone: createOptionalSchema(phoneSchema),
    email: createOptionalSchema(emailSchema),
  })
  .refine(record => record.phone || record.email, {
    path: ['phone'],
    error: 'Enter a phone number or an e-mail address',
  });
export type ClientRecord = z.infer<typeof clientRecordSchema>;

export const mergeClientSchema = z.object({ accountId: idSchema });

export const staffNoteSchema = z.object({
  personId: idSchema,
  text: createTextSchema('A note', STAFF_NOTE_MAX_LENGTH),
});
export type StaffNote = z.infer<typeof staffNoteSchema>;
