import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { familyMembers, users } from './accounts';

/** The columns of a record about one person: the account holder or one of their family members. */
export const personColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  familyMemberId: uuid().references(() => familyMembers.id, {
    onDelete: 'cascade',
  }),
  personId: uuid()
    .notNull()
    .generatedAlwaysAs(sql`coalesce(family_member_id, owner_id)`),
};

/** Notes that only staff read, one row per person. */
export const staffNotes = pgTable(
  'staff_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...personColumns,
    text: text().notNull(),
  },
  table => [
    uniqueIndex('staff_notes_person_unique').on(table.personId),
    index('staff_notes_owner_index').on(table.ownerId),
  ],
);
