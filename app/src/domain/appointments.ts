import type { Appointment } from '@featherline/contract/appointments';
import type { WaitlistEntry } from '@featherline/contract/waitlist';

export function isFamilyAppointment(appointment: Appointment): boolean {
  return appointment.personId !== appointment.ownerId;
}

/** The name is null after account deletion, and empty before the client has set up a profile. */
export function getPersonName({
  personName,
}: Pick<Appointment, 'personName'>): string {
  return personName === null ? 'Former client' : personName || 'New client';
}

interface BookingChoices {
  serviceId: string;
  personId?: string;
  staffId?: string;
}

/** Returns the service, person and staff member with which to start a similar booking. */
export function getBookingChoices({
  serviceId,
  personId,
  staffId,
}: Appointment | WaitlistEntry): BookingChoices {
  return {
    serviceId,
    personId: personId ?? undefined,
    staffId: staffId ?? undefined,
  };
}
