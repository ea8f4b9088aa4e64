import { randomUUID } from 'node:crypto';
import type { Actor } from '@featherline/contract/appointments';
import { and, eq, sql } from 'drizzle-orm';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import {
  type AppointmentRow,
  appointments,
} from '../../db/schema/appointments';
import { requireRecord } from '../../http/ApiError';
import { isHeld } from './appointmentSql';
import { getFreeCancellationDeadline } from './rules';

const selectAppointmentRow = defineQuery(db =>
  db
    .select()
    .from(appointments)
    .where(eq(appointments.id, sql.placeholder('appointmentId')))
    .prepare('select_appointment_row'),
);

export async function getAppointmentRow(
  db: Executor,
  appointmentId: string,
): Promise<AppointmentRow> {
  const [row] = await selectAppointmentRow(db).execute({ appointmentId });
  return requireRecord(row, 'visit');
}

/** Another account's appointment counts as missing. */
export async function findOwnAppointmentRow(
  db: Executor,
  ownerId: string,
  appointmentId: string,
): Promise<AppointmentRow | undefined> {
  const [row] = await selectAppointmentRow(db).execute({ appointmentId });
  return row?.ownerId === ownerId ? row : undefined;
}

export async function getOwnAppointmentRow(
  db: Executor,
  ownerId: string,
  appointmentId: string,
): Promise<AppointmentRow> {
  return requireRecord(
    await findOwnAppointmentRow(db, ownerId, appointmentId),
    'visit',
  );
}

type NewAppointment = Omit<
  typeof appointments.$inferInsert,
  'id' | 'originalAppointmentId' | 'replacedAppointmentId'
>;

/** Inserts an appointment and returns its id. With `replaced`, it continues that chain of reschedules. */
export async function insertAppointment(
  transaction: Transaction,
  values: NewAppointment,
  replaced?: AppointmentRow,
): Promise<string> {
  const id = randomUUID();
  await transaction.insert(appointments).values({
    ...values,
    id,
    originalAppointmentId: replaced?.originalAppointmentId ?? id,
    replacedAppointmentId: replaced?.id,
    notes: values.notes ?? replaced?.notes,
    browTryOnId: values.browTryOnId ?? replaced?.browTryOnId,
  });
  return id;
}

export async function markHoldBooked(
  transaction: Transaction,
  holdId: string,
  notes: string | undefined,
  now: Date,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({ status: 'booked', holdExpiresAt: null, bookedAt: now, notes })
    .where(eq(appointments.id, holdId));
}

interface Cancellation {
  cancelledBy: Actor;
  cancelledAt: Date;
  rescheduled: boolean;
}

export async function markCancelled(
  transaction: Transaction,
  appointment: AppointmentRow,
  cancellation: Cancellation,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({
      ...cancellation,
      status: 'cancelled',
      lateCancellation:
        cancellation.cancelledAt >
        getFreeCancellationDeadline(appointment.startAt),
    })
    .where(eq(appointments.id, appointment.id));
}

export async function deleteRescheduleHold(
  transaction: Transaction,
  appointment: AppointmentRow,
): Promise<void> {
  await transaction
    .delete(appointments)
    .where(
      and(
        isHeld,
        eq(
          appointments.originalAppointmentId,
          appointment.originalAppointmentId,
        ),
      ),
    );
}
