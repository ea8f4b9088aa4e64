import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import { lt, lte } from 'drizzle-orm';
import type { ServerContext } from '../context';
import {
  authTokens,
  codeRequestCounters,
  verificationCodes,
} from '../db/schema/accounts';
import { pushes, queuedMessages } from '../db/schema/notifications';
import { waitlistEntries } from '../db/schema/waitlist';
import { TOKEN_IDLE_TIMEOUT_MS } from '../features/auth/tokens';
import { runScheduleTransaction } from '../features/slots/scheduleTransaction';
import { getStudioToday } from '../features/studio/settings';

const PUSH_LIFETIME_MS = 30 * DAY_MS;
const QUEUED_MESSAGE_LIFETIME_MS = 30 * DAY_MS;

export async function deleteExpiredRecords(
  context: ServerContext,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.getTime();

  await db
    .delete(verificationCodes)
    .where(lte(verificationCodes.expiresAt, now));
  await db
    .delete(codeRequestCounters)
    .where(lte(codeRequestCounters.expiresAt, now));
  await db
    .delete(authTokens)
    .where(
      lte(authTokens.lastUsedAt, addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS)),
    );
  await db
    .delete(pushes)
    .where(lte(pushes.createdAt, addMilliseconds(now, -PUSH_LIFETIME_MS)));
  await db
    .delete(queuedMessages)
    .where(
      lte(
        queuedMessages.createdAt,
        addMilliseconds(now, -QUEUED_MESSAGE_LIFETIME_MS),
      ),
    );

  // Opening a schedule transaction deletes the expired holds.
  await runScheduleTransaction(context, async transaction => {
    await transaction
      .delete(waitlistEntries)
      .where(lt(waitlistEntries.date, await getStudioToday(transaction, now)));
  });
}
