import { addMilliseconds, HOUR_MS } from '@featherline/contract/time/durations';
import { and, eq, gt, lte, not, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/connection';
import { authTokens, users } from '../../db/schema/accounts';
import { appointments } from '../../db/schema/appointments';
import { devices } from '../../db/schema/notifications';
import { getAppointment } from '../appointments/appointmentDetails';
import { isBooked } from '../appointments/appointmentSql';
import { sendPushToUser } from './devices';
import { getReminderId, REMINDER_KINDS } from './reminderRules';

type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Matches the appointments whose reminder of this kind is due, unsent, and not superseded by a later one. */
function isReminderDue(
  { leadHours, sentFlag }: ReminderKind,
  now: Date,
): SQL | undefined {
  const nextLeadHours =
    REMINDER_KINDS.find(kind => kind.leadHours < leadHours)?.leadHours ?? 0;
  return and(
    isBooked,
    not(appointments[sentFlag]),
    gt(appointments.startAt, addMilliseconds(now, nextLeadHours * HOUR_MS)),
    lte(appointments.startAt, addMilliseconds(now, leadHours * HOUR_MS)),
  );
}

function sendReminder(
  context: ServerContext,
  appointmentId: string,
  kind: ReminderKind,
  now: Date,
): Promise<void> {
  return runTransaction(context.db, async transaction => {
    // The row lock keeps a second scheduler away until the flag is committed.
    const [lockedRow] = await transaction
      .select({ id: appointments.id })
      .from(appointments)
      .where(and(eq(appointments.id, appointmentId), isReminderDue(kind, now)))
      .for('no key update', { skipLocked: true });
    if (!lockedRow) {
      return;
    }
    const { ownerId, reminders } = await getAppointment(
      transaction,
      appointmentId,
    );
    const reminder = reminders.find(
      ({ id }) => id === getReminderId(appointmentId, kind.leadHours),
    );
    if (ownerId && reminder) {
      await sendPushToUser(context, ownerId, reminder);
      await transaction
        .update(appointments)
        .set({ [kind.sentFlag]: true })
        .where(eq(appointments.id, appointmentId));
    }
  });
}

/** Sends every due reminder. One that fails stays unsent, so the next run retries it. */
export async function sendDueReminders(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  const now = clock.getTime();

  for (const kind of REMINDER_KINDS) {
    const dueRows = await db
      .selectDistinct({ appointmentId: appointments.id })
      .from(appointments)
      .innerJoin(
        users,
        and(eq(users.id, appointments.ownerId), users.remindersOn),
      )
      .innerJoin(authTokens, eq(authTokens.userId, users.id))
      .innerJoin(devices, eq(devices.tokenId, authTokens.id))
      .where(isReminderDue(kind, now));

    for (const { appointmentId } of dueRows) {
      await sendReminder(context, appointmentId, kind, now).catch(error =>
        logger.warn({ err: error, appointmentId }, 'Reminder delivery failed'),
      );
    }
  }
}
