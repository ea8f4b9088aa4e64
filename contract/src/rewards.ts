import { z } from 'zod';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from './common';
import { tierSchema } from './users';

export const REVIEW_POINTS = 25;
export const BIRTHDAY_POINTS = 50;
export const PERK_DESCRIPTION_MAX_LENGTH = 300;
const POINTS_NOTE_MAX_LENGTH = 200;
const MAX_POINTS_CHANGE = 100_000;

export const perkDetailsSchema = z.object({
  tier: tierSchema,
  title: createNameSchema('Title'),
  description: createTextSchema('Description', PERK_DESCRIPTION_MAX_LENGTH),
});
export type PerkDetails = z.infer<typeof perkDetailsSchema>;

export const perkSchema = perkDetailsSchema.extend({ id: idSchema });
export type Perk = z.infer<typeof perkSchema>;

export const rewardsSchema = z.object({
  points: z.int(),
  lifetimePoints: z.int(),
  tier: tierSchema,
  /** `nextTier` and `pointsToNextTier` are null in the highest tier. */
  nextTier: tierSchema.nullable(),
  pointsToNextTier: z.int().nullable(),
  /** From 0 at the start of the tier to 1 at the start of the next. */
  tierProgress: z.number(),
  perks: z.array(perkSchema.extend({ unlocked: z.boolean() })),
});
export type Rewards = z.infer<typeof rewardsSchema>;

export const POINTS_REASONS = [
  'visit',
  'review',
  'birthday',
  'redeem',
  'adjust',
] as const;
export type PointsReason = (typeof POINTS_REASONS)[number];

export const pointsEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  reason: z.enum(POINTS_REASONS),
  appointmentId: idSchema.nullable(),
  serviceName: z.string().nullable(),
  /** The explanation of a manual change. The client sees it. */
  note: z.string(),
  createdAt: instantSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

export const pointsAmountSchema = z
  .int(`Enter a whole number of points from 1 to ${MAX_POINTS_CHANGE}`)
  .min(1)
  .max(MAX_POINTS_CHANGE);

export const pointsChangeSchema = z.object({
  /** Negative for a redemption. A positive `redeem` reverses one. */
  delta: z
    .int()
    .refine(
      delta => pointsAmountSchema.safeParse(Math.abs(delta)).success,
      `Change the balance by 1 to ${MAX_POINTS_CHANGE} points`,
    ),
  reason: z.enum(['redeem', 'adjust']),
  note: createNameSchema('A note', POINTS_NOTE_MAX_LENGTH),
  /** Repeating a request with the same id returns the first entry and changes nothing. */
  requestId: createNameSchema('requestId').optional(),
});
export type PointsChange = z.infer<typeof pointsChangeSchema>;
