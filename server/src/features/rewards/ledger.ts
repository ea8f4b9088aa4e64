import { formatCount } from '@featherline/contract/formatting/text';
import type { PointsChange, PointsEntry } from '@featherline/contract/rewards';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  runTransaction,
  type Transaction,
} from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import type { AppointmentRow } from '../../db/schema/appointments';
import { pointsEntries } from '../../db/schema/rewards';
import { ApiError } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';
import { computeVisitPoints } from './pointsRules';
import { getPointsTotals } from './pointsTotals';

const selectEntryByRequestId = defineQuery(db =>
  db
    .select()
    .from(pointsEntries)
    .where(
      and(
        eq(pointsEntries.userId, sql.placeholder('userId')),
        eq(pointsEntries.requestId, sql.placeholder('requestId')),
      ),
    )
    .prepare('select_entry_by_request_id'),
);

function serializeManualEntry(
  entry: typeof pointsEntries.$inferSelect,
): PointsEntry {
  return {
    ...entry,
    serviceName: null,
    createdAt: entry.createdAt.toISOString(),
  };
}

/** Appends a staff member's redemption or adjustment. */
export function changePoints(
  { db, clock }: ServerContext,
  userId: string,
  change: PointsChange,
): Promise<PointsEntry> {
  return runTransaction(db, async transaction => {
    await lockAccount(transaction, userId);
    const [earlierEntry] = await selectEntryByRequestId(transaction).execute({
      userId,
      requestId: change.requestId,
    });
    if (earlierEntry) {
      return serializeManualEntry(earlierEntry);
    }
    const { points, lifetimePoints } = await getPointsTotals(
      transaction,
      userId,
    );
    if (change.delta < 0 && points + change.delta < 0) {
      throw new ApiError(
        'insufficient_points',
        `The balance is only ${formatCount(points, 'point')}`,
        { field: 'delta' },
      );
    }
    const redeemedPoints = lifetimePoints - points;
    if (change.reason === 'redeem' && change.delta > redeemedPoints) {
      throw new ApiError(
        'insufficient_points',
        `This client has redeemed only ${formatCount(redeemedPoints, 'point')}`,
        { field: 'delta' },
      );
    }

    const entry = getOnlyRow(
      await transaction
        .insert(pointsEntries)
        .values({ ...change, userId, createdAt: clock.getTime() })
        .returning(),
    );
    return serializeManualEntry(entry);
  });
}

const selectVisitEntries = defineQuery(db =>
  db
    .select({ delta: pointsEntries.delta })
    .from(pointsEntries)
    .where(
      and(
        eq(pointsEntries.appointmentId, sql.placeholder('appointmentId')),
        inArray(pointsEntries.reason, ['visit', 'adjust']),
      ),
    )
    .prepare('select_visit_entries'),
);

/** Appends the entry that makes an appointment's points match its status. The first is a `visit`, and corrections are `adjust`. */
export async function reconcileVisitPoints(
  transaction: Transaction,
  appointment: AppointmentRow,
  now: Date,
): Promise<void> {
  const { id: appointmentId, ownerId: userId } = appointment;
  const entries = await selectVisitEntries(transaction).execute({
    appointmentId,
  });
  const expectedPoints =
    appointment.status === 'completed'
      ? computeVisitPoints(appointment.priceCents)
      : 0;
  const delta =
    expectedPoints - entries.reduce((total, entry) => total + entry.delta, 0);

  if (userId && delta !== 0) {
    await transaction.insert(pointsEntries).values({
      userId,
      appointmentId,
      delta,
      reason: entries.length === 0 ? 'visit' : 'adjust',
      createdAt: now,
    });
  }
}
