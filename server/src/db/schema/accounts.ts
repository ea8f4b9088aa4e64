import { RELATIONS } from '@featherline/contract/familyMembers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    /** `email` and `signInPhone` are the sign-in identifiers. */
    email: text().unique(),
    signInPhone: text().unique('users_sign_in_phone_unique'),
    /** Unverified contact data. */
    phone: text(),
    /** Starts with the name, so it is also the sort key of the client list. A custom migration defines `fold_text`. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`trim(fold_text(first_name || ' ' || last_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(sign_in_phone, '')))`,
      ),
    birthday: date(),
    remindersOn: boolean().notNull().default(false),
    profileComplete: boolean().notNull().default(false),
    /** The time of the first sign-in; null for a record that staff created and nobody has claimed. */
    claimedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedAt: timestamp({ withTimezone: true }),
  },
  table => [
    index('users_sort_index').on(
      sql`${table.searchText} collate "C"`,
      table.id,
    ),
    index('users_search_index').using(
      'gin',
      table.searchText.op('gin_trgm_ops'),
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;

export const relationEnum = pgEnum('relation', RELATIONS);

export const familyMembers = pgTable(
  'family_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    firstName: text().notNull(),
    lastName: text().notNull(),
    relation: relationEnum().notNull(),
    birthday: date(),
    deleted: boolean().notNull().default(false),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    updatedAt: timestamp({ withTimezone: true }),
  },
  table => [index('family_members_owner_index').on(table.ownerId)],
);

export const authTokens = pgTable(
  'auth_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('auth_tokens_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('auth_tokens_user_index').on(table.userId)],
);

export const verificationCodes = pgTable('verification_codes', {
  /** A keyed hash of the code's purpose and identifier. */
  keyHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const codeRequestCounters = pgTable('code_request_counters', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
