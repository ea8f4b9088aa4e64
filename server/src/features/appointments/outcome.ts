import type {
  Appointment,
  AppointmentOutcome,
} from '@featherline/contract/appointments';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { appointments } from '../../db/schema/appointments';
import { ApiError } from '../../http/ApiError';
import { reconcileVisitPoints } from '../rewards/ledger';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getAppointment } from './appointmentDetails';
import { getAppointmentRow } from './appointmentRows';
import { assertBooked } from './rules';

/** Marks a started appointment completed or a no-show, or corrects one to the other. */
export function recordOutcome(
  context: ServerContext,
  appointmentId: string,
  status: AppointmentOutcome,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const appointment = await getAppointmentRow(transaction, appointmentId);
    if (
      appointment.status !== 'completed' &&
      appointment.status !== 'no_show'
    ) {
      assertBooked(appointment);
    }
    if (now < appointment.startAt) {
      throw new ApiError(
        'appointment_not_started',
        'This visit hasn’t started yet',
      );
    }

    await transaction
      .update(appointments)
      .set({ status })
      .where(eq(appointments.id, appointmentId));
    await reconcileVisitPoints(transaction, { ...appointment, status }, now);
    return getAppointment(transaction, appointmentId);
  });
}
