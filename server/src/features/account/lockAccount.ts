import { eq, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/connection';
import { type UserRow, users } from '../../db/schema/accounts';
import { requireRecord } from '../../http/ApiError';

const selectUserForUpdate = defineQuery(db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('select_user_for_update'),
);

/** Locks an account until the transaction ends, so that a check of its limits holds under concurrent requests. */
export async function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<UserRow> {
  const [user] = await selectUserForUpdate(transaction).execute({ userId });
  return requireRecord(user, 'client');
}
