import type { UpdateProfileRequest, User } from '@featherline/contract/users';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { staffMembers } from '../../db/schema/studio';
import { requireRecord } from '../../http/ApiError';
import { parsePhoneNumber } from '../auth/identifiers';
import { getTier } from '../rewards/pointsRules';
import { getPointsTotals } from '../rewards/pointsTotals';
import { getStudioSettings } from '../studio/settings';
import { assertBirthdayNotInFuture } from './birthday';

const selectUser = defineQuery(db =>
  db
    .select({
      user: users,
      staffMember: { id: staffMembers.id, isAdmin: staffMembers.isAdmin },
    })
    .from(users)
    .leftJoin(
      staffMembers,
      and(eq(staffMembers.userId, users.id), staffMembers.active),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user'),
);

export async function getUser(db: Executor, userId: string): Promise<User> {
  const [row] = await selectUser(db).execute({ userId });
  const { user, staffMember } = requireRecord(row, 'account');
  const { points, lifetimePoints } = await getPointsTotals(db, userId);
  return {
    ...user,
    role: staffMember ? 'staff' : 'client',
    isAdmin: staffMember?.isAdmin ?? false,
    points,
    tier: getTier(lifetimePoints),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: UpdateProfileRequest,
): Promise<User> {
  const { db, clock } = context;
  const studio = await getStudioSettings(db);
  await assertBirthdayNotInFuture(context, changes.birthday);

  await db
    .update(users)
    .set({
      ...changes,
      phone: changes.phone && parsePhoneNumber(changes.phone, studio.country),
      profileComplete: changes.firstName ? true : undefined,
      updatedAt: clock.getTime(),
    })
    .where(eq(users.id, userId));
  return getUser(db, userId);
}
