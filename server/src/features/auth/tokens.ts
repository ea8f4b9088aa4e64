import { createHash, randomBytes } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from '@featherline/contract/time/durations';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery, type Executor } from '../../db/connection';
import { authTokens } from '../../db/schema/accounts';
import { staffMembers } from '../../db/schema/studio';

export const TOKEN_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USE_UPDATE_INTERVAL_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

export interface AuthenticatedUser {
  id: string;
  tokenId: string;
  /** Null unless the user is an active staff member. */
  staffId: string | null;
  isAdmin: boolean;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(
  db: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insert(authTokens)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

const selectToken = defineQuery(db =>
  db
    .select({
      id: authTokens.userId,
      tokenId: authTokens.id,
      staffId: staffMembers.id,
      isAdmin: sql<boolean>`${staffMembers.isAdmin} is true`,
      lastUsedAt: authTokens.lastUsedAt,
    })
    .from(authTokens)
    .leftJoin(
      staffMembers,
      and(eq(staffMembers.userId, authTokens.userId), staffMembers.active),
    )
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(authTokens.lastUsedAt, sql.placeholder('usedAfter')),
      ),
    )
    .prepare('select_token'),
);

export async function authenticateToken(
  { db, clock }: ServerContext,
  token: string,
): Promise<AuthenticatedUser | undefined> {
  const now = clock.getTime();
  const [row] = await selectToken(db).execute({
    tokenHash: hashToken(token),
    usedAfter: addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS),
  });
  if (!row) {
    return undefined;
  }
  const { lastUsedAt, ...user } = row;
  if (now >= addMilliseconds(lastUsedAt, LAST_USE_UPDATE_INTERVAL_MS)) {
    await db
      .update(authTokens)
      .set({ lastUsedAt: now })
      .where(eq(authTokens.id, user.tokenId));
  }
  return user;
}

export async function revokeToken(
  db: Executor,
  tokenId: string,
): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.id, tokenId));
}
