import { and, eq, not, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { familyMembers } from '../../db/schema/accounts';
import { requireRecord } from '../../http/ApiError';

const selectFamilyMemberId = defineQuery(db =>
  db
    .select({ id: familyMembers.id })
    .from(familyMembers)
    .where(
      and(
        eq(familyMembers.id, sql.placeholder('personId')),
        eq(familyMembers.ownerId, sql.placeholder('ownerId')),
        not(familyMembers.deleted),
      ),
    )
    .prepare('select_family_member_id'),
);

/** Returns null when `personId` is the account holder, and responds with 404 for a person of another account. */
export async function resolveFamilyMemberId(
  db: Executor,
  ownerId: string,
  personId: string,
): Promise<string | null> {
  if (personId === ownerId) {
    return null;
  }
  const [familyMember] = await selectFamilyMemberId(db).execute({
    ownerId,
    personId,
  });
  return requireRecord(familyMember, 'family member').id;
}
