import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** A brow shape's id is also the tag of the services that create it. */
export const browShapeIdSchema = z.enum([
  'soft_arch',
  'high_arch',
  'natural',
  'rounded',
  'straight',
  'angled',
  's_curve',
  'lifted',
]);
export type BrowShapeId = z.infer<typeof browShapeIdSchema>;

export const browToneSchema = z.enum([
  'blonde',
  'taupe',
  'auburn',
  'soft_brown',
  'dark_brown',
  'black',
]);
export type BrowTone = z.infer<typeof browToneSchema>;

export const faceShapeSchema = z.enum([
  'oval',
  'round',
  'square',
  'heart',
  'long',
]);
export type FaceShape = z.infer<typeof faceShapeSchema>;

export const browStyleSchema = z.object({
  shapeId: browShapeIdSchema,
  thickness: z.number().min(0).max(1),
  tone: browToneSchema,
});
export type BrowStyle = z.infer<typeof browStyleSchema>;

export const createBrowTryOnSchema = browStyleSchema.extend({
  faceShape: faceShapeSchema,
});
export type CreateBrowTryOnRequest = z.infer<typeof createBrowTryOnSchema>;

export const browTryOnSchema = createBrowTryOnSchema.extend({
  id: idSchema,
  /** The first active service in menu order that is tagged with `shapeId`. */
  recommendedServiceId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type BrowTryOn = z.infer<typeof browTryOnSchema>;
