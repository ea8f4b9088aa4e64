import type {
  Appointment,
  StaffBookingRequest,
  StaffRescheduleRequest,
} from '@featherline/contract/appointments';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  applyAppointmentAction,
  type AppointmentAction,
  createStaffBooking,
  fetchStaffAppointment,
  moveAppointment,
} from '../../../data/api/staff/appointments';
import type { Mutation } from '../queryTypes';

export function useStaffAppointment(
  appointmentId: string,
): UseQueryResult<Appointment> {
  return useQuery({
    queryKey: ['staff', 'appointment', appointmentId],
    queryFn: () => fetchStaffAppointment(appointmentId),
  });
}

export function useCreateStaffBooking(): Mutation<
  StaffBookingRequest,
  Appointment
> {
  return useMutation({ mutationFn: createStaffBooking });
}

export function useMoveAppointment(
  appointmentId: string,
): Mutation<StaffRescheduleRequest, Appointment> {
  return useMutation({
    mutationFn: request => moveAppointment(appointmentId, request),
  });
}

export function useAppointmentAction(
  appointmentId: string,
): Mutation<AppointmentAction, Appointment> {
  return useMutation({
    mutationFn: action => applyAppointmentAction(appointmentId, action),
  });
}
