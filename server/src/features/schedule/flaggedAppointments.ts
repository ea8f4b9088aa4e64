import type { Appointment } from '@featherline/contract/appointments';
import { PAGE_SIZE } from '@featherline/contract/common';
import type {
  FlaggedAppointments,
  ScheduledAppointment,
} from '@featherline/contract/schedule';
import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { type Database, defineQuery, type Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { appointments, scheduleConflicts } from '../../db/schema/appointments';
import {
  getAppointment,
  listAppointmentsByIds,
} from '../appointments/appointmentDetails';
import { isBooked, isUpcoming } from '../appointments/appointmentSql';
import { overlapsAny, parseInterval } from '../slots/intervals';
import { listStaffMembers } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { hasConflict } from './conflictRules';
import { listScheduledAppointments } from './scheduledAppointments';
import { filterTimeOff, listTimeOff } from './timeOff';

const OVERDUE_AFTER_MS = 12 * HOUR_MS;

const selectOverdueIds = defineQuery(db =>
  db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(isBooked, lte(appointments.endAt, sql.placeholder('endedBefore'))),
    )
    .orderBy(appointments.endAt)
    .limit(PAGE_SIZE)
    .prepare('select_overdue_ids'),
);

const selectConflictIds = defineQuery(db =>
  db
    .select({ id: appointments.id })
    .from(scheduleConflicts)
    .innerJoin(
      appointments,
      eq(appointments.id, scheduleConflicts.appointmentId),
    )
    .where(isUpcoming(sql.placeholder('now')))
    .prepare('select_conflict_ids'),
);

async function listOverdueAppointments(
  db: Executor,
  now: Date,
): Promise<ScheduledAppointment[]> {
  const rows = await selectOverdueIds(db).execute({
    endedBefore: addMilliseconds(now, -OVERDUE_AFTER_MS),
  });
  return listScheduledAppointments(
    db,
    rows.map(row => row.id),
  );
}

/** Omits flagged appointments whose schedule change has since been undone. */
async function listConflictingAppointments(
  db: Database,
  now: Date,
): Promise<Appointment[]> {
  const rows = await selectConflictIds(db).execute({ now });
  if (rows.length === 0) {
    return [];
  }
  const [flaggedAppointments, { timeZone }, team, timeOff] = await Promise.all([
    listAppointmentsByIds(
      db,
      rows.map(row => row.id),
    ),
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
    listOverdueAppointments(db, now),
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
    .delete(scheduleConflicts)
    .where(eq(scheduleConflicts.appointmentId, appointmentId));
  return getAppointment(db, appointmentId);
}
