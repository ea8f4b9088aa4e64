import { SLOT_UNAVAILABLE_MESSAGE } from '@featherline/contract/errors';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '@featherline/contract/time/durations';
import type { AppointmentRow } from '../../db/schema/appointments';
import { ApiError } from '../../http/ApiError';
import { BUFFER_MS } from '../slots/availability';

const FREE_CANCELLATION_NOTICE_MS = 24 * HOUR_MS;

export type AppointmentTimes = Pick<
  AppointmentRow,
  'startAt' | 'endAt' | 'blockedUntil'
>;

export function computeAppointmentTimes(
  startAt: Date,
  durationMin: number,
): AppointmentTimes {
  const endAt = addMilliseconds(startAt, durationMin * MINUTE_MS);
  return { startAt, endAt, blockedUntil: addMilliseconds(endAt, BUFFER_MS) };
}

export function getFreeCancellationDeadline(startAt: Date): Date {
  return addMilliseconds(startAt, -FREE_CANCELLATION_NOTICE_MS);
}

export function createSlotUnavailableError(): ApiError {
  return new ApiError('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE);
}

export function assertBooked(
  appointment: Pick<AppointmentRow, 'status' | 'rescheduled'>,
): void {
  if (appointment.status !== 'booked') {
    throw new ApiError(
      'appointment_not_booked',
      appointment.rescheduled
        ? 'This visit has been moved to another time'
        : 'This visit is no longer booked',
    );
  }
}

export function assertClientCanChange(
  appointment: AppointmentRow,
  now: Date,
): void {
  assertBooked(appointment);
  if (appointment.startAt <= now) {
    throw new ApiError(
      'appointment_started',
      'This visit has already started. Please call the studio.',
    );
  }
}
