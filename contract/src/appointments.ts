import { z } from 'zod';
import { browTryOnSchema } from './browTryOns';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  requestInstantSchema,
} from './common';
import { reminderSchema } from './notifications';
import { patchTestStatusSchema } from './patchTests';
import { reviewSchema } from './reviews';
import { serviceCategorySchema } from './services';
import { slotsQuerySchema } from './slots';

export const NOTES_MAX_LENGTH = 300;
export const HOLD_DURATION_MINUTES = 5;

export const APPOINTMENT_STATUSES = [
  'held',
  'booked',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export type AppointmentOutcome = Extract<
  AppointmentStatus,
  'completed' | 'no_show'
>;

/** The side that made a change to an appointment. */
export const ACTORS = ['client', 'staff'] as const;
export type Actor = (typeof ACTORS)[number];

export const appointmentSchema = z.object({
  id: idSchema,
  /** The id of the first appointment in a chain of reschedules. */
  originalAppointmentId: idSchema,
  replacedAppointmentId: idSchema.nullable(),
  /** `ownerId`, `personId` and `personName` are null after account deletion. */
  ownerId: idSchema.nullable(),
  personId: idSchema.nullable(),
  personName: z.string().nullable(),
  serviceId: idSchema,
  serviceName: z.string(),
  serviceCategory: serviceCategorySchema,
  durationMin: z.int(),
  priceCents: z.int(),
  preparation: z.string(),
  aftercare: z.string(),
  staffId: idSchema,
  staffName: z.string(),
  start: instantSchema,
  end: instantSchema,
  status: z.enum(APPOINTMENT_STATUSES),
  holdExpiresAt: instantSchema.nullable(),
  notes: z.string(),
  freeCancellationUntil: instantSchema,
  cancelledAt: instantSchema.nullable(),
  cancelledBy: z.enum(ACTORS).nullable(),
  lateCancellation: z.boolean(),
  /** Whether a reschedule replaced this appointment. */
  rescheduled: z.boolean(),
  /** Empty unless the appointment is booked and the account has reminders on. */
  reminders: z.array(reminderSchema),
  patchTestStatus: patchTestStatusSchema,
  review: reviewSchema.nullable(),
  browTryOn: browTryOnSchema.nullable(),
  createdAt: instantSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

const appointmentPeriodSchema = z.enum(['upcoming', 'past']);
export type AppointmentPeriod = z.infer<typeof appointmentPeriodSchema>;

export const appointmentsQuerySchema = pageQuerySchema.extend({
  period: appointmentPeriodSchema.default('upcoming'),
});
export type AppointmentsQuery = z.infer<typeof appointmentsQuerySchema>;

export const notesSchema = createTextSchema('A note', NOTES_MAX_LENGTH);

export const holdSlotSchema = slotsQuerySchema.extend({
  start: requestInstantSchema,
  browTryOnId: idSchema.optional(),
});
export type HoldSlotRequest = z.infer<typeof holdSlotSchema>;

export const confirmHoldSchema = z.object({ notes: notesSchema.optional() });

export const rescheduleSchema = confirmHoldSchema.extend({ holdId: idSchema });
export type RescheduleRequest = z.infer<typeof rescheduleSchema>;

export const staffBookingSchema = z.object({
  ownerId: idSchema,
  personId: idSchema.optional(),
  serviceId: idSchema,
  staffId: idSchema,
  start: requestInstantSchema,
  notes: notesSchema.optional(),
});
export type StaffBookingRequest = z.infer<typeof staffBookingSchema>;

/** A move sets `start` and a reassignment sets `staffId`; an omitted field keeps its value. */
export const staffRescheduleSchema = staffBookingSchema
  .pick({ staffId: true, start: true })
  .partial();
export type StaffRescheduleRequest = z.infer<typeof staffRescheduleSchema>;
