import { randomUUID } from 'node:crypto';
import { REVIEW_EDIT_DAYS } from '@featherline/contract/reviews';
import { REVIEW_POINTS } from '@featherline/contract/rewards';
import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import type { Transaction } from '../../server/src/db/connection';
import { appointments } from '../../server/src/db/schema/appointments';
import { pointsEntries, reviews } from '../../server/src/db/schema/rewards';
import { computeAppointmentTimes } from '../../server/src/features/appointments/rules';
import { computeVisitPoints } from '../../server/src/features/rewards/pointsRules';
import type { ServiceRow } from './seedStudio';

export interface DemoAppointment {
  ownerId: string;
  familyMemberId?: string;
  staffId: string;
  service: ServiceRow;
  start: number;
  notes?: string;
  isNoShow?: boolean;
  review?: { stars: number; comment: string };
}

/** Inserts appointments. Those that ended before `settledBefore` are completed, with their points and reviews. */
export async function insertDemoAppointments(
  transaction: Transaction,
  demoAppointments: DemoAppointment[],
  settledBefore: Date,
): Promise<void> {
  const appointmentRows: (typeof appointments.$inferInsert)[] = [];
  const pointsRows: (typeof pointsEntries.$inferInsert)[] = [];
  const reviewRows: (typeof reviews.$inferInsert)[] = [];

  for (const {
    service,
    start,
    isNoShow,
    review,
    ...values
  } of demoAppointments.toSorted(
    (first, second) => first.start - second.start,
  )) {
    const id = randomUUID();
    const times = computeAppointmentTimes(new Date(start), service.durationMin);
    const pastStatus = isNoShow ? 'no_show' : 'completed';
    const status = times.endAt < settledBefore ? pastStatus : 'booked';
    const bookedAt = new Date(
      Math.min(start, settledBefore.getTime()) - 7 * DAY_MS,
    );
    const {
      id: serviceId,
      name: serviceName,
      durationMin,
      priceCents,
    } = service;
    appointmentRows.push({
      ...values,
      ...times,
      id,
      originalAppointmentId: id,
      serviceId,
      serviceName,
      durationMin,
      priceCents,
      status,
      bookedAt,
      createdAt: bookedAt,
    });

    if (status === 'completed') {
      const entry = {
        userId: values.ownerId,
        appointmentId: id,
        createdAt: times.endAt,
      };
      pointsRows.push({
        ...entry,
        reason: 'visit',
        delta: computeVisitPoints(priceCents),
      });
      if (review) {
        pointsRows.push({ ...entry, reason: 'review', delta: REVIEW_POINTS });
        reviewRows.push({
          ...review,
          appointmentId: id,
          staffId: values.staffId,
          ownerId: values.ownerId,
          createdAt: times.endAt,
          editableUntil: addMilliseconds(
            times.endAt,
            REVIEW_EDIT_DAYS * DAY_MS,
          ),
        });
      }
    }
  }

  await transaction.insert(appointments).values(appointmentRows);
  await transaction.insert(pointsEntries).values(pointsRows);
  await transaction.insert(reviews).values(reviewRows);
}
