import type { Review } from '@featherline/contract/reviews';
import type { reviews } from '../../db/schema/rewards';

export function serializeReview(row: typeof reviews.$inferSelect): Review {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    editableUntil: row.editableUntil.toISOString(),
  };
}
