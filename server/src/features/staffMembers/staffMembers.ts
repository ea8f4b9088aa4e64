import type {
  CreateStaffMemberRequest,
  StaffMember,
  StaffProfile,
  UpdateStaffMemberRequest,
} from '@featherline/contract/staffMembers';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { services, staffMembers, staffServices } from '../../db/schema/studio';
import { ApiError, requireRecord } from '../../http/ApiError';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { upsertStaffAccount } from './staffAccounts';

const selectStaffMembers = defineQuery(db =>
  db
    .select({
      ...getTableColumns(staffMembers),
      email: users.email,
      serviceIds: sql<
        string[]
      >`array${db.select({ id: staffServices.serviceId }).from(staffServices).where(eq(staffServices.staffId, staffMembers.id))}`,
    })
    .from(staffMembers)
    .leftJoin(users, eq(users.id, staffMembers.userId))
    .orderBy(staffMembers.sequenceNumber)
    .prepare('select_staff_members'),
);

export function listStaffMembers(db: Executor): Promise<StaffMember[]> {
  return selectStaffMembers(db).execute();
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
  const staffMember = (await listStaffMembers(db)).find(
    ({ id }) => id === staffId,
  );
  return requireRecord(staffMember, 'artist');
}

async function replaceServices(
  transaction: Transaction,
  staffId: string,
  serviceIds: string[],
): Promise<void> {
  const uniqueIds = [...new Set(serviceIds)];
  if (
    (await transaction.$count(services, inArray(services.id, uniqueIds))) <
    uniqueIds.length
  ) {
    throw new ApiError(
      'invalid_input',
      'One of these services no longer exists',
      { field: 'serviceIds' },
    );
  }
  await transaction
    .delete(staffServices)
    .where(eq(staffServices.staffId, staffId));
  if (uniqueIds.length > 0) {
    await transaction
      .insert(staffServices)
      .values(uniqueIds.map(serviceId => ({ staffId, serviceId })));
  }
}

export function createStaffMember(
  context: ServerContext,
  { email, serviceIds = [], ...details }: CreateStaffMemberRequest,
): Promise<StaffMember> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const user = await upsertStaffAccount(transaction, email, now);
    const [staffMember] = await transaction
      .insert(staffMembers)
      .values({ ...details, userId: user.id })
      .onConflictDoNothing()
      .returning({ id: staffMembers.id });
    if (!staffMember) {
      throw new ApiError(
        'staff_member_exists',
        'Someone on the team already has this e-mail address',
        { field: 'email' },
      );
    }
    await replaceServices(transaction, staffMember.id, serviceIds);
    return getStaffMember(transaction, staffMember.id);
  });
}

export function updateStaffMember(
  context: ServerContext,
  staffId: string,
  { serviceIds, ...changes }: UpdateStaffMemberRequest,
): Promise<StaffMember> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const [staffMember] = await transaction
      .update(staffMembers)
      .set({ ...changes, updatedAt: now })
      .where(eq(staffMembers.id, staffId))
      .returning({ id: staffMembers.id });
    requireRecord(staffMember, 'artist');
    if (serviceIds) {
      await replaceServices(transaction, staffId, serviceIds);
    }
    return getStaffMember(transaction, staffId);
  });
}
