import type { Appointment } from '@featherline/contract/appointments';
import { BOOKING_WINDOW_DAYS } from '@featherline/contract/slots';
import { getLocalDate } from '@featherline/contract/time/localTime';
import {
  type JoinWaitlistRequest,
  MAX_WAITLIST_ENTRIES,
  type WaitlistEntry,
} from '@featherline/contract/waitlist';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { waitlistEntries } from '../../db/schema/waitlist';
import { ApiError, requireRecord } from '../../http/ApiError';
import { resolveFamilyMemberId } from '../family/familyMembers';
import { assertNoPatchTestReaction } from '../patchTests/patchTests';
import { isBookableDate } from '../slots/availability';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { listStaffProfiles } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { loadEntryStarts } from './entryStarts';
import { listAccountWaitlist } from './waitlistQueries';

/** Joining again for the same person, service and date changes the entry's staff member. */
export function joinWaitlist(
  context: ServerContext,
  ownerId: string,
  request: JoinWaitlistRequest,
): Promise<WaitlistEntry> {
  const { serviceId, date, staffId = null, personId = ownerId } = request;

  return runScheduleTransaction(context, async (transaction, now) => {
    const { timeZone } = await getStudioSettings(transaction);
    if (!isBookableDate(date, now.getTime(), timeZone)) {
      throw new ApiError(
        'invalid_input',
        `Choose one of the next ${BOOKING_WINDOW_DAYS} days`,
        { field: 'date' },
      );
    }
    if (staffId) {
      requireRecord(
        (await listStaffProfiles(transaction, serviceId)).find(
          ({ id }) => id === staffId,
        ),
        'artist',
      );
    }
    const familyMemberId = await resolveFamilyMemberId(
      transaction,
      ownerId,
      personId,
    );
    await assertNoPatchTestReaction(transaction, personId, serviceId);
    const { unbookedStarts: knownStarts } = await loadEntryStarts(
      transaction,
      { ownerId, personId, serviceId, staffId, date },
      now,
    );

    const { id } = getOnlyRow(
      await transaction
        .insert(waitlistEntries)
        .values({
          ownerId,
          familyMemberId,
          serviceId,
          staffId,
          date,
          knownStarts,
        })
        .onConflictDoUpdate({
          target: [
            waitlistEntries.date,
            waitlistEntries.personId,
            waitlistEntries.serviceId,
          ],
          set: { staffId, knownStarts },
        })
        .returning({ id: waitlistEntries.id }),
    );
    const entries = await listAccountWaitlist(transaction, ownerId, now);
    if (entries.length > MAX_WAITLIST_ENTRIES) {
      throw new ApiError(
        'waitlist_limit_reached',
        `You can be on at most ${MAX_WAITLIST_ENTRIES} waitlists. Leave one in Visits first.`,
      );
    }
    return getOnlyRow(entries.filter(entry => entry.id === id));
  });
}

export async function leaveWaitlist(
  db: Executor,
  ownerId: string,
  entryId: string,
): Promise<void> {
  const [entry] = await db
    .delete(waitlistEntries)
    .where(
      and(
        eq(waitlistEntries.id, entryId),
        eq(waitlistEntries.ownerId, ownerId),
      ),
    )
    .returning({ id: waitlistEntries.id });
  requireRecord(entry, 'waitlist entry');
}

const deleteMatchingEntry = defineQuery(db =>
  db
    .delete(waitlistEntries)
    .where(
      and(
        eq(waitlistEntries.date, sql.placeholder('date')),
        eq(waitlistEntries.personId, sql.placeholder('personId')),
        eq(waitlistEntries.serviceId, sql.placeholder('serviceId')),
      ),
    )
    .prepare('delete_matching_waitlist_entry'),
);

export async function endFulfilledWaitlistEntry(
  transaction: Transaction,
  { personId, serviceId, start }: Appointment,
  timeZone: string,
): Promise<void> {
  await deleteMatchingEntry(transaction).execute({
    personId,
    serviceId,
    date: getLocalDate(start, timeZone),
  });
}
