import { and, eq, gt, ne } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { staffMembers } from '../../db/schema/studio';
import { ApiError } from '../../http/ApiError';
import { isBooked } from '../appointments/appointmentSql';
import { cancelAppointment } from '../appointments/cancellation';
import { deleteAccountHold } from '../appointments/holds';
import { deleteMessagesAboutClient } from '../notifications/pushes';
import { runScheduleTransaction } from '../slots/scheduleTransaction';

/**
 * Erases an account. Foreign keys delete the records that belong to it, and
 * unlink its appointments and reviews, which the studio keeps.
 */
export function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return runScheduleTransaction(context, async (transaction, now) => {
    if (
      (await transaction.$count(
        staffMembers,
        and(eq(staffMembers.userId, userId), staffMembers.active),
      )) > 0
    ) {
      throw new ApiError(
        'staff_account_active',
        'A staff account can’t be deleted. Ask the studio’s owner to take you off the team first.',
      );
    }
    await deleteAccountHold(transaction, userId);
    await deleteMessagesAboutClient(transaction, userId);

    const isOwnAppointment = eq(appointments.ownerId, userId);
    const futureAppointments = await transaction
      .select()
      .from(appointments)
      .where(and(isOwnAppointment, isBooked, gt(appointments.startAt, now)));
    await transaction
      .update(appointments)
      .set({ notes: '' })
      .where(and(isOwnAppointment, ne(appointments.notes, '')));
    await transaction
      .update(staffMembers)
      .set({ displayName: 'Former artist', isAdmin: false })
      .where(eq(staffMembers.userId, userId));
    await transaction.delete(users).where(eq(users.id, userId));

    // Cancelling last keeps the client's name out of the messages to the artists.
    for (const appointment of futureAppointments) {
      await cancelAppointment(transaction, appointment, 'client', now);
    }
  });
}
