import type { BrowShapeId } from '@featherline/contract/browTryOns';
import type { Shift } from '@featherline/contract/staffMembers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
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
import type { CountryCode } from 'libphonenumber-js';
import { users } from './accounts';

export const studios = pgTable(
  'studios',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    timeZone: text().notNull(),
    country: text().$type<CountryCode>().notNull(),
    address: text().notNull().default(''),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
    phone: text(),
    cancellationPolicy: text().notNull(),
    latePolicy: text().notNull(),
    updatedAt: timestamp({ withTimezone: true }),
  },
  table => [check('studios_single_row', sql`${table.id} = 1`)],
);

export const serviceCategoryEnum = pgEnum('service_category', ['brow', 'lash']);

export const services = pgTable('services', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  category: serviceCategoryEnum().notNull(),
  durationMin: integer().notNull(),
  priceCents: integer().notNull(),
  active: boolean().notNull().default(true),
  browStyleTags: text().array().$type<BrowShapeId[]>().notNull().default([]),
  description: text().notNull().default(''),
  preparation: text().notNull().default(''),
  aftercare: text().notNull().default(''),
  rebookIntervalDays: integer(),
  requiresPatchTest: boolean().notNull().default(false),
  /** The menu order within a category. */
  sequenceNumber: integer().generatedAlwaysAsIdentity(),
  updatedAt: timestamp({ withTimezone: true }),
});

/** A user has the staff role exactly while they have an active row here. */
export const staffMembers = pgTable('staff_members', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .unique('staff_members_user_id_unique')
    .references(() => users.id, { onDelete: 'set null' }),
  displayName: text().notNull(),
  isAdmin: boolean().notNull().default(false),
  active: boolean().notNull().default(true),
  weeklyHours: jsonb().$type<Shift[]>().notNull().default([]),
  daysOff: date().array().notNull().default([]),
  sequenceNumber: integer().generatedAlwaysAsIdentity(),
  updatedAt: timestamp({ withTimezone: true }),
});

export const staffServices = pgTable(
  'staff_services',
  {
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.staffId, table.serviceId] })],
);

export const timeOffPeriods = pgTable(
  'time_off_periods',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a closure of the whole studio. */
    staffId: uuid().references(() => staffMembers.id),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }).notNull(),
    reason: text().notNull().default(''),
  },
  table => [
    index('time_off_periods_end_index').on(table.endAt),
    check('time_off_periods_order', sql`${table.startAt} < ${table.endAt}`),
  ],
);
