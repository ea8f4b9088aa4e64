import type { Appointment } from '../appointments';

type NamedAppointment = Pick<
  Appointment,
  'serviceName' | 'personName' | 'personId' | 'ownerId'
>;

/** Names the service, and the person too when it is not the account holder. */
export function describeService({
  serviceName,
  personName,
  personId,
  ownerId,
}: NamedAppointment): string {
  return personId === ownerId
    ? serviceName
    : `${serviceName} for ${personName}`;
}
