import {
  ACTORS,
  APPOINTMENT_STATUSES,
} from '@featherline/contract/appointments';
import type {
  BrowShapeId,
  BrowTone,
  FaceShape,
} from '@featherline/contract/browTryOns';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { familyMembers, users } from './accounts';
import { services, staffMembers } from './studio';

export const browTryOns = pgTable(
  'brow_try_ons',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    shapeId: text().$type<BrowShapeId>().notNull(),
    thickness: doublePrecision().notNull(),
    tone: text().$type<BrowTone>().notNull(),
    faceShape: text().$type<FaceShape>().notNull(),
    recommendedServiceId: uuid().references(() => services.id, {
      onDelete: 'set null',
    }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('brow_try_ons_user_index').on(table.userId)],
);

export const appointmentStatusEnum = pgEnum(
  'appointment_status',
  APPOINTMENT_STATUSES,
);
export const actorEnum = pgEnum('actor', ACTORS);

/** Drizzle cannot declare the exclusion constraint `appointments_no_overlap`; a custom migration adds it. */
export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey(),
    originalAppointmentId: uuid().notNull(),
    replacedAppointmentId: uuid(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null when the appointment is for the account holder. */
    familyMemberId: uuid().references(() => familyMembers.id, {
      onDelete: 'set null',
    }),
    personId: uuid().generatedAlwaysAs(
      sql`coalesce(family_member_id, owner_id)`,
    ),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    serviceName: text().notNull(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }).notNull(),
    /** `endAt` plus the buffer. */
    blockedUntil: timestamp({ withTimezone: true }).notNull(),
    status: appointmentStatusEnum().notNull(),
    holdExpiresAt: timestamp({ withTimezone: true }),
    notes: text().notNull().default(''),
    browTryOnId: uuid().references(() => browTryOns.id, {
      onDelete: 'set null',
    }),
    bookedAt: timestamp({ withTimezone: true }),
    cancelledAt: timestamp({ withTimezone: true }),
    cancelledBy: actorEnum(),
    lateCancellation: boolean().notNull().default(false),
    rescheduled: boolean().notNull().default(false),
    reminderSent24h: boolean('reminder_sent_24h').notNull().default(false),
    reminderSent2h: boolean('reminder_sent_2h').notNull().default(false),

    reviewInviteDismissed: boolean().notNull().default(false),
    rebookingDismissed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    uniqueIndex('appointments_chain_status_unique')
      .on(table.originalAppointmentId, table.status)
      .where(sql`status in ('held', 'booked')`),
    uniqueIndex('appointments_owner_hold_unique')
      .on(table.ownerId)
      .where(sql`status = 'held'`),
    index('appointments_owner_index').on(
      table.ownerId,
      table.startAt,
      table.id,
    ),
    index('appointments_staff_start_index').on(table.staffId, table.startAt),
    index('appointments_start_index').on(table.startAt),
    index('appointments_booked_end_index')
      .on(table.endAt)
      .where(sql`status = 'booked'`),

    index('appointments_chain_index').on(table.originalAppointmentId),
    index('appointments_service_index').on(table.serviceId),
    index('appointments_family_member_index')
      .on(table.familyMemberId)
      .where(sql`family_member_id is not null`),
    index('appointments_brow_try_on_index')
      .on(table.browTryOnId)
      .where(sql`brow_try_on_id is not null`),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;

/** The appointments that a schedule change affected, until staff decide to keep them. */
export const scheduleConflicts = pgTable('schedule_conflicts', {
  appointmentId: uuid()
    .primaryKey()
    .references(() => appointments.id, { onDelete: 'cascade' }),
});
