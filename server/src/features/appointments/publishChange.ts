import type { Appointment } from '@featherline/contract/appointments';
import { getLocalDate } from '@featherline/contract/time/localTime';
import type { Transaction } from '../../db/connection';
import { requestTask } from '../../jobs/requestTask';
import {
  type AppointmentChange,
  enqueueAppointmentMessages,
} from '../notifications/appointmentMessages';
import { getStudioSettings } from '../studio/settings';
import { endFulfilledWaitlistEntry } from '../waitlist/waitlist';
import { hasWaitlist } from '../waitlist/waitlistQueries';
import { getAppointment } from './appointmentDetails';

/** Applies the effects of a booking, reschedule or cancellation on messages and the waitlist, and returns the appointment. */
export async function publishAppointmentChange(
  transaction: Transaction,
  appointmentId: string,
  change: Omit<AppointmentChange, 'appointment'>,
  now: Date,
): Promise<Appointment> {
  const appointment = await getAppointment(transaction, appointmentId);
  const { timeZone } = await getStudioSettings(transaction);

  // Staff also record and tidy up visits that are over, which is no news to the client.
  if (
    new Date(appointment.end) > now ||
    (change.replaced && change.replaced.startAt > now)
  ) {
    await enqueueAppointmentMessages(
      transaction,
      { ...change, appointment },
      timeZone,
      now,
    );
  }
  if (appointment.status === 'booked') {
    await endFulfilledWaitlistEntry(transaction, appointment, timeZone);
  }
  const freedStart =
    appointment.status === 'cancelled'
      ? appointment.start
      : change.replaced?.startAt;
  if (
    freedStart &&
    (await hasWaitlist(transaction, getLocalDate(freedStart, timeZone)))
  ) {
    await requestTask(transaction, 'alert_waitlist');
  }
  return appointment;
}
