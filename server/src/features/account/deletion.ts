import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineQuery } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { staffMembers } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';
import { isBooked } from '../appointments/appointmentSql';
import { cancelAppointment } from '../appointments/cancellation';
import { deleteAccountHold } from '../appointments/holds';
import { deleteMessagesAboutClient } from '../notifications/pushes';
import { runScheduleTransaction } from '../slots/scheduleTransaction';

const FORMER_STAFF_NAME = 'Former artist';

const selectFutureAppointments = defineQuery(db =>
  db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.ownerId, sql.placeholder('userId')),
        isBooked,
        gt(appointments.startAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_future_appointments'),
);

/**
 * Erases an account. Foreign keys delete the records that belong to it, and
 * unlink its appointments and reviews, which the studio keeps.
 */
export function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const [staffMember] = await transaction
      .update(staffMembers)
      .set({ displayName: FORMER_STAFF_NAME, isAdmin: false })
      .where(eq(staffMembers.userId, userId))
      .returning({ active: staffMembers.active });
    if (staffMember?.active) {
      throw new ApiError(
        'staff_account_active',
        'A staff account can’t be deleted. Ask the studio’s owner to take you off the team first.',
      );
    }
    await deleteAccountHold(transaction, userId);
    await deleteMessagesAboutClient(transaction, userId);

    const futureAppointments = await selectFutureAppointments(
      transaction,
    ).execute({ userId, now });
    await transaction
      .update(appointments)
      .set({ notes: '' })
      .where(and(eq(appointments.ownerId, userId), ne(appointments.notes, '')));

    await transaction.delete(users).where(eq(users.id, userId));

    // Cancelling last keeps the client's name out of the messages to the artists.
    for (const appointment of futureAppointments) {
      await cancelAppointment(transaction, appointment, 'client', now);
    }
  });
}
