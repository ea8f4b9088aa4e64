import {
  CHAT_ROLES,
  type ChatChip,
  type Intent,
} from '@featherline/contract/chat';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const chatRoleEnum = pgEnum('chat_role', CHAT_ROLES);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: chatRoleEnum().notNull(),
    text: text().notNull(),
    intent: text().$type<Intent>(),
    chips: jsonb().$type<ChatChip[]>().notNull().default([]),
    /** The services that an assistant's message is about, for follow-up questions. */
    serviceIds: uuid().array().notNull().default([]),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('chat_messages_user_index').on(table.userId, table.sequenceNumber),
    index('chat_messages_user_created_index').on(table.userId, table.createdAt),
  ],
);

export const faqEntries = pgTable('faq_entries', {
  id: uuid().primaryKey().defaultRandom(),
  question: text().notNull(),
  answer: text().notNull(),
  sequenceNumber: integer().generatedAlwaysAsIdentity(),
  updatedAt: timestamp({ withTimezone: true }),
});
