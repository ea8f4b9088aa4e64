import { and, eq, inArray, isNull, not } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { familyMembers, users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { queuedMessages } from '../../db/schema/notifications';
import { patchTests, staffNotes } from '../../db/schema/personRecords';
import { pointsEntries } from '../../db/schema/rewards';
import { ApiError } from '../../http/ApiError';
import { lockAccount } from '../account/lockAccount';
import {
  assertUpcomingCount,
  loadBookingSubject,
} from '../appointments/bookingSubject';
import { assertFamilySize } from '../family/familyMembers';
import { overlapsAny } from '../slots/intervals';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { lockUnclaimedClient } from './clientRecords';
import { upsertStaffNote } from './staffNotes';

async function assertMergeable(
  transaction: Transaction,
  recordId: string,
  accountId: string,
  now: Date,
): Promise<void> {
  assertFamilySize(
    await transaction.$count(
      familyMembers,
      and(
        inArray(familyMembers.ownerId, [recordId, accountId]),
        not(familyMembers.deleted),
      ),
    ),
  );

  const record = await loadBookingSubject(
    transaction,
    { ownerId: recordId },
    now,
  );
  const account = await loadBookingSubject(
    transaction,
    { ownerId: accountId },
    now,
  );
  assertUpcomingCount(record.upcomingCount + account.upcomingCount);
  if (
    record.personIntervals.some(({ start, end }) =>
      overlapsAny(account.personIntervals, start, end),
    )
  ) {
    throw new ApiError(
      'person_unavailable',
      'Both records have a visit at the same time. The studio needs to cancel one first.',
    );
  }
}

async function mergeStaffNotes(
  transaction: Transaction,
  recordId: string,
  accountId: string,
): Promise<void> {
  const notes = await transaction
    .delete(staffNotes)
    .where(inArray(staffNotes.personId, [recordId, accountId]))
    .returning();
  await upsertStaffNote(transaction, accountId, {
    personId: accountId,
    text: notes
      .map(note => note.text)
      .join('\n\n')
      .trim(),
  });
}

/** Moves everything of an unclaimed record to an account, and deletes the record. */
export async function mergeClientRecord(
  transaction: Transaction,
  recordId: string,
  accountId: string,
  now: Date,
): Promise<void> {
  await assertMergeable(transaction, recordId, accountId, now);
  await mergeStaffNotes(transaction, recordId, accountId);
  for (const table of [appointments, familyMembers, staffNotes, patchTests]) {
    await transaction
      .update(table)
      .set({ ownerId: accountId })
      .where(eq(table.ownerId, recordId));
  }
  await transaction
    .update(pointsEntries)
    .set({ userId: accountId })
    .where(eq(pointsEntries.userId, recordId));

  await transaction
    .update(queuedMessages)
    .set({ recipientId: accountId, clientId: accountId })
    .where(eq(queuedMessages.recipientId, recordId));

  const { phone } = getOnlyRow(
    await transaction
      .delete(users)
      .where(eq(users.id, recordId))
      .returning({ phone: users.phone }),
  );
  await transaction
    .update(users)
    .set({ phone })
    .where(and(eq(users.id, accountId), isNull(users.phone)));
}

export function mergeClients(
  context: ServerContext,
  recordId: string,
  accountId: string,
): Promise<void> {
  return runScheduleTransaction(context, async (transaction, now) => {
    if (recordId === accountId) {
      throw new ApiError(
        'invalid_input',
        'Choose a different client to merge into',
        { field: 'accountId' },
      );
    }
    await lockUnclaimedClient(transaction, recordId);
    await lockAccount(transaction, accountId);
    await mergeClientRecord(transaction, recordId, accountId, now);
  });
}
