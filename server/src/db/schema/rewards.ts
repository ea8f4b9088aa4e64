import { POINTS_REASONS } from '@featherline/contract/rewards';
import { TIERS } from '@featherline/contract/users';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { appointments } from './appointments';
import { staffMembers } from './studio';

export const pointsReasonEnum = pgEnum('points_reason', POINTS_REASONS);

/** An append-only ledger. The balance, lifetime points and tier are derived from it. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    delta: integer().notNull(),
    reason: pointsReasonEnum().notNull(),
    appointmentId: uuid().references(() => appointments.id),
    /** The calendar year of a `birthday` entry. */
    birthdayYear: integer(),
    /** The caller's idempotency key for a manual change. */
    requestId: text(),
    note: text().notNull().default(''),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('points_entries_user_index').on(table.userId, table.sequenceNumber),
    index('points_entries_appointment_index').on(table.appointmentId),
    uniqueIndex('points_entries_award_unique')
      .on(table.appointmentId, table.reason)
      .where(sql`reason in ('visit', 'review')`),
    uniqueIndex('points_entries_request_unique')
      .on(table.userId, table.requestId)
      .where(sql`request_id is not null`),
    uniqueIndex('points_entries_birthday_unique')
      .on(table.userId, table.birthdayYear)
      .where(sql`birthday_year is not null`),
  ],
);

export const tierEnum = pgEnum('tier', TIERS);

export const perks = pgTable('perks', {
  id: uuid().primaryKey().defaultRandom(),
  tier: tierEnum().notNull(),
  title: text().notNull(),
  description: text().notNull().default(''),
  sequenceNumber: integer().generatedAlwaysAsIdentity(),
});

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    appointmentId: uuid()
      .notNull()
      .unique('reviews_appointment_id_unique')
      .references(() => appointments.id),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    stars: integer().notNull(),
    comment: text().notNull().default(''),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    editableUntil: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('reviews_owner_index').on(table.ownerId),
    index('reviews_created_index').on(table.createdAt, table.id),
    check('reviews_stars_range', sql`${table.stars} between 1 and 5`),
  ],
);
