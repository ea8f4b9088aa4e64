import type {
  Appointment,
  StaffBookingRequest,
  StaffRescheduleRequest,
} from '@featherline/contract/appointments';
import { getJson, sendJson } from '../../apiClient';
import { ApiError, hasErrorCode } from '../../ApiError';

/** The server's message suits a client who lost a race. Staff type any time, so theirs names the overlap. */
function rethrowWithOverlapMessage(error: unknown): never {
  throw hasErrorCode(error, 'slot_unavailable')
    ? new ApiError(
        error.code,
        'This artist has another visit then, or within 10 minutes of it.',
        { field: 'start' },
      )
    : error;
}

export function fetchStaffAppointment(
  appointmentId: string,
): Promise<Appointment> {
  return getJson(`/staff/appointments/${appointmentId}/latest`);
}

export function createStaffBooking(
  request: StaffBookingRequest,
): Promise<Appointment> {
  return sendJson<Appointment>('POST', '/staff/appointments', request).catch(
    rethrowWithOverlapMessage,
  );
}

export function moveAppointment(
  appointmentId: string,
  request: StaffRescheduleRequest,
): Promise<Appointment> {
  return sendJson<Appointment>(
    'POST',
    `/staff/appointments/${appointmentId}/reschedule`,
    request,
  ).catch(rethrowWithOverlapMessage);
}

export type AppointmentAction = 'complete' | 'no-show' | 'cancel' | 'keep';

export function applyAppointmentAction(
  appointmentId: string,
  action: AppointmentAction,
): Promise<Appointment> {
  return sendJson('POST', `/staff/appointments/${appointmentId}/${action}`);
}
