import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../../db/connection';
import {
  type AppointmentRow,
  appointments,
} from '../../db/schema/appointments';
import { ApiError } from '../../http/ApiError';
import { resolveFamilyMemberId } from '../family/familyMembers';
import { type Interval, overlapsAny } from '../slots/intervals';
import { getOwnAppointmentRow } from './appointmentRows';
import { appointmentInterval, isUpcoming } from './appointmentSql';
import type { AppointmentTimes } from './rules';

const MAX_UPCOMING_APPOINTMENTS = 20;

interface BookingSubjectIds {
  ownerId: string;
  personId?: string | null;
  replacedAppointmentId?: string | null;
}

/** The account and person that a booking is for. The replaced appointment is left out of the count and the intervals. */
export interface BookingSubject {
  ownerId: string;
  personId: string;
  familyMemberId: string | null;
  replacedAppointment: AppointmentRow | undefined;
  personIntervals: Interval[];
  upcomingCount: number;
}

const selectUpcomingIntervals = defineQuery(db =>
  db
    .select({
      id: appointments.id,
      personId: appointments.personId,
      ...appointmentInterval,
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.ownerId, sql.placeholder('ownerId')),
        isUpcoming(sql.placeholder('now')),
      ),
    )
    .prepare('select_upcoming_intervals'),
);

export async function loadBookingSubject(
  db: Executor,
  ids: BookingSubjectIds,
  now: Date,
): Promise<BookingSubject> {
  const { ownerId, replacedAppointmentId } = ids;
  const replacedAppointment = replacedAppointmentId
    ? await getOwnAppointmentRow(db, ownerId, replacedAppointmentId)
    : undefined;
  const personId = ids.personId ?? replacedAppointment?.personId ?? ownerId;
  const familyMemberId = await resolveFamilyMemberId(db, ownerId, personId);

  const upcomingRows = await selectUpcomingIntervals(db).execute({
    ownerId,
    now,
  });
  const otherRows = upcomingRows.filter(
    row => row.id !== replacedAppointmentId,
  );
  const personIntervals = otherRows.filter(row => row.personId === personId);
  return {
    ownerId,
    personId,
    familyMemberId,
    replacedAppointment,
    personIntervals,
    upcomingCount: otherRows.length,
  };
}

export function assertSubjectCanBook(
  subject: BookingSubject,
  { startAt, endAt }: AppointmentTimes,
): void {
  if (
    overlapsAny(subject.personIntervals, startAt.getTime(), endAt.getTime())
  ) {
    throw new ApiError(
      'person_unavailable',
      'This person already has a visit at that time',
    );
  }
  assertUpcomingCount(subject.upcomingCount + 1);
}

export function assertUpcomingCount(upcomingCount: number): void {
  if (upcomingCount > MAX_UPCOMING_APPOINTMENTS) {
    throw new ApiError(
      'appointment_limit_reached',
      `An account can have at most ${MAX_UPCOMING_APPOINTMENTS} upcoming visits`,
    );
  }
}
