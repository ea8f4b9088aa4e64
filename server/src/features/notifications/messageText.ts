import type { Appointment } from '@featherline/contract/appointments';
import { formatDateTime } from '@featherline/contract/formatting/studioTime';
import type { Instant } from '@featherline/contract/time/localTime';
import moment from 'moment-timezone';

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

/** Always names the zone, because the reader's phone can be in any. */
export function describeStart(start: Instant, timeZone: string): string {
  return `${formatDateTime(start, timeZone)} ${moment.tz(start, timeZone).zoneAbbr()}`;
}
