import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MAX_ATTEMPTS } from '@featherline/contract/auth';
import {
  addMilliseconds,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery } from '../../db/connection';
import { createPlaceholders } from '../../db/expressions';
import { verificationCodes } from '../../db/schema/accounts';
import { ApiError } from '../../http/ApiError';
import { countCodeRequest, refundCodeRequest } from './codeRequestLimits';
import type { Identifier } from './identifiers';
import { computeKeyedHash } from './keyedHash';

const CODE_LIFETIME_MINUTES = 10;

/** A code is valid only for the identifier and the purpose that it was sent for. */
export interface CodeTarget {
  identifier: Identifier;
  purpose: string;
}

interface CodeRequest extends CodeTarget {
  ipAddress: string;
  studioName: string;
}

function hashTarget(
  secret: string,
  { purpose, identifier }: CodeTarget,
): string {
  return computeKeyedHash(secret, purpose, identifier.value);
}

async function deliverCode(
  { emailSender, smsSender }: ServerContext,
  { identifier, studioName }: CodeRequest,
  code: string,
): Promise<void> {
  const subject = `${code} is your ${studioName} code`;
  const text = `${subject}. It works for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`;
  if (identifier.channel === 'email') {
    await emailSender.send({ to: identifier.value, subject, text });
  } else {
    await smsSender?.send({ to: identifier.value, text });
  }
}

export function assertChannelAvailable(
  { smsSender }: ServerContext,
  identifier: Identifier,
): void {
  if (identifier.channel === 'phone' && !smsSender) {
    throw new ApiError(
      'phone_sign_in_unavailable',
      'We can’t send codes by text message. Please use your e-mail address.',
    );
  }
}

const upsertCode = defineQuery(db => {
  const values = createPlaceholders(
    'keyHash',
    'codeHash',
    'attemptCount',
    'expiresAt',
  );
  return db
    .insert(verificationCodes)
    .values(values)
    .onConflictDoUpdate({ target: verificationCodes.keyHash, set: values })
    .prepare('upsert_code');
});

/** Sends a new code, which replaces the target's previous one. A failed send changes nothing. */
export async function sendVerificationCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<void> {
  const { db, clock, config, logger } = context;
  assertChannelAvailable(context, request.identifier);
  const counterKeys = await countCodeRequest(
    context,
    request.identifier.value,
    request.ipAddress,
  );

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await deliverCode(context, request, code);
  } catch (error) {
    logger.error(
      { err: error, channel: request.identifier.channel },
      'Code delivery failed',
    );
    await refundCodeRequest(db, counterKeys);
    throw new ApiError(
      'service_unavailable',
      'We couldn’t send your code. Please try again.',
    );
  }

  const keyHash = hashTarget(config.authSecret, request);
  const values = {
    codeHash: computeKeyedHash(config.authSecret, keyHash, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      clock.getTime(),
      CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  };
  await upsertCode(db).execute({ keyHash, ...values });
}

const countAttempt = defineQuery(db =>
  db
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.keyHash, sql.placeholder('keyHash')),
        gt(verificationCodes.expiresAt, sql.placeholder('now')),
      ),
    )
    .returning()
    .prepare('count_code_attempt'),
);

/** Uses up the target's code, or counts a failed attempt and responds with 400. */
export async function consumeVerificationCode(
  { db, clock, config }: ServerContext,
  target: CodeTarget,
  code: string,
): Promise<void> {
  const keyHash = hashTarget(config.authSecret, target);

  // The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
  const [attempt] = await countAttempt(db).execute({
    keyHash,
    now: clock.getTime(),
  });
  if (!attempt) {
    throw createExpiredCodeError();
  }
  if (attempt.attemptCount > CODE_MAX_ATTEMPTS) {
    throw createLockedCodeError();
  }
  if (attempt.codeHash !== computeKeyedHash(config.authSecret, keyHash, code)) {
    throw attempt.attemptCount === CODE_MAX_ATTEMPTS
      ? createLockedCodeError()
      : new ApiError('code_incorrect', 'Code incorrect');
  }

  const { rowCount } = await db
    .delete(verificationCodes)
    .where(
      and(
        eq(verificationCodes.keyHash, keyHash),
        eq(verificationCodes.codeHash, attempt.codeHash),
      ),
    );
  if (rowCount === 0) {
    throw createExpiredCodeError();
  }
}

function createExpiredCodeError(): ApiError {
  return new ApiError(
    'code_expired',
    'That code has expired. Request a new code.',
  );
}

function createLockedCodeError(): ApiError {
  return new ApiError(
    'code_locked',
    `Code incorrect ${CODE_MAX_ATTEMPTS} times. Request a new code.`,
  );
}
