import type { Appointment } from '@featherline/contract/appointments';
import type { FlaggedAppointments } from '@featherline/contract/schedule';
import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database, Executor } from '../../db/connection';
import { getOnlyRow, PAGE_QUERY_LIMIT } from '../../db/rows';
import { appointments } from '../../db/schema/appointments';
import {
  defineAppointmentQuery,
  getAppointment,
} from '../appointments/appointmentDetails';
import { isBooked, isUpcoming } from '../appointments/appointmentSql';
import { overlapsAny, parseInterval } from '../slots/intervals';
import { listStaffMembers } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { hasConflict } from './conflictRules';
import { filterTimeOff, listTimeOff } from './timeOff';

const OVERDUE_AFTER_MS = 12 * HOUR_MS;

const queryOverdueAppointments = defineAppointmentQuery({
  name: 'select_overdue_appointments',
  where: and(isBooked, lte(appointments.endAt, sql.placeholder('endedBefore'))),
  orderBy: [appointments.endAt],
  limit: PAGE_QUERY_LIMIT,
});

const queryFlaggedConflicts = defineAppointmentQuery({
  name: 'select_flagged_conflicts',
  where: and(appointments.scheduleConflict, isUpcoming(sql.placeholder('now'))),
  orderBy: [appointments.startAt],
});

/** Omits flagged appointments whose schedule change has since been undone. */
async function listConflictingAppointments(
  db: Database,
  now: Date,
): Promise<Appointment[]> {
  const flaggedAppointments = await queryFlaggedConflicts(db, { now });
  if (flaggedAppointments.length === 0) {
    return [];
  }
  const [{ timeZone }, team, timeOff] = await Promise.all([
    getStudioSettings(db),
    listStaffMembers(db),
    listTimeOff(db, now),
  ]);

  return flaggedAppointments.filter(({ staffId, serviceId, ...times }) => {
    const { start, end } = parseInterval(times);
    const staffMember = getOnlyRow(team.filter(({ id }) => id === staffId));
    return (
      hasConflict({ start, end, serviceId }, staffMember, timeZone) ||
      overlapsAny(
        filterTimeOff(timeOff, staffId).map(parseInterval),
        start,
        end,
      )
    );
  });
}

export async function listFlaggedAppointments({
  db,
  clock,
}: ServerContext): Promise<FlaggedAppointments> {
  const now = clock.getTime();
  const [overdue, conflicting] = await Promise.all([
    queryOverdueAppointments(db, {
      endedBefore: addMilliseconds(now, -OVERDUE_AFTER_MS),
    }),
    listConflictingAppointments(db, now),
  ]);
  return { overdue, conflicting };
}

/** Records that an appointment goes ahead despite a schedule change. */
export async function keepAppointment(
  db: Executor,
  appointmentId: string,
): Promise<Appointment> {
  await db
    .update(appointments)
    .set({ scheduleConflict: false })
    .where(eq(appointments.id, appointmentId));
  return getAppointment(db, appointmentId);
}
