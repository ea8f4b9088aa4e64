import type { Appointment } from '@featherline/contract/appointments';
import type { ScheduleChange } from '@featherline/contract/schedule';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import { appointments, scheduleConflicts } from '../../db/schema/appointments';
import { listAppointmentsByIds } from '../appointments/appointmentDetails';
import {
  appointmentInterval,
  isUpcoming,
  occupiesRange,
} from '../appointments/appointmentSql';
import { getStaffMember } from '../staffMembers/staffMembers';
import { getStudioSettings } from '../studio/settings';
import { isAffectedByChanges } from './conflictRules';

const selectStaffBookings = defineQuery(db =>
  db
    .select({
      id: appointments.id,
      serviceId: appointments.serviceId,
      ...appointmentInterval,
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.staffId, sql.placeholder('staffId')),
        isUpcoming(sql.placeholder('now')),
      ),
    )
    .prepare('select_staff_bookings'),
);

async function findAffectedIds(
  db: Executor,
  change: ScheduleChange,
  now: Date,
): Promise<string[]> {
  if (change.type === 'time_off') {
    const { staffId, start, end } = change.timeOff;
    const rows = await db
      .select({ id: appointments.id })
      .from(appointments)
      .where(
        and(
          isUpcoming(now),
          occupiesRange(new Date(start), new Date(end)),
          gt(appointments.endAt, new Date(start)),
          staffId ? eq(appointments.staffId, staffId) : undefined,
        ),
      );
    return rows.map(row => row.id);
  }

  const { staffId, changes } = change;
  const staffMember = await getStaffMember(db, staffId);
  const { timeZone } = await getStudioSettings(db);
  const bookings = await selectStaffBookings(db).execute({ staffId, now });
  return bookings
    .filter(booking =>
      isAffectedByChanges(booking, staffMember, changes, timeZone),
    )
    .map(booking => booking.id);
}

/** Lists the upcoming appointments that `change` would affect, and changes nothing. */
export async function previewScheduleChange(
  { db, clock }: ServerContext,
  change: ScheduleChange,
): Promise<Appointment[]> {
  return listAppointmentsByIds(
    db,
    await findAffectedIds(db, change, clock.getTime()),
  );
}

/** Flags the appointments that `change` affects. They stay booked. Call it before writing the change. */
export async function flagAffectedAppointments(
  transaction: Transaction,
  change: ScheduleChange,
  now: Date,
): Promise<void> {
  const affectedIds = await findAffectedIds(transaction, change, now);
  if (affectedIds.length > 0) {
    await transaction
      .insert(scheduleConflicts)
      .values(affectedIds.map(appointmentId => ({ appointmentId })))
      .onConflictDoNothing();
  }
}
