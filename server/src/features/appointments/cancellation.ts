import type { Actor, Appointment } from '@featherline/contract/appointments';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/connection';
import type { AppointmentRow } from '../../db/schema/appointments';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getAppointment } from './appointmentDetails';
import {
  deleteRescheduleHold,
  getAppointmentRow,
  getOwnAppointmentRow,
  markCancelled,
} from './appointmentRows';
import { publishAppointmentChange } from './publishChange';
import { assertBooked, assertClientCanChange } from './rules';

export async function cancelAppointment(
  transaction: Transaction,
  appointment: AppointmentRow,
  actor: Actor,
  now: Date,
): Promise<Appointment> {
  const isRetry =
    appointment.status === 'cancelled' && !appointment.rescheduled;
  if (isRetry) {
    return getAppointment(transaction, appointment.id);
  }
  if (actor === 'client') {
    assertClientCanChange(appointment, now);
  } else {
    assertBooked(appointment);
  }

  await deleteRescheduleHold(transaction, appointment);
  await markCancelled(transaction, appointment, {
    cancelledBy: actor,
    cancelledAt: now,
    rescheduled: false,
  });
  return publishAppointmentChange(transaction, appointment.id, { actor }, now);
}

export function cancelAsClient(
  context: ServerContext,
  ownerId: string,
  appointmentId: string,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const appointment = await getOwnAppointmentRow(
      transaction,
      ownerId,
      appointmentId,
    );
    return cancelAppointment(transaction, appointment, 'client', now);
  });
}

export function cancelAsStaff(
  context: ServerContext,
  appointmentId: string,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const appointment = await getAppointmentRow(transaction, appointmentId);
    return cancelAppointment(transaction, appointment, 'staff', now);
  });
}
