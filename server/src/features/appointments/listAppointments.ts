import type {
  Appointment,
  AppointmentsQuery,
} from '@featherline/contract/appointments';
import type { Page } from '@featherline/contract/common';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { buildPage, followsCursor, PAGE_QUERY_LIMIT } from '../../db/rows';
import { appointments } from '../../db/schema/appointments';
import { defineAppointmentQuery } from './appointmentDetails';
import { isHeld, isUpcoming } from './appointmentSql';

const isListedForOwner = and(
  eq(appointments.ownerId, sql.placeholder('ownerId')),
  not(isHeld),
  not(appointments.rescheduled),
);

const sortColumns = [appointments.startAt, appointments.id];

const queriesByPeriod = {
  upcoming: defineAppointmentQuery({
    name: 'select_upcoming_appointments',
    where: and(
      isListedForOwner,
      isUpcoming(sql.placeholder('now')),
      followsCursor(appointments, sortColumns, 'ascending'),
    ),
    orderBy: sortColumns,
    limit: PAGE_QUERY_LIMIT,
  }),
  past: defineAppointmentQuery({
    name: 'select_past_appointments',
    where: and(
      isListedForOwner,
      not(isUpcoming(sql.placeholder('now'))),
      followsCursor(appointments, sortColumns, 'descending'),
    ),
    orderBy: sortColumns.map(desc),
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
