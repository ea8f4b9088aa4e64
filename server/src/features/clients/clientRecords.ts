import type { Client, ClientRecord } from '@featherline/contract/clients';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  type Executor,
  runTransaction,
  type Transaction,
} from '../../db/connection';
import { hasSqlState, UNIQUE_VIOLATION } from '../../db/errors';
import { getOnlyRow } from '../../db/rows';
import { type UserRow, users } from '../../db/schema/accounts';
import { staffMembers } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';
import { parsePhoneNumber } from '../auth/identifiers';
import { getStudioSettings } from '../studio/settings';
import { clientColumns } from './clientSearch';

/** A staff account never counts, or staff could redirect an admin's first sign-in to themselves. */
export async function isUnclaimedClient(
  db: Executor,
  user: UserRow,
): Promise<boolean> {
  return (
    !user.claimedAt &&
    (await db.$count(staffMembers, eq(staffMembers.userId, user.id))) === 0
  );
}

export async function lockUnclaimedClient(
  transaction: Transaction,
  clientId: string,
): Promise<void> {
  if (
    !(await isUnclaimedClient(
      transaction,
      await lockAccount(transaction, clientId),
    ))
  ) {
    throw new ApiError(
      'account_claimed',
      'This person has their own account, which only they can change',
    );
  }
}

type RecordValues = Pick<
  UserRow,
  'firstName' | 'lastName' | 'email' | 'phone' | 'signInPhone'
>;

/** A record has one claim identifier: its e-mail address, or its phone number when it has no e-mail address. */
async function buildRecordValues(
  db: Executor,
  record: ClientRecord,
): Promise<RecordValues> {
  const { country } = await getStudioSettings(db);
  const { firstName, lastName = '', email = null } = record;
  const phone = record.phone ? parsePhoneNumber(record.phone, country) : null;
  return {
    firstName,
    lastName,
    email,
    phone,
    signInPhone: email ? null : phone,
  };
}

function createDuplicateError({ email }: RecordValues): ApiError {
  return new ApiError(
    'identifier_in_use',
    `Another client already has this ${email ? 'e-mail address' : 'phone number'}`,
    { field: email ? 'email' : 'phone' },
  );
}

export async function createClientRecord(
  { db, clock }: ServerContext,
  record: ClientRecord,
): Promise<Client> {
  const values = await buildRecordValues(db, record);
  const [client] = await db
    .insert(users)
    .values({ ...values, createdAt: clock.getTime() })
    .onConflictDoNothing()
    .returning(clientColumns);
  if (!client) {
    throw createDuplicateError(values);
  }
  return client;
}

export function updateClientRecord(
  { db, clock }: ServerContext,
  clientId: string,
  record: ClientRecord,
): Promise<Client> {
  return runTransaction(db, async transaction => {
    await lockUnclaimedClient(transaction, clientId);
    const values = await buildRecordValues(transaction, record);
    try {
      return getOnlyRow(
        await transaction
          .update(users)
          .set({ ...values, updatedAt: clock.getTime() })
          .where(eq(users.id, clientId))
          .returning(clientColumns),
      );
    } catch (error) {
      throw hasSqlState(error, UNIQUE_VIOLATION)
        ? createDuplicateError(values)
        : error;
    }
  });
}
