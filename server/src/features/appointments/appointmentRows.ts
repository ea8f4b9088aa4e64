import { randomUUID } from 'node:crypto';
import type { Actor } from '@featherline/contract/appointments';
import { and, eq, sql } from 'drizzle-orm';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import { createPlaceholders } from '../../db/expressions';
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

const NEW_APPOINTMENT_COLUMNS = [
  'ownerId',
  'familyMemberId',
  'serviceId',
  'serviceName',
  'durationMin',
  'priceCents',
  'staffId',
  'startAt',
  'endAt',
  'blockedUntil',
  'status',
  'holdExpiresAt',
  'bookedAt',
  'notes',
  'browTryOnId',
  'createdAt',
] as const;

type NewAppointment = Pick<
  typeof appointments.$inferInsert,
  (typeof NEW_APPOINTMENT_COLUMNS)[number]
>;

const insertAppointmentRow = defineQuery(db =>
  db
    .insert(appointments)
    .values(
      createPlaceholders(
        'id',
        'originalAppointmentId',
        'replacedAppointmentId',
        ...NEW_APPOINTMENT_COLUMNS,
      ),
    )
    .prepare('insert_appointment'),
);

/** Inserts an appointment and returns its id. With `replaced`, it continues that chain of reschedules. */
export async function insertAppointment(
  transaction: Transaction,
  values: NewAppointment,
  replaced?: AppointmentRow,
): Promise<string> {
  const id = randomUUID();
  await insertAppointmentRow(transaction).execute({
    holdExpiresAt: null,
    bookedAt: null,
    ...values,
    id,
    originalAppointmentId: replaced?.originalAppointmentId ?? id,
    replacedAppointmentId: replaced?.id,
    notes: values.notes ?? replaced?.notes ?? '',
    browTryOnId: values.browTryOnId ?? replaced?.browTryOnId,
  });
  return id;
}

const updateToBooked = defineQuery(db =>
  db
    .update(appointments)
    .set({
      status: 'booked',
      holdExpiresAt: null,
      bookedAt: sql`${sql.placeholder('now')}`,
      notes: sql`coalesce(${sql.placeholder('notes')}, ${appointments.notes})`,
    })
    .where(eq(appointments.id, sql.placeholder('holdId')))
    .prepare('update_to_booked'),
);

export async function markHoldBooked(
  transaction: Transaction,
  holdId: string,
  notes: string | undefined,
  now: Date,
): Promise<void> {
  await updateToBooked(transaction).execute({ holdId, notes, now });
}

interface Cancellation {
  cancelledBy: Actor;
  cancelledAt: Date;
  rescheduled: boolean;
}

const updateToCancelled = defineQuery(db =>
  db
    .update(appointments)
    .set({
      status: 'cancelled',
      ...createPlaceholders(
        'cancelledBy',
        'cancelledAt',
        'rescheduled',
        'lateCancellation',
      ),
    })
    .where(eq(appointments.id, sql.placeholder('appointmentId')))
    .prepare('update_to_cancelled'),
);

export async function markCancelled(
  transaction: Transaction,
  appointment: AppointmentRow,
  cancellation: Cancellation,
): Promise<void> {
  await updateToCancelled(transaction).execute({
    ...cancellation,
    appointmentId: appointment.id,
    lateCancellation:
      cancellation.cancelledAt >
      getFreeCancellationDeadline(appointment.startAt),
  });
}

const deleteChainHold = defineQuery(db =>
  db
    .delete(appointments)
    .where(
      and(
        isHeld,
        eq(
          appointments.originalAppointmentId,
          sql.placeholder('originalAppointmentId'),
        ),
      ),
    )
    .prepare('delete_chain_hold'),
);

export async function deleteRescheduleHold(
  transaction: Transaction,
  appointment: AppointmentRow,
): Promise<void> {
  await deleteChainHold(transaction).execute({
    originalAppointmentId: appointment.originalAppointmentId,
  });
}
