import type {
  StaffMember,
  StaffProfile,
} from '@featherline/contract/staffMembers';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { matchesOptional } from '../../db/expressions';
import { users } from '../../db/schema/accounts';
import { staffMembers, staffServices } from '../../db/schema/studio';
import { requireRecord } from '../../http/ApiError';
import type { WorkingHours } from '../slots/availability';

const selectStaffMembers = defineQuery(db =>
  db
    .select({
      ...getTableColumns(staffMembers),
      email: users.email,
      claimed: sql<boolean>`${users.claimedAt} is not null`,
      serviceIds: sql<
        string[]
      >`to_json(array${db.select({ id: staffServices.serviceId }).from(staffServices).where(eq(staffServices.staffId, staffMembers.id)).orderBy(staffServices.serviceId)})`,
    })
    .from(staffMembers)
    .leftJoin(users, eq(users.id, staffMembers.userId))
    .where(matchesOptional(staffMembers.id, 'staffId'))
    .orderBy(staffMembers.sequenceNumber)
    .prepare('select_staff_members'),
);

export function listStaffMembers(db: Executor): Promise<StaffMember[]> {
  return selectStaffMembers(db).execute({ staffId: null });
}

/** Lists the staff members whom a client can book for a service. */
export async function listStaffProfiles(
  db: Executor,
  serviceId: string,
): Promise<StaffProfile[]> {
  return (await listStaffMembers(db))
    .filter(
      ({ active, serviceIds, weeklyHours }) =>
        active && serviceIds.includes(serviceId) && weeklyHours.length > 0,
    )
    .map(({ id, displayName }) => ({ id, displayName }));
}

export async function getStaffMember(
  db: Executor,
  staffId: string,
): Promise<StaffMember> {
  const [staffMember] = await selectStaffMembers(db).execute({ staffId });
  return requireRecord(staffMember, 'artist');
}

const selectActiveStaff = defineQuery(db =>
  db
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.active, true))
    .orderBy(staffMembers.sequenceNumber)
    .prepare('select_active_staff'),
);

export function listActiveStaffHours(
  db: Executor,
): Promise<(StaffProfile & WorkingHours)[]> {
  return selectActiveStaff(db).execute();
}
