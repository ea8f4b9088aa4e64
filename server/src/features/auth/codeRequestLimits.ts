import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { type Executor, runTransaction } from '../../db/connection';
import { codeRequestCounters } from '../../db/schema/accounts';
import { ApiError } from '../../http/ApiError';
import { computeKeyedHash } from './keyedHash';

const MAX_HOURLY_REQUESTS_PER_IDENTIFIER_AND_IP = 5;
const MAX_HOURLY_REQUESTS_PER_IDENTIFIER = 15;
const MAX_HOURLY_REQUESTS_PER_IP = 30;

/**
 * Counts one code request, or responds with 429. A refused request is rolled
 * back, so one IP address cannot use up the limit of someone else's identifier.
 * Returns the keys of the counters.
 */
export async function countCodeRequest(
  { db, clock, config }: ServerContext,
  identifier: string,
  ipAddress: string,
): Promise<string[]> {
  const now = clock.getTime();
  const limitsByKeyHash = new Map([
    [
      computeKeyedHash(config.authSecret, identifier, ipAddress),
      MAX_HOURLY_REQUESTS_PER_IDENTIFIER_AND_IP,
    ],
    [
      computeKeyedHash(config.authSecret, identifier),
      MAX_HOURLY_REQUESTS_PER_IDENTIFIER,
    ],
    [
      computeKeyedHash(config.authSecret, ipAddress),
      MAX_HOURLY_REQUESTS_PER_IP,
    ],
  ]);
  const expiresAt = addMilliseconds(now, HOUR_MS);
  const isExpired = sql`${codeRequestCounters.expiresAt} <= ${now}`;

  await runTransaction(db, async transaction => {
    const counters = await transaction
      .insert(codeRequestCounters)
      .values(
        [...limitsByKeyHash.keys()].map(keyHash => ({
          keyHash,
          requestCount: 1,
          expiresAt,
        })),
      )
      .onConflictDoUpdate({
        target: codeRequestCounters.keyHash,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${codeRequestCounters.requestCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then ${expiresAt} else ${codeRequestCounters.expiresAt} end`,
        },
      })
      .returning();

    for (const counter of counters) {
      const limit = limitsByKeyHash.get(counter.keyHash) ?? 0;
      if (counter.requestCount > limit) {
        const waitMinutes = Math.ceil(
          (counter.expiresAt.getTime() - now.getTime()) / MINUTE_MS,
        );
        throw new ApiError(
          'rate_limited',
          `You’ve reached the limit of ${limit} codes an hour. Try again in ${waitMinutes} min.`,
        );
      }
    }
  });
  return [...limitsByKeyHash.keys()];
}

export async function refundCodeRequest(
  db: Executor,
  counterKeys: string[],
): Promise<void> {
  for (const keyHash of counterKeys) {
    await db
      .update(codeRequestCounters)
      .set({ requestCount: sql`${codeRequestCounters.requestCount} - 1` })
      .where(eq(codeRequestCounters.keyHash, keyHash));
  }
}
