import { z } from 'zod';
import { createNameSchema, createTextSchema, idSchema } from './common';

export const FAQ_QUESTION_MAX_LENGTH = 200;
export const FAQ_ANSWER_MAX_LENGTH = 1000;

export const faqEntryDetailsSchema = z.object({
  question: createNameSchema('Question', FAQ_QUESTION_MAX_LENGTH),
  answer: createTextSchema('Answer', FAQ_ANSWER_MAX_LENGTH).min(
    1,
    'Answer is required',
  ),
});
export type FaqEntryDetails = z.infer<typeof faqEntryDetailsSchema>;

export const faqEntrySchema = faqEntryDetailsSchema.extend({ id: idSchema });
export type FaqEntry = z.infer<typeof faqEntrySchema>;

export const updateFaqEntrySchema = faqEntryDetailsSchema.partial();
export type UpdateFaqEntryRequest = z.infer<typeof updateFaqEntrySchema>;
