import { z } from 'zod';
import { idSchema, instantSchema } from './common';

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
