import type { NotificationTarget } from '@featherline/contract/notifications';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { authTokens, users } from './accounts';

/** A device lasts as long as the token that registered it. */
export const devices = pgTable('devices', {
  pushToken: text().primaryKey(),
  tokenId: uuid()
    .notNull()
    .unique('devices_token_id_unique')
    .references(() => authTokens.id, { onDelete: 'cascade' }),
});

/** An acknowledged push stays until it expires, so that a repeated send does not show it again. */
export const pushes = pgTable(
  'pushes',
  {
    pushToken: text()
      .notNull()
      .references(() => devices.pushToken, { onDelete: 'cascade' }),
    id: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    appointmentId: uuid().generatedAlwaysAs(
      sql`(target ->> 'appointmentId')::uuid`,
    ),
    acknowledged: boolean().notNull().default(false),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.pushToken, table.id] }),
    index('pushes_appointment_index').on(table.appointmentId),
  ],
);

export const messageChannelEnum = pgEnum('message_channel', ['email', 'push']);

/** Messages that are committed but not yet delivered. */
export const queuedMessages = pgTable(
  'queued_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    channel: messageChannelEnum().notNull(),
    recipientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The account that the message is about. Deleting it deletes the message. */
    clientId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    nextAttemptAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('queued_messages_recipient_index').on(
      table.recipientId,
      table.channel,
      table.sequenceNumber,
    ),
  ],
);

export type QueuedMessage = typeof queuedMessages.$inferSelect;
