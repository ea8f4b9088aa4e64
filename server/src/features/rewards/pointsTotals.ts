import { eq, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { pointsEntries } from '../../db/schema/rewards';

export interface PointsTotals {
  points: number;
  /** The sum of all entries except redemptions, so redeeming never lowers the tier. */
  lifetimePoints: number;
}

const selectPointsTotals = defineQuery(db =>
  db
    .select({
      points: sql`coalesce(sum(${pointsEntries.delta}), 0)`.mapWith(Number),
      lifetimePoints:
        sql`coalesce(sum(${pointsEntries.delta}) filter (where ${pointsEntries.reason} <> 'redeem'), 0)`.mapWith(
          Number,
        ),
    })
    .from(pointsEntries)
    .where(eq(pointsEntries.userId, sql.placeholder('userId')))
    .prepare('select_points_totals'),
);

export async function getPointsTotals(
  db: Executor,
  userId: string,
): Promise<PointsTotals> {
  return getOnlyRow(await selectPointsTotals(db).execute({ userId }));
}
