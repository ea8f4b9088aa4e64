import type { Actor, Appointment } from '@featherline/contract/appointments';
import { describeService } from '@featherline/contract/formatting/appointments';
import { formatDateTimeWithZone } from '@featherline/contract/formatting/studioTime';
import { and, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Transaction } from '../../db/connection';
import type { AppointmentRow } from '../../db/schema/appointments';
import { staffMembers } from '../../db/schema/studio';
import { enqueueMessages, type NewMessage } from './messageQueue';

type ChangeKind = 'booked' | 'moved' | 'reassigned' | 'cancelled';

const titlesByKind: Record<
  ChangeKind,
  { byClient: string; byStaff: string; toArtist: string }
> = {
  booked: {
    byClient: 'Your visit is booked',
    byStaff: 'We’ve booked a visit for you',
    toArtist: 'New booking',
  },
  moved: {
    byClient: 'Your visit has moved',
    byStaff: 'We’ve moved your visit',
    toArtist: 'Booking moved',
  },
  reassigned: {
    byClient: 'Your visit has a new artist',
    byStaff: 'Your visit has a new artist',
    toArtist: 'Booking reassigned',
  },
  cancelled: {
    byClient: 'Your visit is cancelled',
    byStaff: 'We’ve cancelled your visit',
    toArtist: 'Booking cancelled',
  },
};

export interface AppointmentChange {
  appointment: Appointment;
  /** The appointment that a reschedule replaced. */
  replaced?: Pick<AppointmentRow, 'staffId' | 'startAt'>;
  actor: Actor;
}

function getChangeKind({
  appointment,
  replaced,
}: AppointmentChange): ChangeKind {
  if (!replaced) {
    return appointment.status === 'cancelled' ? 'cancelled' : 'booked';
  }
  return replaced.startAt.toISOString() === appointment.start
    ? 'reassigned'
    : 'moved';
}

const selectStaffUserIds = defineQuery(db =>
  db
    .select({ userId: sql<string>`${staffMembers.userId}` })
    .from(staffMembers)
    .where(
      and(
        staffMembers.active,
        isNotNull(staffMembers.userId),
        sql`${staffMembers.id} = any(${sql.placeholder('staffIds')})`,
      ),
    )
    .prepare('select_staff_user_ids'),
);

/** The client always gets an e-mail. The side that did not make the change gets a push. */
export async function enqueueAppointmentMessages(
  transaction: Transaction,
  change: AppointmentChange,
  timeZone: string,
  now: Date,
): Promise<void> {
  const { appointment, replaced, actor } = change;
  const { id: appointmentId, ownerId: clientId } = appointment;
  const kind = getChangeKind(change);
  const titles = titlesByKind[kind];
  const previousTime =
    kind === 'moved' && replaced
      ? ` It was ${formatDateTimeWithZone(replaced.startAt, timeZone)}.`
      : '';
  const details = `with ${appointment.staffName}, ${formatDateTimeWithZone(appointment.start, timeZone)}.${previousTime}`;
  const messages: NewMessage[] = [];

  if (clientId) {
    const message = {
      recipientId: clientId,
      clientId,
      title: actor === 'client' ? titles.byClient : titles.byStaff,
      body: `${describeService(appointment)} ${details}`,
      target: { type: 'appointment', appointmentId } as const,
    };
    messages.push({ ...message, channel: 'email' });
    if (actor === 'staff') {
      messages.push({ ...message, channel: 'push' });
    }
  }

  if (actor === 'client') {
    for (const { userId } of await selectStaffUserIds(transaction).execute({
      staffIds: [appointment.staffId, replaced?.staffId],
    })) {
      messages.push({
        channel: 'push',
        recipientId: userId,
        clientId,
        title: titles.toArtist,
        body: `${appointment.personName || 'A client'}: ${appointment.serviceName} ${details}`,
        target: { type: 'staff_appointment', appointmentId },
      });
    }
  }
  await enqueueMessages(transaction, messages, now);
}
