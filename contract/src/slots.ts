import { z } from 'zod';
import { dateSchema, idSchema } from './common';

export const BOOKING_WINDOW_DAYS = 60;

export const slotsQuerySchema = z.object({
  serviceId: idSchema,
  /** Omitted for any staff member. */
  staffId: idSchema.optional(),
  /** Defaults to the person of the replaced appointment, then to the account holder. */
  personId: idSchema.optional(),
  /** The appointment that is being rescheduled. */
  replacedAppointmentId: idSchema.optional(),
});
export type SlotsQuery = z.infer<typeof slotsQuerySchema>;

const slotDaySchema = z.object({
  date: dateSchema,
  startTimes: z.array(z.string().meta({ format: 'date-time' })),
});
export type SlotDay = z.infer<typeof slotDaySchema>;

export const slotsSchema = z.object({
  timeZone: z.string(),
  days: z.array(slotDaySchema),
});
export type Slots = z.infer<typeof slotsSchema>;
