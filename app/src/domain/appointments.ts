import type { Appointment } from '@featherline/contract/appointments';

export function isFamilyAppointment(appointment: Appointment): boolean {
  return appointment.personId !== appointment.ownerId;
}

/** The name is null after account deletion, and empty before the client has set up a profile. */
export function getPersonName({
  personName,
}: Pick<Appointment, 'personName'>): string {
  return personName === null ? 'Former client' : personName || 'New client';
}
