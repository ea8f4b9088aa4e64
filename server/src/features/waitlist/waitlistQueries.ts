import type { WaitlistEntry } from '@featherline/contract/waitlist';
import { and, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { familyMembers, users } from '../../db/schema/accounts';
import { services, staffMembers } from '../../db/schema/studio';
import { waitlistEntries } from '../../db/schema/waitlist';
import { personName } from '../family/personName';
import { getStudioToday } from '../studio/settings';

type WaitlistQuery = (
  db: Executor,
  placeholderValues: Record<string, unknown>,
) => Promise<WaitlistEntry[]>;

function defineWaitlistQuery(
  name: string,
  where: SQL | undefined,
): WaitlistQuery {
  const selectEntries = defineQuery(db =>
    db
      .select({
        ...getTableColumns(waitlistEntries),
        personName,
        serviceName: services.name,
        staffName: staffMembers.displayName,
      })
      .from(waitlistEntries)
      .innerJoin(users, eq(users.id, waitlistEntries.ownerId))
      .innerJoin(services, eq(services.id, waitlistEntries.serviceId))
      .leftJoin(
        familyMembers,
        eq(familyMembers.id, waitlistEntries.familyMemberId),
      )
      .leftJoin(staffMembers, eq(staffMembers.id, waitlistEntries.staffId))
      .where(where)
      .orderBy(waitlistEntries.date, waitlistEntries.sequenceNumber)
      .prepare(name),
  );
  return (db, placeholderValues) =>
    selectEntries(db).execute(placeholderValues);
}

const queryAccountEntries = defineWaitlistQuery(
  'select_account_waitlist',
  and(
    eq(waitlistEntries.ownerId, sql.placeholder('ownerId')),
    gte(waitlistEntries.date, sql.placeholder('today')),
  ),
);
const queryDayEntries = defineWaitlistQuery(
  'select_day_waitlist',
  eq(waitlistEntries.date, sql.placeholder('date')),
);
const queryEntryById = defineWaitlistQuery(
  'select_waitlist_entry',
  eq(waitlistEntries.id, sql.placeholder('entryId')),
);

export async function listAccountWaitlist(
  db: Executor,
  ownerId: string,
  now: Date,
): Promise<WaitlistEntry[]> {
  return queryAccountEntries(db, {
    ownerId,
    today: await getStudioToday(db, now),
  });
}

export function listDayWaitlist(
  db: Executor,
  date: string,
): Promise<WaitlistEntry[]> {
  return queryDayEntries(db, { date });
}

export async function getWaitlistEntry(
  db: Executor,
  entryId: string,
): Promise<WaitlistEntry> {
  return getOnlyRow(await queryEntryById(db, { entryId }));
}

const selectFirstEntryOfDay = defineQuery(db =>
  db
    .select({ id: waitlistEntries.id })
    .from(waitlistEntries)
    .where(eq(waitlistEntries.date, sql.placeholder('date')))
    .limit(1)
    .prepare('select_first_entry_of_day'),
);

export async function hasWaitlist(
  db: Executor,
  date: string,
): Promise<boolean> {
  return (await selectFirstEntryOfDay(db).execute({ date })).length > 0;
}
