import type { ScheduledAppointment } from '@featherline/contract/schedule';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import { familyMembers, users } from '../../db/schema/accounts';
import { appointments, browTryOns } from '../../db/schema/appointments';
import { services, staffMembers } from '../../db/schema/studio';
import { appointmentInterval } from '../appointments/appointmentSql';
import { personName } from '../family/personName';
import { patchTestStatus } from '../patchTests/patchTestConditions';
import { formatInterval } from '../slots/intervals';

// A separate query, because PostgreSQL would plan the joins below again for each time range.
const selectDayAppointmentIds = defineQuery(db =>
  db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        gte(appointments.startAt, sql.placeholder('dayStart')),
        lt(appointments.startAt, sql.placeholder('dayEnd')),
        inArray(appointments.status, ['booked', 'completed', 'no_show']),
      ),
    )
    .prepare('select_day_appointment_ids'),
);

const selectScheduledAppointments = defineQuery(db =>
  db
    .select({
      id: appointments.id,
      personName,
      serviceName: appointments.serviceName,
      priceCents: appointments.priceCents,
      staffId: appointments.staffId,
      staffName: staffMembers.displayName,
      ...appointmentInterval,
      status: appointments.status,
      notes: appointments.notes,
      patchTestStatus,
      browTryOn: { shapeId: browTryOns.shapeId },
    })
    .from(appointments)
    .innerJoin(staffMembers, eq(staffMembers.id, appointments.staffId))
    .innerJoin(services, eq(services.id, appointments.serviceId))
    .leftJoin(users, eq(users.id, appointments.ownerId))
    .leftJoin(familyMembers, eq(familyMembers.id, appointments.familyMemberId))
    .leftJoin(browTryOns, eq(browTryOns.id, appointments.browTryOnId))
    .where(sql`${appointments.id} = any(${sql.placeholder('appointmentIds')})`)
    .orderBy(appointments.startAt, staffMembers.sequenceNumber)
    .prepare('select_scheduled_appointments'),
);

export async function listDayAppointments(
  db: Executor,
  dayStart: Date,
  dayEnd: Date,
): Promise<ScheduledAppointment[]> {
  const idRows = await selectDayAppointmentIds(db).execute({
    dayStart,
    dayEnd,
  });
  return listScheduledAppointments(
    db,
    idRows.map(row => row.id),
  );
}

export async function listScheduledAppointments(
  db: Executor,
  appointmentIds: string[],
): Promise<ScheduledAppointment[]> {
  const rows = await selectScheduledAppointments(db).execute({
    appointmentIds,
  });
  return rows.map(row => ({ ...row, ...formatInterval(row) }));
}
