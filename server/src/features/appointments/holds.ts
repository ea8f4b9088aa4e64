import {
  type Appointment,
  HOLD_DURATION_MINUTES,
  type HoldSlotRequest,
} from '@featherline/contract/appointments';
import {
  addMilliseconds,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  defineQuery,
  type Executor,
  type Transaction,
} from '../../db/connection';
import {
  type AppointmentRow,
  appointments,
  browTryOns,
} from '../../db/schema/appointments';
import { ApiError, requireRecord } from '../../http/ApiError';
import { getActiveService } from '../services/services';
import { runScheduleTransaction } from '../slots/scheduleTransaction';
import { getAppointment } from './appointmentDetails';
import { insertAppointment } from './appointmentRows';
import { isHeld } from './appointmentSql';
import { type BookingSubject, loadBookingSubject } from './bookingSubject';
import { assertClientCanChange, computeAppointmentTimes } from './rules';
import { validateSlot } from './slotValidation';

const deleteHoldsByOwner = defineQuery(db =>
  db
    .delete(appointments)
    .where(and(isHeld, eq(appointments.ownerId, sql.placeholder('ownerId'))))
    .prepare('delete_account_hold'),
);

export async function deleteAccountHold(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await deleteHoldsByOwner(transaction).execute({ ownerId });
}

async function assertOwnBrowTryOn(
  db: Executor,
  ownerId: string,
  browTryOnId: string,
): Promise<void> {
  const [browTryOn] = await db
    .select({ id: browTryOns.id })
    .from(browTryOns)
    .where(and(eq(browTryOns.id, browTryOnId), eq(browTryOns.userId, ownerId)));
  requireRecord(browTryOn, 'brow preview');
}

/** A reschedule changes the time or the staff member, and nothing else. */
function assertValidReplacement(
  { replacedAppointment: replaced, personId }: BookingSubject,
  slot: Pick<AppointmentRow, 'serviceId' | 'staffId' | 'startAt'>,
): void {
  if (!replaced) {
    return;
  }
  if (slot.serviceId !== replaced.serviceId || personId !== replaced.personId) {
    throw new ApiError(
      'hold_mismatch',
      'A rescheduled visit keeps its service and person',
    );
  }
  if (
    slot.staffId === replaced.staffId &&
    slot.startAt.getTime() === replaced.startAt.getTime()
  ) {
    throw new ApiError('hold_mismatch', 'That’s the time you already have');
  }
}

/** Holds a slot in place of the account's previous hold. */
export function holdSlot(
  context: ServerContext,
  ownerId: string,
  request: HoldSlotRequest,
): Promise<Appointment> {
  return runScheduleTransaction(context, async (transaction, now) => {
    const subject = await loadBookingSubject(
      transaction,
      { ...request, ownerId },
      now,
    );
    if (subject.replacedAppointment) {
      assertClientCanChange(subject.replacedAppointment, now);
    }
    if (request.browTryOnId) {
      await assertOwnBrowTryOn(transaction, ownerId, request.browTryOnId);
    }
    const service = await getActiveService(transaction, request.serviceId);
    const slot = {
      ...computeAppointmentTimes(new Date(request.start), service.durationMin),
      serviceId: service.id,
      durationMin: service.durationMin,
      createdAt: now,
    };
    const staffId = await validateSlot(transaction, subject, {
      ...slot,
      staffId: request.staffId,
    });

    assertValidReplacement(subject, { ...slot, staffId });
    await deleteAccountHold(transaction, ownerId);
    const holdId = await insertAppointment(
      transaction,
      {
        ...slot,
        ownerId,
        staffId,
        familyMemberId: subject.familyMemberId,
        serviceName: service.name,
        priceCents: service.priceCents,
        browTryOnId: request.browTryOnId,
        status: 'held',
        holdExpiresAt: addMilliseconds(now, HOLD_DURATION_MINUTES * MINUTE_MS),
      },
      subject.replacedAppointment,
    );
    return getAppointment(transaction, holdId);
  });
}

/** Does nothing unless the appointment is this account's hold. */
export function releaseHold(
  context: ServerContext,
  ownerId: string,
  holdId: string,
): Promise<void> {
  return runScheduleTransaction(context, async transaction => {
    await transaction
      .delete(appointments)
      .where(
        and(
          isHeld,
          eq(appointments.id, holdId),
          eq(appointments.ownerId, ownerId),
        ),
      );
  });
}
