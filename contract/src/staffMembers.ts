import { z } from 'zod';
import { createNameSchema, dateSchema, emailSchema, idSchema } from './common';

const MAX_SHIFTS_PER_WEEK = 42;
export const MAX_DAYS_OFF = 1000;

const timeOfDaySchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time as HH:mm');

export const shiftSchema = z.object({
  /** The day of the week; 0 is Sunday. */
  day: z.int().min(0).max(6),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const weeklyHoursSchema = z
  .array(
    shiftSchema.refine(shift => shift.start < shift.end, {
      path: ['end'],
      error: 'A shift must end after it starts',
    }),
  )
  .max(
    MAX_SHIFTS_PER_WEEK,
    `A week can have at most ${MAX_SHIFTS_PER_WEEK} shifts`,
  )
  .superRefine((shifts, context) => {
    shifts.forEach((shift, index) => {
      const overlapsEarlierShift = shifts
        .slice(0, index)
        .some(
          other =>
            other.day === shift.day &&
            other.start < shift.end &&
            shift.start < other.end,
        );
      if (overlapsEarlierShift) {
        context.addIssue({
          code: 'custom',
          path: [index, 'start'],
          message: 'This shift overlaps another one on the same day',
        });
      }
    });
  });

/** The part of a staff member that clients see. */
export const staffProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
});
export type StaffProfile = z.infer<typeof staffProfileSchema>;

export const staffMemberSchema = staffProfileSchema.extend({
  /** `userId` and `email` are null after a former staff member deletes their account. */
  userId: idSchema.nullable(),
  email: z.string().nullable(),
  /** Whether someone has signed in with `email`. */
  claimed: z.boolean(),
  isAdmin: z.boolean(),
  active: z.boolean(),
  serviceIds: z.array(idSchema),
  weeklyHours: z.array(shiftSchema),
  daysOff: z.array(dateSchema),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const createStaffMemberSchema = z.object({
  email: emailSchema,
  displayName: createNameSchema('Name'),
  serviceIds: z.array(idSchema).optional(),
  weeklyHours: weeklyHoursSchema.optional(),
  daysOff: z
    .array(dateSchema)
    .max(MAX_DAYS_OFF, `Enter at most ${MAX_DAYS_OFF} days off`)
    .optional(),
});
export type CreateStaffMemberRequest = z.infer<typeof createStaffMemberSchema>;

export const updateStaffMemberSchema = createStaffMemberSchema.partial();

/** The fields that only an admin changes. */
export const staffAccessSchema = staffMemberSchema
  .pick({ active: true, isAdmin: true })
  .partial();
export type StaffAccess = z.infer<typeof staffAccessSchema>;
