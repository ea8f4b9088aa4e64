import { z } from 'zod';
import { appointmentSchema } from './appointments';
import { dateSchema, idSchema } from './common';

/** The one card that Home shows about a completed appointment. */
const suggestionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('review'), appointment: appointmentSchema }),
  z.object({
    type: z.literal('rebooking'),
    appointment: appointmentSchema,
    dueDate: dateSchema,
  }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;

export const currentSuggestionSchema = z.object({
  suggestion: suggestionSchema.nullable(),
});
export type CurrentSuggestion = z.infer<typeof currentSuggestionSchema>;

export const dismissSuggestionSchema = z.object({
  type: z.enum(['review', 'rebooking']),
  appointmentId: idSchema,
});
export type DismissSuggestionRequest = z.infer<typeof dismissSuggestionSchema>;
