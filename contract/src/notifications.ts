import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, PAGE_SIZE } from './common';

/** What a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('appointment'), appointmentId: idSchema }),
  z.object({ type: z.literal('staff_appointment'), appointmentId: idSchema }),
  z.object({
    type: z.literal('slots'),
    serviceId: idSchema,
    personId: idSchema,
    staffId: idSchema.optional(),
    date: dateSchema,
  }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const pushIdSchema = z
  .string()
  .regex(/^[\w:-]{1,120}$/, 'Invalid notification id');

export const pushPayloadSchema = z.object({
  /** A device shows each id once. */
  id: pushIdSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** Its id is `<appointmentId>:24h` or `<appointmentId>:2h`. */
export const reminderSchema = pushPayloadSchema.extend({
  dueAt: instantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

export const deviceSchema = z.object({ pushToken: z.string() });

export const acknowledgePushesSchema = z.object({
  ids: z
    .array(pushIdSchema)
    .max(PAGE_SIZE, `Acknowledge at most ${PAGE_SIZE} notifications at once`),
});
