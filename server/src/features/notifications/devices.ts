import type { PushPayload } from '@featherline/contract/notifications';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery } from '../../db/connection';
import { getOnlyRow } from '../../db/rows';
import { authTokens } from '../../db/schema/accounts';
import { devices } from '../../db/schema/notifications';

/** Returns the same push token on every call with one Bearer token. */
export async function registerDevice(
  { db, pushGateway }: ServerContext,
  tokenId: string,
): Promise<{ pushToken: string }> {
  const pushToken = await pushGateway.register();
  return getOnlyRow(
    await db
      .insert(devices)
      .values({ pushToken, tokenId })
      .onConflictDoUpdate({ target: devices.tokenId, set: { tokenId } })
      .returning(),
  );
}

const selectPushTokens = defineQuery(db =>
  db
    .select({ pushToken: devices.pushToken })
    .from(devices)
    .innerJoin(authTokens, eq(authTokens.id, devices.tokenId))
    .where(eq(authTokens.userId, sql.placeholder('userId')))
    .prepare('select_push_tokens'),
);

/** Tries every device of a user, then rejects if any send failed. */
export async function sendPushToUser(
  { db, pushGateway }: ServerContext,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  const rows = await selectPushTokens(db).execute({ userId });
  const results = await Promise.allSettled(
    rows.map(({ pushToken }) => pushGateway.send(pushToken, payload)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
