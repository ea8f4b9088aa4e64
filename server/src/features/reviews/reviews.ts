import {
  type CreateReviewRequest,
  type Review,
  REVIEW_EDIT_DAYS,
  type UpdateReviewRequest,
} from '@featherline/contract/reviews';
import { REVIEW_POINTS } from '@featherline/contract/rewards';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { pointsEntries, reviews } from '../../db/schema/rewards';
import { ApiError, requireRecord } from '../../http/ApiError';
import { getOwnAppointmentRow } from '../appointments/appointmentRows';
import { serializeReview } from './serializeReview';

export function createReview(
  { db, clock }: ServerContext,
  ownerId: string,
  request: CreateReviewRequest,
): Promise<Review> {
  return runTransaction(db, async transaction => {
    const now = clock.getTime();
    const {
      id: appointmentId,
      staffId,
      status,
    } = await getOwnAppointmentRow(transaction, ownerId, request.appointmentId);
    if (status !== 'completed') {
      throw new ApiError(
        'appointment_not_completed',
        'You can rate a visit once it’s completed',
      );
    }

    const [review] = await transaction
      .insert(reviews)
      .values({
        ...request,
        ownerId,
        staffId,
        createdAt: now,
        editableUntil: addMilliseconds(now, REVIEW_EDIT_DAYS * DAY_MS),
      })
      .onConflictDoNothing()
      .returning();
    if (!review) {
      throw new ApiError('review_exists', 'You’ve already rated this visit');
    }
    await transaction.insert(pointsEntries).values({
      userId: ownerId,
      appointmentId,
      delta: REVIEW_POINTS,
      reason: 'review',
      createdAt: now,
    });
    return serializeReview(review);
  });
}

export async function updateReview(
  { db, clock }: ServerContext,
  ownerId: string,
  reviewId: string,
  changes: UpdateReviewRequest,
): Promise<Review> {
  const [review] = await db
    .select({ editableUntil: reviews.editableUntil })
    .from(reviews)
    .where(and(eq(reviews.id, reviewId), eq(reviews.ownerId, ownerId)));
  if (clock.getTime() > requireRecord(review, 'review').editableUntil) {
    throw new ApiError(
      'review_not_editable',
      `A review can be edited for ${REVIEW_EDIT_DAYS} days`,
    );
  }
  return serializeReview(
    getOnlyRow(
      await db
        .update(reviews)
        .set(changes)
        .where(eq(reviews.id, reviewId))
        .returning(),
    ),
  );
}
