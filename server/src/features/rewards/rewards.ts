import type { Page } from '@featherline/contract/common';
import type { PointsEntry, Rewards } from '@featherline/contract/rewards';
import { TIERS } from '@featherline/contract/users';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { buildPage, followsCursor, PAGE_QUERY_LIMIT } from '../../db/rows';
import { appointments } from '../../db/schema/appointments';
import { pointsEntries } from '../../db/schema/rewards';
import { listPerks } from './perks';
import { computeTierStatus } from './pointsRules';
import { getPointsTotals } from './pointsTotals';

export async function getRewards(
  db: Executor,
  userId: string,
): Promise<Rewards> {
  const [totals, allPerks] = await Promise.all([
    getPointsTotals(db, userId),
    listPerks(db),
  ]);
  const tierStatus = computeTierStatus(totals.lifetimePoints);
  return {
    ...totals,
    ...tierStatus,
    perks: allPerks.map(perk => ({
      ...perk,
      unlocked: TIERS.indexOf(perk.tier) <= TIERS.indexOf(tierStatus.tier),
    })),
  };
}

const selectPointsHistory = defineQuery(db =>
  db
    .select({
      ...getTableColumns(pointsEntries),
      serviceName: appointments.serviceName,
    })
    .from(pointsEntries)
    .leftJoin(appointments, eq(appointments.id, pointsEntries.appointmentId))
    .where(
      and(
        eq(pointsEntries.userId, sql.placeholder('userId')),
        followsCursor(
          pointsEntries,
          [pointsEntries.sequenceNumber],
          'descending',
        ),
      ),
    )
    .orderBy(desc(pointsEntries.sequenceNumber))
    .limit(PAGE_QUERY_LIMIT)
    .prepare('select_points_history'),
);

export async function listPointsHistory(
  db: Executor,
  userId: string,
  cursor?: string,
): Promise<Page<PointsEntry>> {
  const rows = await selectPointsHistory(db).execute({ userId, cursor });
  return buildPage(
    rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
  );
}
