import type {
  Appointment,
  AppointmentsQuery,
} from '@featherline/contract/appointments';
import type { Page } from '@featherline/contract/common';
import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { buildPage, PAGE_QUERY_LIMIT } from '../../db/rows';
import { appointments } from '../../db/schema/appointments';
import { defineAppointmentQuery } from './appointmentDetails';
import { isHeld, isUpcoming } from './statusConditions';

const isListedForOwner = and(
  eq(appointments.ownerId, sql.placeholder('ownerId')),
  not(isHeld),
  not(appointments.rescheduled),
);

function compareWithCursor(operator: '<' | '>'): SQL {
  const cursor = sql.placeholder('cursor');
  return sql`(${cursor}::uuid is null or (${appointments.startAt}, ${appointments.id}) ${sql.raw(operator)}
    (select start_at, id from ${appointments} where id = ${cursor}))`;
}

const queriesByPeriod = {
  upcoming: defineAppointmentQuery({
    name: 'select_upcoming_appointments',
    where: and(
      isListedForOwner,
      isUpcoming(sql.placeholder('now')),
      compareWithCursor('>'),
    ),
    orderBy: [appointments.startAt, appointments.id],
    limit: PAGE_QUERY_LIMIT,
  }),
  past: defineAppointmentQuery({
    name: 'select_past_appointments',
    where: and(
      isListedForOwner,
      not(isUpcoming(sql.placeholder('now'))),
      compareWithCursor('<'),
    ),
    orderBy: [desc(appointments.startAt), desc(appointments.id)],
    limit: PAGE_QUERY_LIMIT,
  }),
};

/** Lists an account's appointments, without holds and appointments that a reschedule replaced. */
export async function listAppointments(
  { db, clock }: ServerContext,
  ownerId: string,
  { period, cursor }: AppointmentsQuery,
): Promise<Page<Appointment>> {
  return buildPage(
    await queriesByPeriod[period](db, {
      ownerId,
      cursor,
      now: clock.getTime(),
    }),
  );
}
