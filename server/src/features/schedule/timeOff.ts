import type { TimeOff } from '@featherline/contract/schedule';
import { eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { staffMembers, timeOffPeriods } from '../../db/schema/studio';

const selectTimeOff = defineQuery(db =>
  db
    .select({
      ...getTableColumns(timeOffPeriods),
      staffName: staffMembers.displayName,
    })
    .from(timeOffPeriods)
    .leftJoin(staffMembers, eq(staffMembers.id, timeOffPeriods.staffId))
    .where(gt(timeOffPeriods.endAt, sql.placeholder('endsAfter')))
    .orderBy(timeOffPeriods.startAt)
    .prepare('select_time_off'),
);

export async function listTimeOff(
  db: Executor,
  endsAfter: Date,
): Promise<TimeOff[]> {
  const rows = await selectTimeOff(db).execute({ endsAfter });
  return rows.map(({ startAt, endAt, ...row }) => ({
    ...row,
    start: startAt.toISOString(),
    end: endAt.toISOString(),
  }));
}

/** Selects the staff member's own time off and the studio's closures. */
export function filterTimeOff(timeOff: TimeOff[], staffId: string): TimeOff[] {
  return timeOff.filter(
    period => period.staffId === null || period.staffId === staffId,
  );
}
