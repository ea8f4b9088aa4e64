import { PATCH_TEST_RESULTS } from '@featherline/contract/patchTests';
import { sql } from 'drizzle-orm';
import {
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    index('staff_notes_family_member_index').on(table.familyMemberId),
  ],
);

export const patchTestResultEnum = pgEnum(
  'patch_test_result',
  PATCH_TEST_RESULTS,
);

export const patchTests = pgTable(
  'patch_tests',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...personColumns,
    testedAt: timestamp({ withTimezone: true }).notNull(),
    validUntil: timestamp({ withTimezone: true }).notNull(),
    result: patchTestResultEnum().notNull(),
  },
  table => [
    index('patch_tests_person_index').on(table.personId, table.testedAt),
    index('patch_tests_owner_index').on(table.ownerId),
    index('patch_tests_family_member_index').on(table.familyMemberId),
  ],
);
