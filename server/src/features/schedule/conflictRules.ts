import type { StaffChanges } from '@featherline/contract/schedule';
import type { Shift, StaffMember } from '@featherline/contract/staffMembers';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { getShiftIntervals } from '../slots/availability';
import { type Interval, subtractIntervals } from '../slots/intervals';

export interface BookedInterval extends Interval {
  serviceId: string;
}

function measureTimeOutsideHours(
  appointment: BookedInterval,
  weeklyHours: Shift[],
  date: string,
  timeZone: string,
): number {
  const shifts = getShiftIntervals(
    { weeklyHours, daysOff: [] },
    date,
    timeZone,
  );
  return subtractIntervals([appointment], shifts).reduce(
    (total, { start, end }) => total + end - start,
    0,
  );
}

/** Whether a staff member's settings rule out an appointment. */
export function hasConflict(
  appointment: BookedInterval,
  staffMember: StaffMember,
  timeZone: string,
): boolean {
  const date = getLocalDate(appointment.start, timeZone);
  return (
    !staffMember.active ||
    !staffMember.serviceIds.includes(appointment.serviceId) ||
    staffMember.daysOff.includes(date) ||
    measureTimeOutsideHours(
      appointment,
      staffMember.weeklyHours,
      date,
      timeZone,
    ) > 0
  );
}

/** Only what `changes` take away counts, because staff may have booked outside the hours on purpose. */
export function isAffectedByChanges(
  appointment: BookedInterval,
  staffMember: StaffMember,
  changes: StaffChanges,
  timeZone: string,
): boolean {
  const { active, serviceIds, daysOff, weeklyHours } = changes;
  const date = getLocalDate(appointment.start, timeZone);

  const losesStaffMember = active === false && staffMember.active;
  const losesService =
    serviceIds &&
    !serviceIds.includes(appointment.serviceId) &&
    staffMember.serviceIds.includes(appointment.serviceId);
  const losesDay =
    daysOff?.includes(date) && !staffMember.daysOff.includes(date);
  const timeOutsideHours = weeklyHours
    ? measureTimeOutsideHours(appointment, weeklyHours, date, timeZone)
    : 0;
  const losesHours =
    timeOutsideHours > 0 &&
    timeOutsideHours >
      measureTimeOutsideHours(
        appointment,
        staffMember.weeklyHours,
        date,
        timeZone,
      );

  return losesStaffMember || losesService || losesDay || losesHours;
}
