import type { Page } from '@featherline/contract/common';
import type { ReviewAverage, StaffReview } from '@featherline/contract/reviews';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { avg, count, desc, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { buildPage, followsCursor, PAGE_QUERY_LIMIT } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { reviews } from '../../db/schema/rewards';
import { staffMembers } from '../../db/schema/studio';
import { userName } from '../family/personName';
import { serializeReview } from './serializeReview';

const AVERAGE_PERIOD_MS = 365 * DAY_MS;

const newestFirst = [desc(reviews.createdAt), desc(reviews.id)];

const selectReviews = defineQuery(db => {
  const pageIds = db
    .select({ id: reviews.id })
    .from(reviews)
    .where(
      followsCursor(reviews, [reviews.createdAt, reviews.id], 'descending'),
    )
    .orderBy(...newestFirst)
    .limit(PAGE_QUERY_LIMIT);
  return db
    .select({
      review: reviews,
      serviceName: appointments.serviceName,
      staffName: staffMembers.displayName,
      clientName: sql<string | null>`${userName}`,
    })
    .from(reviews)
    .innerJoin(appointments, eq(appointments.id, reviews.appointmentId))
    .innerJoin(staffMembers, eq(staffMembers.id, reviews.staffId))
    .leftJoin(users, eq(users.id, reviews.ownerId))
    .where(sql`${reviews.id} = any(array${pageIds})`)
    .orderBy(...newestFirst)
    .prepare('select_reviews');
});

export async function listReviews(
  db: Executor,
  cursor?: string,
): Promise<Page<StaffReview>> {
  const rows = await selectReviews(db).execute({ cursor });
  return buildPage(
    rows.map(({ review, ...names }) => ({
      ...serializeReview(review),
      ...names,
    })),
  );
}

const selectReviewAverages = defineQuery(db => {
  const totals = db
    .select({
      staffId: reviews.staffId,
      reviewCount: count().as('review_count'),
      averageStars: avg(reviews.stars).mapWith(Number).as('average_stars'),
    })
    .from(reviews)
    .where(gt(reviews.createdAt, sql.placeholder('from')))
    .groupBy(reviews.staffId)
    .as('totals');
  return db
    .select({
      staffId: totals.staffId,
      staffName: staffMembers.displayName,
      reviewCount: totals.reviewCount,
      averageStars: totals.averageStars,
    })
    .from(totals)
    .innerJoin(staffMembers, eq(staffMembers.id, totals.staffId))
    .orderBy(staffMembers.sequenceNumber)
    .prepare('select_review_averages');
});

/** Averages each staff member's reviews of the last 12 months. */
export function listReviewAverages({
  db,
  clock,
}: ServerContext): Promise<ReviewAverage[]> {
  return selectReviewAverages(db).execute({
    from: addMilliseconds(clock.getTime(), -AVERAGE_PERIOD_MS),
  });
}
