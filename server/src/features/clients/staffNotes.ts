import type { StaffNote } from '@featherline/contract/clients';
import { eq, sql } from 'drizzle-orm';
import {
  type Database,
  defineQuery,
  type Executor,
  runTransaction,
  type Transaction,
} from '../../db/connection';
import { staffNotes } from '../../db/schema/personRecords';
import { lockAccount } from '../account/lockAccount';
import { resolveFamilyMemberId } from '../family/familyMembers';

const selectStaffNotes = defineQuery(db =>
  db
    .select({ personId: staffNotes.personId, text: staffNotes.text })
    .from(staffNotes)
    .where(eq(staffNotes.ownerId, sql.placeholder('ownerId')))
    .prepare('select_staff_notes'),
);

export function listStaffNotes(
  db: Executor,
  ownerId: string,
): Promise<StaffNote[]> {
  return selectStaffNotes(db).execute({ ownerId });
}

export async function upsertStaffNote(
  transaction: Transaction,
  ownerId: string,
  { personId, text }: StaffNote,
): Promise<void> {
  const familyMemberId = await resolveFamilyMemberId(
    transaction,
    ownerId,
    personId,
  );
  await transaction
    .insert(staffNotes)
    .values({ ownerId, familyMemberId, text })
    .onConflictDoUpdate({ target: staffNotes.personId, set: { text } });
}

export function saveStaffNote(
  db: Database,
  ownerId: string,
  note: StaffNote,
): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockAccount(transaction, ownerId);
    await upsertStaffNote(transaction, ownerId, note);
  });
}
