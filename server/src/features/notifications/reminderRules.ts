import type { Appointment } from '@featherline/contract/appointments';
import { describeService } from '@featherline/contract/formatting/appointments';
import { formatDateTimeWithZone } from '@featherline/contract/formatting/studioTime';
import type { Reminder } from '@featherline/contract/notifications';
import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import type { AppointmentRow } from '../../db/schema/appointments';

export const REMINDER_KINDS = [
  { leadHours: 24, sentFlag: 'reminderSent24h' },
  { leadHours: 2, sentFlag: 'reminderSent2h' },
] as const;

export function getReminderId(
  appointmentId: string,
  leadHours: number,
): string {
  return `${appointmentId}:${leadHours}h`;
}

/** Returns a booked appointment's reminders in time order, without any whose time had passed at booking. */
export function buildReminders(
  appointment: AppointmentRow & Pick<Appointment, 'personName' | 'staffName'>,
  timeZone: string,
): Reminder[] {
  const { id, status, startAt, bookedAt, staffName } = appointment;
  if (status !== 'booked' || !bookedAt) {
    return [];
  }
  const content = {
    title: `Reminder: ${describeService(appointment)}`,
    body: `${formatDateTimeWithZone(startAt, timeZone)} with ${staffName}. Tap for the latest details.`,
    target: { type: 'appointment', appointmentId: id } as const,
  };
  return REMINDER_KINDS.map(({ leadHours }) => ({
    ...content,
    id: getReminderId(id, leadHours),
    dueAt: addMilliseconds(startAt, -leadHours * HOUR_MS).toISOString(),
  })).filter(reminder => new Date(reminder.dueAt) >= bookedAt);
}
