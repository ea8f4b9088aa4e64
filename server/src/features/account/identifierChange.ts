import type {
  SentCode,
  SignInChannel,
  VerifyCodeRequest,
} from '@featherline/contract/auth';
import type { User } from '@featherline/contract/users';
import { and, eq, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { authTokens, users } from '../../db/schema/accounts';
import { ApiError } from '../../http/ApiError';
import {
  type Identifier,
  parseIdentifier,
  userColumnByChannel,
} from '../auth/identifiers';
import type { AuthenticatedUser } from '../auth/tokens';
import {
  assertChannelAvailable,
  type CodeTarget,
  consumeVerificationCode,
  sendVerificationCode,
} from '../auth/verificationCodes';
import { isUnclaimedClient } from '../clients/clientRecords';
import { mergeClientRecord } from '../clients/merge';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getStudioSettings } from '../studio/settings';
import { getUser } from './profile';

// A change takes two codes. The first goes to an identifier that the account
// already has. Only entering it sends the second, to the new identifier.

interface IdentifierChange {
  studioName: string;
  authorization: CodeTarget;
  confirmation: CodeTarget;
}

/** Prefers the identifier that is not being replaced, because the client may have lost the other one. */
function selectExistingIdentifier(
  user: User,
  newChannel: SignInChannel,
  canSendSms: boolean,
): Identifier {
  const channels: SignInChannel[] =
    newChannel === 'email' && canSendSms
      ? ['phone', 'email']
      : ['email', 'phone'];
  for (const channel of channels) {
    const value = user[userColumnByChannel[channel]];
    if (value) {
      return { channel, value };
    }
  }
  throw new Error(`User ${user.id} has no sign-in identifier`);
}

async function loadIdentifierChange(
  context: ServerContext,
  userId: string,
  identifierText: string,
): Promise<IdentifierChange> {
  const [studio, user] = await Promise.all([
    getStudioSettings(context.db),
    getUser(context.db, userId),
  ]);
  const identifier = parseIdentifier(identifierText, studio.country);
  assertChannelAvailable(context, identifier);
  if (user[userColumnByChannel[identifier.channel]] === identifier.value) {
    throw new ApiError('identifier_in_use', 'You already sign in with this', {
      field: 'identifier',
    });
  }
  return {
    studioName: studio.name,
    authorization: {
      identifier: selectExistingIdentifier(
        user,
        identifier.channel,
        context.smsSender !== null,
      ),
      purpose: `authorize_change:${userId}:${identifier.value}`,
    },
    confirmation: { identifier, purpose: `confirm_change:${userId}` },
  };
}

export async function startIdentifierChange(
  context: ServerContext,
  userId: string,
  identifierText: string,
  ipAddress: string,
): Promise<SentCode> {
  const { authorization, studioName } = await loadIdentifierChange(
    context,
    userId,
    identifierText,
  );
  await sendVerificationCode(context, {
    ...authorization,
    studioName,
    ipAddress,
  });
  return { sentTo: authorization.identifier.value };
}

export async function authorizeIdentifierChange(
  context: ServerContext,
  userId: string,
  request: VerifyCodeRequest,
  ipAddress: string,
): Promise<SentCode> {
  const { authorization, confirmation, studioName } =
    await loadIdentifierChange(context, userId, request.identifier);
  await consumeVerificationCode(context, authorization, request.code);
  await sendVerificationCode(context, {
    ...confirmation,
    studioName,
    ipAddress,
  });
  return { sentTo: confirmation.identifier.value };
}

/** A conflict is reported only here, so nobody learns whether an identifier that is not theirs has an account. */
export async function confirmIdentifierChange(
  context: ServerContext,
  user: AuthenticatedUser,
  request: VerifyCodeRequest,
): Promise<User> {
  const { confirmation } = await loadIdentifierChange(
    context,
    user.id,
    request.identifier,
  );
  await consumeVerificationCode(context, confirmation, request.code);
  const { channel, value } = confirmation.identifier;
  const columnName = userColumnByChannel[channel];

  return runScheduleTransaction(context, async (transaction, now) => {
    const [otherUser] = await transaction
      .select()
      .from(users)
      .where(eq(users[columnName], value))
      .for('update');
    if (otherUser) {
      if (!(await isUnclaimedClient(transaction, otherUser))) {
        throw new ApiError(
          'identifier_in_use',
          `${value} already belongs to another account`,
        );
      }
      await mergeClientRecord(transaction, otherUser.id, user.id, now);
    }
    if (channel === 'phone') {
      await transaction
        .update(users)
        .set({ phone: value })
        .where(and(eq(users.id, user.id), eq(users.phone, users.signInPhone)));
    }
    await transaction
      .update(users)
      .set({ [columnName]: value, updatedAt: now })
      .where(eq(users.id, user.id));
    await transaction
      .delete(authTokens)
      .where(
        and(eq(authTokens.userId, user.id), ne(authTokens.id, user.tokenId)),
      );
    return getUser(transaction, user.id);
  });
}
