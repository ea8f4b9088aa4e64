import type {
  Appointment,
  AppointmentsQuery,
  HoldSlotRequest,
} from '@featherline/contract/appointments';
import type { Page } from '@featherline/contract/common';
import type { Slots, SlotsQuery } from '@featherline/contract/slots';
import { getJson, sendJson } from '../apiClient';

export function fetchAppointments(
  query: AppointmentsQuery,
): Promise<Page<Appointment>> {
  return getJson('/appointments', query);
}

export function fetchLatestAppointment(
  appointmentId: string,
): Promise<Appointment> {
  return getJson(`/appointments/${appointmentId}/latest`);
}

export function cancelAppointment(appointmentId: string): Promise<Appointment> {
  return sendJson('POST', `/appointments/${appointmentId}/cancel`);
}

export function fetchSlots(query: SlotsQuery): Promise<Slots> {
  return getJson('/slots', query);
}

export function holdSlot(request: HoldSlotRequest): Promise<Appointment> {
  return sendJson('POST', '/appointments/hold', request);
}

export function releaseHold(holdId: string): Promise<void> {
  return sendJson('POST', `/appointments/${holdId}/release`);
}

/** Books a hold. A reschedule hold also cancels the appointment that it replaces. */
export function bookHold(
  hold: Appointment,
  notes: string,
): Promise<Appointment> {
  return hold.replacedAppointmentId
    ? sendJson(
        'POST',
        `/appointments/${hold.replacedAppointmentId}/reschedule`,
        { holdId: hold.id, notes },
      )
    : sendJson('POST', `/appointments/${hold.id}/confirm`, { notes });
}
