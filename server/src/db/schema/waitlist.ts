import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { personColumns } from './personRecords';
import { services, staffMembers } from './studio';

export const waitlistEntries = pgTable(
  'waitlist_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...personColumns,
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    /** Null for any staff member. */
    staffId: uuid().references(() => staffMembers.id),
    date: date().notNull(),
    /** The free starts, in epoch milliseconds, that the client could see on joining or was alerted to. */
    knownStarts: jsonb().$type<number[]>().notNull(),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
  },
  table => [
    uniqueIndex('waitlist_entries_unique').on(
      table.date,
      table.personId,
      table.serviceId,
    ),
    index('waitlist_entries_owner_index').on(table.ownerId),
  ],
);

export type WaitlistEntryRow = typeof waitlistEntries.$inferSelect;
