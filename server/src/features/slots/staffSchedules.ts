import { and, eq, gt, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { defineQuery, type Executor } from '../../db/connection';
import { convertToEpochMs, matchesOptional } from '../../db/expressions';
import { appointments } from '../../db/schema/appointments';
import {
  staffMembers,
  staffServices,
  timeOffPeriods,
} from '../../db/schema/studio';
import { isHeld, occupiesRange } from '../appointments/appointmentSql';
import type { StaffSchedule } from './availability';
import type { Interval } from './intervals';

export interface ScheduleFilter {
  serviceId: string;
  /** Omitted for every staff member who offers the service. */
  staffId?: string;
  from: Date;
  until: Date;
  /** A hold counts as busy if it expires after this time. */
  holdsActiveAt: Date;
  /** This account's hold does not count as busy. */
  ownerId?: string;
  /** This appointment does not count as busy. */
  replacedAppointmentId?: string;
}

type EpochPair = [start: number, end: number];

// One JSON array of numbers parses several times faster than a row of timestamps per interval.
function aggregateEpochPairs(start: PgColumn, end: PgColumn): SQL {
  return sql`coalesce(array_to_json(array_agg(array[${convertToEpochMs(start)}, ${convertToEpochMs(end)}]::bigint[])), '[]')`;
}

function convertToIntervals(pairs: EpochPair[]): Interval[] {
  return pairs.map(([start, end]) => ({ start, end }));
}

const selectStaffSchedules = defineQuery(db => {
  const from = sql.placeholder('from');
  const until = sql.placeholder('until');

  const timeOff = db
    .select({
      pairs: aggregateEpochPairs(timeOffPeriods.startAt, timeOffPeriods.endAt),
    })
    .from(timeOffPeriods)
    .where(
      and(
        or(
          isNull(timeOffPeriods.staffId),
          eq(timeOffPeriods.staffId, staffMembers.id),
        ),
        gt(timeOffPeriods.endAt, from),
        lt(timeOffPeriods.startAt, until),
      ),
    );

  const isCurrentHoldOfOtherAccount = and(
    gt(appointments.holdExpiresAt, sql.placeholder('holdsActiveAt')),
    sql`${appointments.ownerId} is distinct from ${sql.placeholder('ownerId')}`,
  );
  const busyIntervals = db
    .select({
      pairs: aggregateEpochPairs(
        appointments.startAt,
        appointments.blockedUntil,
      ),
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.staffId, staffMembers.id),
        occupiesRange(from, until),
        or(not(isHeld), isCurrentHoldOfOtherAccount),
        sql`${appointments.id} is distinct from ${sql.placeholder('replacedAppointmentId')}`,
      ),
    );

  return db
    .select({
      staffId: staffMembers.id,
      weeklyHours: staffMembers.weeklyHours,
      daysOff: staffMembers.daysOff,
      timeOff: sql<EpochPair[]>`${timeOff}`,
      busyIntervals: sql<EpochPair[]>`${busyIntervals}`,
    })
    .from(staffMembers)
    .innerJoin(staffServices, eq(staffServices.staffId, staffMembers.id))
    .where(
      and(
        staffMembers.active,
        eq(staffServices.serviceId, sql.placeholder('serviceId')),
        matchesOptional(staffMembers.id, 'staffId'),
      ),
    )
    .orderBy(staffMembers.sequenceNumber)
    .prepare('select_staff_schedules');
});

/** Loads the schedules of the active staff members who offer a service. */
export async function loadStaffSchedules(
  db: Executor,
  filter: ScheduleFilter,
): Promise<StaffSchedule[]> {
  const rows = await selectStaffSchedules(db).execute({
    staffId: null,
    ownerId: null,
    replacedAppointmentId: null,
    ...filter,
  });
  return rows.map(row => ({
    ...row,
    timeOff: convertToIntervals(row.timeOff),
    busyIntervals: convertToIntervals(row.busyIntervals),
  }));
}
