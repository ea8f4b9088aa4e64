import type {
  Appointment,
  StaffBookingRequest,
  StaffRescheduleRequest,
} from '@featherline/contract/appointments';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Transaction } from '../../db/connection';
import {
  type AppointmentRow,
  appointments,
} from '../../db/schema/appointments';
import { ApiError, requireRecord } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';
import { getActiveService } from '../services/services';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getStaffMember } from '../staffMembers/staffMembers';
import { getAppointment } from './appointmentDetails';
import {
  deleteRescheduleHold,
  getAppointmentRow,
  insertAppointment,
  markCancelled,
} from './appointmentRows';
import { appointmentInterval, isBooked, occupiesRange } from './appointmentSql';
import {
  assertSubjectCanBook,
  type BookingSubject,
  loadBookingSubject,
} from './bookingSubject';
import { deleteAccountHold } from './holds';
import { publishAppointmentChange } from './publishChange';
import {
  type AppointmentTimes,
  assertBooked,
  computeAppointmentTimes,
  createSlotUnavailableError,
} from './rules';

type StaffBooking = Pick<
  AppointmentRow,
  | 'serviceId'
  | 'serviceName'
  | 'durationMin'
  | 'priceCents'
  | 'staffId'
  | 'startAt'
> & { notes?: string };

const selectOverlappingRows = defineQuery(db =>
  db
    .select({
      staffId: appointments.staffId,
      personId: appointments.personId,
      ...appointmentInterval,
    })
    .from(appointments)
    .where(
      occupiesRange(
        sql.placeholder('startAt'),
        sql.placeholder('blockedUntil'),
      ),
    )
    .prepare('select_overlapping_rows'),
);

/** Staff can book in the past, so this checks the range itself rather than the upcoming appointments. */
async function assertNoOverlap(
  transaction: Transaction,
  subject: BookingSubject,
  staffId: string,
  times: AppointmentTimes,
): Promise<void> {
  const overlappingRows = await selectOverlappingRows(transaction).execute({
    ...times,
  });
  if (overlappingRows.some(row => row.staffId === staffId)) {
    throw createSlotUnavailableError();
  }
  assertSubjectCanBook(
    {
      ...subject,
      personIntervals: overlappingRows.filter(
        row => row.personId === subject.personId,
      ),
    },
    times,
  );
}

/** Staff may ignore the notice, the booking window and the hours, but not other appointments. */
async function insertStaffBooking(
  transaction: Transaction,
  subject: BookingSubject,
  booking: StaffBooking,
  now: Date,
): Promise<Appointment> {
  const staffMember = await getStaffMember(transaction, booking.staffId);
  if (!staffMember.active) {
    throw new ApiError(
      'staff_member_unavailable',
      `${staffMember.displayName} is no longer on the team`,
    );
  }
  const keepsStaffMember =
    staffMember.id === subject.replacedAppointment?.staffId;
  if (
    !keepsStaffMember &&
    !staffMember.serviceIds.includes(booking.serviceId)
  ) {
    throw new ApiError(
      'staff_member_unavailable',
      `${staffMember.displayName} doesn’t offer ${booking.serviceName}`,
    );
  }
  const times = computeAppointmentTimes(booking.startAt, booking.durationMin);
  await assertNoOverlap(transaction, subject, booking.staffId, times);

  const appointmentId = await insertAppointment(
    transaction,
    {
      ...booking,
      ...times,
      ownerId: subject.ownerId,
      familyMemberId: subject.familyMemberId,
      status: 'booked',
      bookedAt: now,
      createdAt: now,
    },
    subject.replacedAppointment,
  );
  return publishAppointmentChange(
    transaction,
    appointmentId,
    { actor: 'staff', replaced: subject.replacedAppointment },
    now,
  );
}

export function bookAsStaff(
  context: ServerContext,
  request: StaffBookingRequest,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    await lockAccount(transaction, request.ownerId);
    // A client who phones the studio may still hold the slot in the app.
    await deleteAccountHold(transaction, request.ownerId);
    const subject = await loadBookingSubject(transaction, request, now);
    const {
      id: serviceId,
      name: serviceName,
      durationMin,
      priceCents,
    } = await getActiveService(transaction, request.serviceId);

    return insertStaffBooking(
      transaction,
      subject,
      {
        serviceId,
        serviceName,
        durationMin,
        priceCents,
        staffId: request.staffId,
        startAt: new Date(request.start),
        notes: request.notes,
      },
      now,
    );
  });
}

/** Finds the booking that an identical earlier request created, which makes a retry idempotent. */
async function findReplacementId(
  transaction: Transaction,
  replacedId: string,
  staffId: string,
  startAt: Date,
): Promise<string | undefined> {
  const [replacement] = await transaction
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        isBooked,
        eq(appointments.replacedAppointmentId, replacedId),
        eq(appointments.staffId, staffId),
        eq(appointments.startAt, startAt),
      ),
    );
  return replacement?.id;
}

/** Moves or reassigns an appointment. The client keeps the price and duration that were booked. */
export function rescheduleAsStaff(
  context: ServerContext,
  appointmentId: string,
  request: StaffRescheduleRequest,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const appointment = await getAppointmentRow(transaction, appointmentId);
    const staffId = request.staffId ?? appointment.staffId;
    const startAt = request.start
      ? new Date(request.start)
      : appointment.startAt;

    const replacementId =
      appointment.rescheduled &&
      (await findReplacementId(transaction, appointmentId, staffId, startAt));
    if (replacementId) {
      return getAppointment(transaction, replacementId);
    }
    assertBooked(appointment);
    if (
      staffId === appointment.staffId &&
      startAt.getTime() === appointment.startAt.getTime()
    ) {
      return getAppointment(transaction, appointmentId);
    }

    const ownerId = requireRecord(appointment.ownerId ?? undefined, 'client');
    const subject = await loadBookingSubject(
      transaction,
      { ownerId, replacedAppointmentId: appointmentId },
      now,
    );
    await deleteRescheduleHold(transaction, appointment);
    await markCancelled(transaction, appointment, {
      cancelledBy: 'staff',
      cancelledAt: now,
      rescheduled: true,
    });

    const { serviceId, serviceName, durationMin, priceCents } = appointment;
    return insertStaffBooking(
      transaction,
      subject,
      { serviceId, serviceName, durationMin, priceCents, staffId, startAt },
      now,
    );
  });
}
