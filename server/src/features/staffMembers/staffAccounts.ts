import type { Transaction } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { type UserRow, users } from '../../db/schema/accounts';
import { staffMembers } from '../../db/schema/studio';

/** Returns the account that signs in with `email`, and creates an unclaimed one if none exists. */
export async function upsertStaffAccount(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<UserRow> {
  const rows = await transaction
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { updatedAt: now } })
    .returning();
  return getOnlyRow(rows);
}

const DEFAULT_ADMIN_NAME = 'Owner';

/** Makes the account of `email` an active admin. `displayName` applies only to a new staff member. */
export async function grantAdmin(
  transaction: Transaction,
  { email, displayName }: { email: string; displayName?: string },
  now: Date,
): Promise<void> {
  const user = await upsertStaffAccount(transaction, email, now);
  await transaction
    .insert(staffMembers)
    .values({
      userId: user.id,
      displayName: displayName || user.firstName || DEFAULT_ADMIN_NAME,
      isAdmin: true,
    })
    .onConflictDoUpdate({
      target: staffMembers.userId,
      set: { isAdmin: true, active: true, updatedAt: now },
    });
}
