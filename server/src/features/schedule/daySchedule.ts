import type {
  DaySchedule,
  DayScheduleQuery,
  Gap,
  ScheduledAppointment,
  TimeOff,
} from '@featherline/contract/schedule';
import type { StaffProfile } from '@featherline/contract/staffMembers';
import { MINUTE_MS } from '@featherline/contract/time/durations';
import { getInstant } from '@featherline/contract/time/localTime';
import type { Database } from '../../db/connection';
import { BUFFER_MS, getShiftIntervals } from '../slots/availability';
import {
  formatInterval,
  type Interval,
  parseInterval,
  subtractIntervals,
} from '../slots/intervals';
import { listActiveStaffHours } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { listDayWaitlist } from '../waitlist/waitlistQueries';
import { listDayAppointments } from './scheduledAppointments';
import { filterTimeOff, listTimeOff } from './timeOff';

const MIN_GAP_MS = 15 * MINUTE_MS;

function listGaps(
  staffMember: StaffProfile,
  shifts: Interval[],
  dayAppointments: ScheduledAppointment[],
  timeOff: TimeOff[],
): Gap[] {
  const busyIntervals = dayAppointments
    .filter(
      ({ staffId, status }) =>
        staffId === staffMember.id && status !== 'no_show',
    )
    .map(({ start, end }) => ({
      start: Date.parse(start),
      end: Date.parse(end) + BUFFER_MS,
    }));

  return subtractIntervals(shifts, [
    ...busyIntervals,
    ...filterTimeOff(timeOff, staffMember.id).map(parseInterval),
  ])
    .filter(({ start, end }) => end - start >= MIN_GAP_MS)
    .map(gap => ({
      staffId: staffMember.id,
      staffName: staffMember.displayName,
      ...formatInterval(gap),
    }));
}

function summarizeAppointments(
  dayAppointments: ScheduledAppointment[],
): DaySchedule['summary'] {
  return {
    bookingCount: dayAppointments.length,
    completedCents: dayAppointments
      .filter(({ status }) => status === 'completed')
      .reduce((total, { priceCents }) => total + priceCents, 0),
    noShowCount: dayAppointments.filter(({ status }) => status === 'no_show')
      .length,
  };
}

export async function getDaySchedule(
  db: Database,
  { date, staffId }: DayScheduleQuery,
): Promise<DaySchedule> {
  const { timeZone } = await getStudioSettings(db);
  const dayStart = new Date(getInstant(date, '00:00', timeZone));
  const dayEnd = new Date(getInstant(date, '24:00', timeZone));
  const [allAppointments, team, laterTimeOff, waitlist] = await Promise.all([
    listDayAppointments(db, dayStart, dayEnd),
    listActiveStaffHours(db),
    listTimeOff(db, dayStart),
    listDayWaitlist(db, date),
  ]);

  const dayAppointments = allAppointments.filter(
    appointment => !staffId || appointment.staffId === staffId,
  );
  const timeOff = laterTimeOff.filter(
    period => new Date(period.start) < dayEnd,
  );
  return {
    appointments: dayAppointments,
    summary: summarizeAppointments(dayAppointments),
    timeOff: staffId ? filterTimeOff(timeOff, staffId) : timeOff,
    waitlist: waitlist.filter(
      entry => !staffId || !entry.staffId || entry.staffId === staffId,
    ),
    gaps: team
      .filter(staffMember => !staffId || staffMember.id === staffId)
      .flatMap(staffMember =>
        listGaps(
          staffMember,
          getShiftIntervals(staffMember, date, timeZone),
          dayAppointments,
          timeOff,
        ),
      ),
  };
}
