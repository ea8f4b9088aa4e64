import {
  type CreateFamilyMemberRequest,
  type FamilyMember,
  MAX_FAMILY_MEMBERS,
  type UpdateFamilyMemberRequest,
} from '@featherline/contract/familyMembers';
import { formatCount } from '@featherline/contract/formatting/text';
import { and, eq, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  runTransaction,
} from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { familyMembers } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { patchTests, staffNotes } from '../../db/schema/personRecords';
import { waitlistEntries } from '../../db/schema/waitlist';
import { ApiError, requireRecord } from '../../http/ApiError';
import { assertBirthdayNotInFuture } from '../account/birthday';
import { lockAccount } from '../account/lockAccount';
import { isHeld, isUpcoming } from '../appointments/appointmentSql';
import { runScheduleTransaction } from '../slots/scheduleTransaction';

const selectFamilyMembers = defineQuery(db =>
  db
    .select()
    .from(familyMembers)
    .where(
      and(
        eq(familyMembers.ownerId, sql.placeholder('ownerId')),
        not(familyMembers.deleted),
      ),
    )
    .orderBy(familyMembers.sequenceNumber)
    .prepare('select_family_members'),
);

export function listFamilyMembers(
  db: Executor,
  ownerId: string,
): Promise<FamilyMember[]> {
  return selectFamilyMembers(db).execute({ ownerId });
}

async function getFamilyMember(
  db: Executor,
  ownerId: string,
  familyMemberId: string,
): Promise<FamilyMember> {
  const familyMember = (await listFamilyMembers(db, ownerId)).find(
    ({ id }) => id === familyMemberId,
  );
  return requireRecord(familyMember, 'family member');
}

/** Returns null when `personId` is the account holder, and responds with 404 for a person of another account. */
export async function resolveFamilyMemberId(
  db: Executor,
  ownerId: string,
  personId: string,
): Promise<string | null> {
  return personId === ownerId
    ? null
    : (await getFamilyMember(db, ownerId, personId)).id;
}

export async function addFamilyMember(
  context: ServerContext,
  ownerId: string,
  request: CreateFamilyMemberRequest,
): Promise<FamilyMember> {
  await assertBirthdayNotInFuture(context, request.birthday);
  return runTransaction(context.db, async transaction => {
    await lockAccount(transaction, ownerId);
    assertFamilySize(
      (await listFamilyMembers(transaction, ownerId)).length + 1,
    );
    return getOnlyRow(
      await transaction
        .insert(familyMembers)
        .values({ ...request, ownerId })
        .returning(),
    );
  });
}

export function assertFamilySize(memberCount: number): void {
  if (memberCount > MAX_FAMILY_MEMBERS) {
    throw new ApiError(
      'family_limit_reached',
      `An account can have at most ${MAX_FAMILY_MEMBERS} family members`,
    );
  }
}

export async function updateFamilyMember(
  context: ServerContext,
  ownerId: string,
  familyMemberId: string,
  changes: UpdateFamilyMemberRequest,
): Promise<FamilyMember> {
  await assertBirthdayNotInFuture(context, changes.birthday);
  const [familyMember] = await context.db
    .update(familyMembers)
    .set({ ...changes, updatedAt: context.clock.getTime() })
    .where(
      and(
        eq(familyMembers.id, familyMemberId),
        eq(familyMembers.ownerId, ownerId),
        not(familyMembers.deleted),
      ),
    )
    .returning();
  return requireRecord(familyMember, 'family member');
}

/** Deletes what is recorded about the member, except the name that past appointments show. */
export function removeFamilyMember(
  context: ServerContext,
  ownerId: string,
  familyMemberId: string,
): Promise<void> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const { firstName } = await getFamilyMember(
      transaction,
      ownerId,
      familyMemberId,
    );
    const isForMember = eq(appointments.familyMemberId, familyMemberId);
    const upcomingRows = await transaction
      .select({ id: appointments.id })
      .from(appointments)
      .where(and(isForMember, isUpcoming(now)))
      .orderBy(appointments.startAt);
    if (upcomingRows.length > 0) {
      throw new ApiError(
        'family_member_has_appointments',
        `${firstName} has ${formatCount(upcomingRows.length, 'upcoming visit')}. Cancel ${upcomingRows.length === 1 ? 'it' : 'them'} first.`,
        { appointmentIds: upcomingRows.map(row => row.id) },
      );
    }
    await transaction.delete(appointments).where(and(isForMember, isHeld));
    for (const table of [waitlistEntries, staffNotes, patchTests]) {
      await transaction
        .delete(table)
        .where(
          and(eq(table.ownerId, ownerId), eq(table.personId, familyMemberId)),
        );
    }
    await transaction
      .update(familyMembers)
      .set({ deleted: true, birthday: null, updatedAt: now })
      .where(eq(familyMembers.id, familyMemberId));
  });
}
