import type { StaffChanges } from '@featherline/contract/schedule';
import type { StaffMember } from '@featherline/contract/staffMembers';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { getShiftIntervals } from '../slots/availability';
import type { Interval } from '../slots/intervals';

export interface BookedInterval extends Interval {
  serviceId: string;
}

type Conflict =
  'inactive' | 'service_not_offered' | 'day_off' | 'outside_hours';

/** Lists the reasons why a staff member's settings rule out an appointment. */
export function listConflicts(
  appointment: BookedInterval,
  staffMember: StaffMember,
  timeZone: string,
): Conflict[] {
  const date = getLocalDate(appointment.start, timeZone);
  const shifts = getShiftIntervals(
    { weeklyHours: staffMember.weeklyHours, daysOff: [] },
    date,
    timeZone,
  );
  const conflicts: Conflict[] = [];

  if (!staffMember.active) {
    conflicts.push('inactive');
  }
  if (!staffMember.serviceIds.includes(appointment.serviceId)) {
    conflicts.push('service_not_offered');
  }
  if (staffMember.daysOff.includes(date)) {
    conflicts.push('day_off');
  }
  if (
    !shifts.some(
      shift => shift.start <= appointment.start && appointment.end <= shift.end,
    )
  ) {
    conflicts.push('outside_hours');
  }
  return conflicts;
}

/** Only a new conflict counts, because staff may have booked outside the hours on purpose. */
export function isAffectedByChanges(
  appointment: BookedInterval,
  staffMember: StaffMember,
  changes: StaffChanges,
  timeZone: string,
): boolean {
  return listConflicts(
    appointment,
    { ...staffMember, ...changes },
    timeZone,
  ).some(
    conflict =>
      !listConflicts(appointment, staffMember, timeZone).includes(conflict),
  );
}
