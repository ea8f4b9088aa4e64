import type {
  Appointment,
  RescheduleRequest,
} from '@featherline/contract/appointments';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { AppointmentRow } from '../../db/schema/appointments';
import { ApiError } from '../../http/ApiError';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getLatestAppointment } from './appointmentDetails';
import {
  findOwnAppointmentRow,
  getOwnAppointmentRow,
  markCancelled,
  markHoldBooked,
} from './appointmentRows';
import { loadBookingSubject } from './bookingSubject';
import { publishAppointmentChange } from './publishChange';
import {
  assertBooked,
  assertClientCanChange,
  createSlotUnavailableError,
} from './rules';
import { validateSlot } from './slotValidation';

/** Hours, time off and the person's other appointments can change while a slot is held. */
async function revalidateHold(
  transaction: Transaction,
  ownerId: string,
  hold: AppointmentRow,
  now: Date,
): Promise<void> {
  const subject = await loadBookingSubject(
    transaction,
    { ...hold, ownerId },
    now,
  );
  await validateSlot(transaction, subject, hold);
}

/** Answers a retry. It must not be a 409, on which the app would book the slot a second time. */
async function getEarlierBooking(
  transaction: Transaction,
  holdId: string,
): Promise<Appointment> {
  const appointment = await getLatestAppointment(transaction, holdId);
  assertBooked(appointment);
  return appointment;
}

export function confirmHold(
  context: ServerContext,
  ownerId: string,
  holdId: string,
  notes?: string,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const hold = await findOwnAppointmentRow(transaction, ownerId, holdId);
    if (hold?.bookedAt) {
      return getEarlierBooking(transaction, holdId);
    }
    if (!hold) {
      throw createSlotUnavailableError();
    }
    if (hold.replacedAppointmentId) {
      throw new ApiError(
        'hold_mismatch',
        'This time is held for rescheduling another visit',
      );
    }
    await revalidateHold(transaction, ownerId, hold, now);

    await markHoldBooked(transaction, holdId, notes, now);
    return publishAppointmentChange(
      transaction,
      holdId,
      { actor: 'client' },
      now,
    );
  });
}

/** Cancels an appointment and books its reschedule hold, or does neither. */
export function rescheduleAppointment(
  context: ServerContext,
  ownerId: string,
  appointmentId: string,
  { holdId, notes }: RescheduleRequest,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const appointment = await getOwnAppointmentRow(
      transaction,
      ownerId,
      appointmentId,
    );
    const hold = await findOwnAppointmentRow(transaction, ownerId, holdId);
    if (hold && hold.replacedAppointmentId !== appointmentId) {
      throw new ApiError(
        'hold_mismatch',
        'This time isn’t held for this visit',
      );
    }
    if (hold?.bookedAt) {
      return getEarlierBooking(transaction, holdId);
    }
    assertClientCanChange(appointment, now);
    if (!hold) {
      throw createSlotUnavailableError();
    }
    await revalidateHold(transaction, ownerId, hold, now);

    await markCancelled(transaction, appointment, {
      cancelledBy: 'client',
      cancelledAt: now,
      rescheduled: true,
    });
    await markHoldBooked(transaction, holdId, notes, now);
    return publishAppointmentChange(
      transaction,
      holdId,
      { actor: 'client', replaced: appointment },
      now,
    );
  });
}
