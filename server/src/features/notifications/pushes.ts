import { PAGE_SIZE } from '@featherline/contract/common';
import type { PushPayload } from '@featherline/contract/notifications';
import { and, eq, gt, inArray, not, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { devices, pushes, queuedMessages } from '../../db/schema/notifications';
import { isBooked } from '../appointments/appointmentSql';
import type { AuthenticatedUser } from '../auth/tokens';

const selectPendingPushes = defineQuery(db => {
  const isReminder = sql`starts_with(${pushes.id}, ${pushes.appointmentId} || ':') is true`;
  const isForStaff = sql`${pushes.target} ->> 'type' = 'staff_appointment'`;
  const isReminderCurrent = and(
    isBooked,
    gt(appointments.startAt, sql.placeholder('now')),
    users.remindersOn,
  );
  return db
    .select({
      id: pushes.id,
      title: pushes.title,
      body: pushes.body,
      target: pushes.target,
    })
    .from(pushes)
    .innerJoin(devices, eq(devices.pushToken, pushes.pushToken))
    .leftJoin(appointments, eq(appointments.id, pushes.appointmentId))
    .leftJoin(users, eq(users.id, appointments.ownerId))
    .where(
      and(
        eq(devices.tokenId, sql.placeholder('tokenId')),
        not(pushes.acknowledged),
        or(not(isReminder), isReminderCurrent),
        or(not(isForStaff), sql`${sql.placeholder('isStaff')}`),
      ),
    )
    .orderBy(pushes.sequenceNumber)
    .limit(PAGE_SIZE)
    .prepare('select_pending_pushes');
});

/** Lists a device's unacknowledged pushes, oldest first, without those that no longer apply. */
export function listPendingPushes(
  { db, clock }: ServerContext,
  { tokenId, staffId }: AuthenticatedUser,
): Promise<PushPayload[]> {
  return selectPendingPushes(db).execute({
    tokenId,
    isStaff: staffId !== null,
    now: clock.getTime(),
  });
}

export async function acknowledgePushes(
  db: Executor,
  tokenId: string,
  pushIds: string[],
): Promise<void> {
  await db
    .update(pushes)
    .set({ acknowledged: true })
    .from(devices)
    .where(
      and(
        eq(devices.pushToken, pushes.pushToken),
        eq(devices.tokenId, tokenId),
        inArray(pushes.id, pushIds),
      ),
    );
}

const deletePushesAboutClient = defineQuery(db =>
  db
    .delete(pushes)
    .where(
      inArray(
        pushes.appointmentId,
        db
          .select({ id: appointments.id })
          .from(appointments)
          .where(eq(appointments.ownerId, sql.placeholder('clientId'))),
      ),
    )
    .prepare('delete_pushes_about_client'),
);

/** Deletes every queued message and stored push about a client, those to staff included. */
export async function deleteMessagesAboutClient(
  transaction: Transaction,
  clientId: string,
): Promise<void> {
  // This waits for any delivery in progress, so the second statement sees the push that it stored.
  await transaction
    .delete(queuedMessages)
    .where(eq(queuedMessages.clientId, clientId));
  await deletePushesAboutClient(transaction).execute({ clientId });
}
