import type { Appointment } from '@featherline/contract/appointments';
import { describeService } from '@featherline/contract/formatting/appointments';
import type { Studio } from '@featherline/contract/studio';
import type { DeviceCalendar } from '../../domain/deviceAdapters';
import { fetchLatestAppointment } from '../api/appointments';
import { fetchStudio } from '../api/studio';
import { hasErrorCode } from '../ApiError';
import { defineStoredValue } from '../localStore';
import { getServerTime } from '../serverClock';
import { runExclusively } from './runExclusively';

interface CalendarLink {
  eventId: string;
  /** The appointment that the event shows. A reschedule replaces it with another. */
  appointmentId: string;
  end: string;
}

/** Keyed by `originalAppointmentId`. The links survive sign-out, because the events do. */
const storedLinks = defineStoredValue<Record<string, CalendarLink | undefined>>(
  'calendarLinks',
  {},
);

async function writeLink(
  originalAppointmentId: string,
  link: CalendarLink | undefined,
): Promise<void> {
  await storedLinks.write({
    ...(await storedLinks.read()),
    [originalAppointmentId]: link,
  });
}

/** Returns false when the phone has no writable calendar. */
async function saveEvent(
  calendar: DeviceCalendar,
  appointment: Appointment,
  studio: Studio,
): Promise<boolean> {
  const { id: appointmentId, originalAppointmentId, start, end } = appointment;
  const event = {
    title: `${describeService(appointment)} at ${studio.name}`,
    description: `With ${appointment.staffName}. To change this visit, open the Featherline app.`,
    location: studio.address,
    start,
    end,
  };
  const links = await storedLinks.read();
  const eventId = await calendar.saveEvent(
    event,
    links[originalAppointmentId]?.eventId,
  );
  if (eventId) {
    await writeLink(originalAppointmentId, { eventId, appointmentId, end });
  }
  return eventId !== null;
}

export type CalendarResult = 'added' | 'denied' | 'noCalendar';

export async function addToCalendar(
  calendar: DeviceCalendar,
  appointment: Appointment,
  studio: Studio,
): Promise<CalendarResult> {
  if (!(await calendar.requestPermission())) {
    return 'denied';
  }
  return (await runExclusively(() => saveEvent(calendar, appointment, studio)))
    ? 'added'
    : 'noCalendar';
}

export async function removeCalendarEvents(
  calendar: DeviceCalendar,
  cancelledAppointments: Appointment[],
): Promise<void> {
  const links = await storedLinks.read();
  for (const { originalAppointmentId } of cancelledAppointments) {
    const link = links[originalAppointmentId];
    if (link) {
      await calendar.removeEvent(link.eventId);
      await writeLink(originalAppointmentId, undefined);
    }
  }
}

/** Returns undefined for an appointment of another account that used this phone. */
async function findLatestAppointment(
  appointmentId: string,
): Promise<Appointment | undefined> {
  try {
    return await fetchLatestAppointment(appointmentId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return undefined;
    }
    throw error;
  }
}

/** Moves the events of rescheduled appointments, and removes those of appointments known to be cancelled. */
export async function updateCalendarEvents(
  calendar: DeviceCalendar,
  upcomingAppointments: Appointment[],
): Promise<void> {
  if (!(await calendar.hasPermission())) {
    return;
  }
  for (const [originalAppointmentId, link] of Object.entries(
    await storedLinks.read(),
  )) {
    if (
      !link ||
      upcomingAppointments.some(({ id }) => id === link.appointmentId)
    ) {
      continue;
    }
    const appointment = await findLatestAppointment(link.appointmentId);
    if (appointment?.status === 'cancelled') {
      await removeCalendarEvents(calendar, [appointment]);
    } else if (appointment && appointment.id !== link.appointmentId) {
      await saveEvent(calendar, appointment, await fetchStudio());
    } else if (Date.parse(link.end) < getServerTime()) {
      await writeLink(originalAppointmentId, undefined);
    }
  }
}
