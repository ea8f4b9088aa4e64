import { z } from 'zod';
import { appointmentSchema } from './appointments';
import { browStyleSchema } from './browTryOns';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  requestInstantSchema,
} from './common';
import { staffAccessSchema, updateStaffMemberSchema } from './staffMembers';
import { waitlistEntrySchema } from './waitlist';

export const TIME_OFF_REASON_MAX_LENGTH = 100;

export const timeOffReasonSchema = createTextSchema(
  'Reason',
  TIME_OFF_REASON_MAX_LENGTH,
);

export const timeOffSchema = z.object({
  id: idSchema,
  /** `staffId` and `staffName` are null for a closure of the whole studio. */
  staffId: idSchema.nullable(),
  staffName: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  reason: z.string(),
});
export type TimeOff = z.infer<typeof timeOffSchema>;

export const createTimeOffSchema = z
  .object({
    staffId: idSchema.optional(),
    start: requestInstantSchema,
    end: requestInstantSchema,
    reason: timeOffReasonSchema.optional(),
  })
  .refine(({ start, end }) => Date.parse(start) < Date.parse(end), {
    path: ['end'],
    error: 'The end must be after the start',
  });
export type CreateTimeOffRequest = z.infer<typeof createTimeOffSchema>;

const staffChangesSchema = updateStaffMemberSchema.extend(
  staffAccessSchema.shape,
);
export type StaffChanges = z.infer<typeof staffChangesSchema>;

/** A change that can leave booked appointments without their artist. */
export const scheduleChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('staff_member'),
    staffId: idSchema,
    changes: staffChangesSchema,
  }),
  z.object({ type: z.literal('time_off'), timeOff: createTimeOffSchema }),
]);
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

export const dayScheduleQuerySchema = z.object({
  date: dateSchema,
  staffId: idSchema.optional(),
});
export type DayScheduleQuery = z.infer<typeof dayScheduleQuerySchema>;

/** Working time with no appointment. */
const gapSchema = z.object({
  staffId: idSchema,
  staffName: z.string(),
  start: instantSchema,
  end: instantSchema,
});
export type Gap = z.infer<typeof gapSchema>;

/** The fields of an appointment that a day's list shows. */
const scheduledAppointmentSchema = appointmentSchema
  .pick({
    id: true,
    personName: true,
    serviceName: true,
    priceCents: true,
    staffId: true,
    staffName: true,
    start: true,
    end: true,
    status: true,
    notes: true,
    patchTestStatus: true,
  })
  .extend({ browTryOn: browStyleSchema.pick({ shapeId: true }).nullable() });
export type ScheduledAppointment = z.infer<typeof scheduledAppointmentSchema>;

export const dayScheduleSchema = z.object({
  appointments: z.array(scheduledAppointmentSchema),
  gaps: z.array(gapSchema),
  timeOff: z.array(timeOffSchema),
  waitlist: z.array(waitlistEntrySchema),
  summary: z.object({
    bookingCount: z.int(),
    completedCents: z.int(),
    noShowCount: z.int(),
  }),
});
export type DaySchedule = z.infer<typeof dayScheduleSchema>;

/** Booked appointments, on any day, that need a staff member's action. */
export const flaggedAppointmentsSchema = z.object({
  /** The oldest page of those that ended over 12 hours ago. */
  overdue: z.array(scheduledAppointmentSchema),
  /** Affected by a schedule change, and not yet reassigned, moved, cancelled or kept. */
  conflicting: z.array(appointmentSchema),
});
export type FlaggedAppointments = z.infer<typeof flaggedAppointmentsSchema>;
