import { addMilliseconds, DAY_MS } from '@featherline/contract/time/durations';
import type { Transaction } from '../../db/connection';
import { assertNoPatchTestReaction } from '../patchTests/patchTests';
import { findFreeStaffId } from '../slots/availability';
import { loadStaffSchedules } from '../slots/staffSchedules';
import { getStudioSettings } from '../studio/settings';
import { assertSubjectCanBook, type BookingSubject } from './bookingSubject';
import { computeAppointmentTimes, createSlotUnavailableError } from './rules';

interface RequestedSlot {
  serviceId: string;
  durationMin: number;
  /** Omitted for any staff member. */
  staffId?: string;
  startAt: Date;
  /** The time of the hold. The minimum notice counts from it, so a hold stays valid until it expires. */
  createdAt: Date;
}

/** Applies every rule of a client's booking, and returns the staff member who takes the slot. */
export async function validateSlot(
  transaction: Transaction,
  subject: BookingSubject,
  slot: RequestedSlot,
): Promise<string> {
  const { serviceId, durationMin, startAt, createdAt } = slot;
  await assertNoPatchTestReaction(transaction, subject.personId, serviceId);
  const { timeZone } = await getStudioSettings(transaction);
  const staffSchedules = await loadStaffSchedules(transaction, {
    serviceId,
    staffId: slot.staffId,
    from: addMilliseconds(startAt, -DAY_MS),
    until: addMilliseconds(startAt, DAY_MS),
    holdsActiveAt: createdAt,
    ownerId: subject.ownerId,
    replacedAppointmentId: subject.replacedAppointment?.id,
  });

  // The person's own appointments are checked afterwards, where the error can name that cause.
  const staffId = findFreeStaffId(
    {
      timeZone,
      now: createdAt.getTime(),
      durationMin,
      staffSchedules,
      personIntervals: [],
    },
    startAt.getTime(),
  );
  if (!staffId) {
    throw createSlotUnavailableError();
  }
  assertSubjectCanBook(subject, computeAppointmentTimes(startAt, durationMin));
  return staffId;
}
