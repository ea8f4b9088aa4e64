import type { StaffChanges } from '@featherline/contract/schedule';
import type {
  CreateStaffMemberRequest,
  StaffMember,
} from '@featherline/contract/staffMembers';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { services, staffMembers, staffServices } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';
import { requestTask } from '../../jobs/requestTask';
import { assertAdmin } from '../auth/access';
import type { AuthenticatedUser } from '../auth/tokens';
import { flagAffectedAppointments } from '../schedule/affectedAppointments';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { upsertStaffAccount } from './staffAccounts';
import { getStaffMember } from './staffMembers';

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

async function assertNotOnTeam(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if (
    (await transaction.$count(staffMembers, eq(staffMembers.userId, userId))) >
    0
  ) {
    throw new ApiError(
      'staff_member_exists',
      'Someone on the team already has this e-mail address',
      { field: 'email' },
    );
  }
}

export function createStaffMember(
  context: ServerContext,
  { email, serviceIds = [], ...details }: CreateStaffMemberRequest,
): Promise<StaffMember> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const user = await upsertStaffAccount(transaction, email, now);
    await assertNotOnTeam(transaction, user.id);
    const staffMember = getOnlyRow(
      await transaction
        .insert(staffMembers)
        .values({ ...details, userId: user.id })
        .returning({ id: staffMembers.id }),
    );
    await replaceServices(transaction, staffMember.id, serviceIds);
    await requestTask(transaction, 'alert_waitlist');
    return getStaffMember(transaction, staffMember.id);
  });
}

async function assertAdminRemains(transaction: Transaction): Promise<void> {
  if (
    (await transaction.$count(
      staffMembers,
      and(staffMembers.active, staffMembers.isAdmin),
    )) === 0
  ) {
    throw new ApiError(
      'last_admin',
      'The studio needs an admin. Make someone else an admin first.',
    );
  }
}

/** Lets an admin correct an address until someone has signed in with it. */
async function changeEmail(
  transaction: Transaction,
  staffMember: StaffMember,
  email: string,
  editor: AuthenticatedUser,
  now: Date,
): Promise<void> {
  if (email === staffMember.email) {
    return;
  }
  assertAdmin(editor);
  if (staffMember.claimed) {
    throw new ApiError(
      'account_claimed',
      `${staffMember.displayName} has signed in, so only they can change their address`,
      { field: 'email' },
    );
  }
  const { id: userId } = await upsertStaffAccount(transaction, email, now);
  await assertNotOnTeam(transaction, userId);
  await transaction
    .update(staffMembers)
    .set({ userId })
    .where(eq(staffMembers.id, staffMember.id));
}

export function updateStaffMember(
  context: ServerContext,
  editor: AuthenticatedUser,
  staffId: string,
  changes: StaffChanges,
): Promise<StaffMember> {
  return runScheduleTransaction(context, async (transaction, now) => {
    await flagAffectedAppointments(
      transaction,
      { type: 'staff_member', staffId, changes },
      now,
    );

    const { serviceIds, email, ...columnChanges } = changes;
    if (email) {
      await changeEmail(
        transaction,
        await getStaffMember(transaction, staffId),
        email,
        editor,
        now,
      );
    }
    await transaction
      .update(staffMembers)
      .set({ ...columnChanges, updatedAt: now })
      .where(eq(staffMembers.id, staffId));
    if (serviceIds) {
      await replaceServices(transaction, staffId, serviceIds);
    }
    if (changes.active === false || changes.isAdmin === false) {
      await assertAdminRemains(transaction);
    }
    await requestTask(transaction, 'alert_waitlist');
    return getStaffMember(transaction, staffId);
  });
}
