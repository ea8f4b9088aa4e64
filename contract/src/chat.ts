import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './common';

export const CHAT_MESSAGE_MAX_LENGTH = 500;
export const MAX_CHAT_MESSAGES_PER_DAY = 30;

export const CHAT_ROLES = ['user', 'assistant'] as const;

export const intentSchema = z.enum([
  'price',
  'duration',
  'service_info',
  'hours',
  'location',
  'aftercare',
  'preparation',
  'cancellation_policy',
  'late_policy',
  'book_appointment',
  'list_appointments',
  'reschedule_or_cancel',
  'rewards',
  'family',
  'medical',
  'contact',
  'greeting',
  'out_of_scope',
]);
export type Intent = z.infer<typeof intentSchema>;

const chatChipSchema = z.object({
  type: z.enum(['book', 'visits', 'directions', 'call']),
  label: z.string(),
  /** The service that a `book` chip preselects. */
  serviceId: idSchema.optional(),
});
export type ChatChip = z.infer<typeof chatChipSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  /** Null for the user's messages. */
  intent: intentSchema.nullable(),
  chips: z.array(chatChipSchema),
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatRequestSchema = z.object({
  text: createTextSchema('A message', CHAT_MESSAGE_MAX_LENGTH).min(
    1,
    'Type a message first',
  ),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;
