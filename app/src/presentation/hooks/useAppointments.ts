import type {
  Appointment,
  AppointmentPeriod,
} from '@featherline/contract/appointments';
import type { Page } from '@featherline/contract/common';
import {
  type InfiniteData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  cancelAppointment,
  fetchAppointments,
  fetchLatestAppointment,
} from '../../data/api/appointments';
import {
  addToCalendar,
  type CalendarResult,
} from '../../data/deviceSync/calendarEvents';
import { offlineQueryOptions } from '../../data/queryCache';
import type { Mutation } from './queryTypes';
import { useDeviceAdapters } from './useDeviceAdapters';
import { flattenPages, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useStudio } from './useStudio';

const APPOINTMENT_LISTS_KEY = ['appointments'];

export function useAppointments(
  period: AppointmentPeriod,
): PagedQuery<Appointment> {
  return usePagedQuery({
    ...offlineQueryOptions,
    queryKey: [...APPOINTMENT_LISTS_KEY, period],
    fetchPage: cursor => fetchAppointments({ period, cursor }),
  });
}

/** Follows reschedules. It starts from the cached lists, so it also works offline. */
export function useLatestAppointment(
  appointmentId: string,
): UseQueryResult<Appointment> {
  const queryClient = useQueryClient();

  function findCachedAppointment(): Appointment | undefined {
    return queryClient
      .getQueriesData<InfiniteData<Page<Appointment>>>({
        queryKey: APPOINTMENT_LISTS_KEY,
      })
      .flatMap(([, data]) => (data ? flattenPages(data) : []))
      .find(({ id }) => id === appointmentId);
  }

  return useQuery({
    queryKey: ['appointment', appointmentId],
    queryFn: () => fetchLatestAppointment(appointmentId),
    initialData: findCachedAppointment,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useCancelAppointment(): Mutation<string, Appointment> {
  return useMutation({ mutationFn: cancelAppointment });
}

export function useAddToCalendar(): Mutation<Appointment, CalendarResult> {
  const { calendar } = useDeviceAdapters();
  const studio = useStudio();
  return useMutation({
    mutationFn: appointment => addToCalendar(calendar, appointment, studio),
    meta: { invalidatedKeys: [] },
  });
}
