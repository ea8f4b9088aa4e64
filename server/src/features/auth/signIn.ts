import type {
  SignInResult,
  VerifyCodeRequest,
} from '@featherline/contract/auth';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { getUser } from '../account/profile';
import { getStudioSettings } from '../studio/settings';
import {
  type Identifier,
  parseIdentifier,
  userColumnByChannel,
} from './identifiers';
import { issueToken } from './tokens';
import {
  consumeVerificationCode,
  sendVerificationCode,
} from './verificationCodes';

const SIGN_IN_PURPOSE = 'sign_in';

export async function requestSignInCode(
  context: ServerContext,
  identifierText: string,
  ipAddress: string,
): Promise<void> {
  const studio = await getStudioSettings(context.db);
  await sendVerificationCode(context, {
    identifier: parseIdentifier(identifierText, studio.country),
    purpose: SIGN_IN_PURPOSE,
    studioName: studio.name,
    ipAddress,
  });
}

/** Returns the id of the identifier's account, which it creates or claims on the first sign-in. */
async function upsertAccount(
  db: Executor,
  identifier: Identifier,
  now: Date,
): Promise<string> {
  const columnName = userColumnByChannel[identifier.channel];
  const rows = await db
    .insert(users)
    .values({
      [columnName]: identifier.value,
      phone: identifier.channel === 'phone' ? identifier.value : null,
      claimedAt: now,
      createdAt: now,
    })
    .onConflictDoUpdate({
      target: users[columnName],
      set: { claimedAt: sql`coalesce(${users.claimedAt}, ${now})` },
    })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function verifySignInCode(
  context: ServerContext,
  request: VerifyCodeRequest,
): Promise<SignInResult> {
  const { db, clock } = context;
  const studio = await getStudioSettings(db);
  const identifier = parseIdentifier(request.identifier, studio.country);
  await consumeVerificationCode(
    context,
    { identifier, purpose: SIGN_IN_PURPOSE },
    request.code,
  );

  const now = clock.getTime();
  const userId = await upsertAccount(db, identifier, now);
  const [token, user] = await Promise.all([
    issueToken(db, userId, now),
    getUser(db, userId),
  ]);
  return { token, user };
}
