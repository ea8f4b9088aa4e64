import type {
  Appointment,
  AppointmentPeriod,
} from '@featherline/contract/appointments';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchAppointments } from '../../data/api/appointments';
import {
  flattenPages,
  offlineQueryOptions,
  pagedQueryOptions,
} from '../../data/queryCache';

export function useAppointments(
  period: AppointmentPeriod,
): UseInfiniteQueryResult<Appointment[]> {
  return useInfiniteQuery({
    queryKey: ['appointments', period],
    queryFn: ({ pageParam }) =>
      fetchAppointments({ period, cursor: pageParam }),
    select: flattenPages<Appointment>,
    ...pagedQueryOptions,
    ...offlineQueryOptions,
  });
}
