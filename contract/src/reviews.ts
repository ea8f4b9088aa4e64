import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './common';

export const MAX_STARS = 5;
export const COMMENT_MAX_LENGTH = 1000;
export const REVIEW_EDIT_DAYS = 7;

export const reviewSchema = z.object({
  id: idSchema,
  appointmentId: idSchema,
  ownerId: idSchema.nullable(),
  stars: z.int(),
  comment: z.string(),
  createdAt: instantSchema,
  editableUntil: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const updateReviewSchema = z.object({
  stars: z.int(`Choose 1 to ${MAX_STARS} stars`).min(1).max(MAX_STARS),
  comment: createTextSchema('A comment', COMMENT_MAX_LENGTH).optional(),
});
export type UpdateReviewRequest = z.infer<typeof updateReviewSchema>;

export const createReviewSchema = updateReviewSchema.extend({
  appointmentId: idSchema,
});
export type CreateReviewRequest = z.infer<typeof createReviewSchema>;

export const staffReviewSchema = reviewSchema.extend({
  serviceName: z.string(),
  staffName: z.string(),
  /** Null after account deletion. */
  clientName: z.string().nullable(),
});
export type StaffReview = z.infer<typeof staffReviewSchema>;

export const reviewAverageSchema = z.object({
  staffId: idSchema,
  staffName: z.string(),
  reviewCount: z.int(),
  averageStars: z.number(),
});
export type ReviewAverage = z.infer<typeof reviewAverageSchema>;
