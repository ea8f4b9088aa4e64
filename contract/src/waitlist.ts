import { z } from 'zod';
import { dateSchema, idSchema } from './common';
import { slotsQuerySchema } from './slots';

export const MAX_WAITLIST_ENTRIES = 5;

export const waitlistEntrySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  personId: idSchema,
  personName: z.string(),
  serviceId: idSchema,
  serviceName: z.string(),
  /** `staffId` and `staffName` are null for any staff member. */
  staffId: idSchema.nullable(),
  staffName: z.string().nullable(),
  date: dateSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const joinWaitlistSchema = slotsQuerySchema
  .omit({ replacedAppointmentId: true })
  .extend({ date: dateSchema });
export type JoinWaitlistRequest = z.infer<typeof joinWaitlistSchema>;
