import type { Appointment } from '@featherline/contract/appointments';
import { and, eq, not, type Placeholder, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { defineQuery, type Executor } from '../../db/connection';
import { familyMembers, users } from '../../db/schema/accounts';
import { appointments, browTryOns } from '../../db/schema/appointments';
import { reviews } from '../../db/schema/rewards';
import { services, staffMembers, studios } from '../../db/schema/studio';
import { requireRecord } from '../../http/ApiError';
import { personName } from '../family/personName';
import { buildReminders } from '../notifications/reminderRules';
import { patchTestStatus } from '../patchTests/patchTestConditions';
import { serializeReview } from '../reviews/serializeReview';
import { isHeld } from './appointmentSql';
import { getFreeCancellationDeadline } from './rules';

interface AppointmentQueryOptions {
  /** The unique name of the prepared statement. */
  name: string;
  where: SQL | undefined;
  orderBy?: (PgColumn | SQL)[];
  limit?: Placeholder;
}

type AppointmentQuery = (
  db: Executor,
  placeholderValues: Record<string, unknown>,
) => Promise<Appointment[]>;

/** Defines a prepared query that returns appointments as the API sends them. */
export function defineAppointmentQuery({
  name,
  where,
  orderBy = [],
  limit,
}: AppointmentQueryOptions): AppointmentQuery {
  const selectAppointments = defineQuery(db => {
    const query = db
      .select({
        appointment: appointments,
        review: reviews,
        browTryOn: browTryOns,
        personName,
        staffName: staffMembers.displayName,
        serviceCategory: services.category,
        preparation: services.preparation,
        aftercare: services.aftercare,
        patchTestStatus,
        remindersOn: users.remindersOn,
        timeZone: sql<string>`(select ${studios.timeZone} from ${studios})`,
      })
      .from(appointments)
      .innerJoin(staffMembers, eq(staffMembers.id, appointments.staffId))
      .innerJoin(services, eq(services.id, appointments.serviceId))
      .leftJoin(users, eq(users.id, appointments.ownerId))
      .leftJoin(
        familyMembers,
        eq(familyMembers.id, appointments.familyMemberId),
      )
      .leftJoin(reviews, eq(reviews.appointmentId, appointments.id))
      .leftJoin(browTryOns, eq(browTryOns.id, appointments.browTryOnId))
      .where(where)
      .orderBy(...orderBy);
    return (limit ? query.limit(limit) : query).prepare(name);
  });

  return async (db, placeholderValues) => {
    const rows = await selectAppointments(db).execute(placeholderValues);
    return rows.map(
      ({
        appointment,
        review,
        browTryOn,
        remindersOn,
        timeZone,
        ...joinedFields
      }) => ({
        ...appointment,
        ...joinedFields,
        start: appointment.startAt.toISOString(),
        end: appointment.endAt.toISOString(),
        holdExpiresAt: appointment.holdExpiresAt?.toISOString() ?? null,
        freeCancellationUntil: getFreeCancellationDeadline(
          appointment.startAt,
        ).toISOString(),
        cancelledAt: appointment.cancelledAt?.toISOString() ?? null,
        createdAt: appointment.createdAt.toISOString(),
        reminders: remindersOn
          ? buildReminders({ ...appointment, ...joinedFields }, timeZone)
          : [],
        review: review && serializeReview(review),
        browTryOn: browTryOn && {
          ...browTryOn,
          createdAt: browTryOn.createdAt.toISOString(),
        },
      }),
    );
  };
}

const queryAppointmentById = defineAppointmentQuery({
  name: 'select_appointment',
  where: eq(appointments.id, sql.placeholder('appointmentId')),
});

export async function getAppointment(
  db: Executor,
  appointmentId: string,
): Promise<Appointment> {
  const [appointment] = await queryAppointmentById(db, { appointmentId });
  return requireRecord(appointment, 'visit');
}

const queryLatestInChain = defineAppointmentQuery({
  name: 'select_latest_appointment',
  where: and(
    eq(
      appointments.originalAppointmentId,
      sql`(select original_appointment_id from ${appointments} where id = ${sql.placeholder('appointmentId')})`,
    ),
    not(appointments.rescheduled),
    not(isHeld),
  ),
});

/** Returns the appointment itself, or the one that reschedules have replaced it with. */
export async function getLatestAppointment(
  db: Executor,
  appointmentId: string,
): Promise<Appointment> {
  const [appointment] = await queryLatestInChain(db, { appointmentId });
  return requireRecord(appointment, 'visit');
}

/** Responds with the 404 of a missing appointment when it belongs to another account. */
export function requireOwner(
  appointment: Appointment,
  ownerId: string,
): Appointment {
  return requireRecord(
    appointment.ownerId === ownerId ? appointment : undefined,
    'visit',
  );
}

const queryAppointmentsByIds = defineAppointmentQuery({
  name: 'select_appointments_by_ids',
  where: sql`${appointments.id} = any(${sql.placeholder('appointmentIds')})`,
  orderBy: [appointments.startAt],
});

/** Find a time range's ids first and then call this: PostgreSQL would plan these joins again for each range. */
export function listAppointmentsByIds(
  db: Executor,
  appointmentIds: string[],
): Promise<Appointment[]> {
  return queryAppointmentsByIds(db, { appointmentIds });
}
