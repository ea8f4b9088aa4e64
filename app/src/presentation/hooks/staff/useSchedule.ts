import type { Appointment } from '@featherline/contract/appointments';
import type {
  DaySchedule,
  DayScheduleQuery,
  FlaggedAppointments,
  ScheduleChange,
  TimeOff,
} from '@featherline/contract/schedule';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchAffectedAppointments,
  fetchDaySchedule,
  fetchFlaggedAppointments,
  fetchTimeOff,
  removeTimeOff,
  saveScheduleChange,
} from '../../../data/api/staff/schedule';
import type { Mutation } from '../queryTypes';

const REFRESH_INTERVAL_MS = 15_000;

export function useDaySchedule(
  query: DayScheduleQuery,
): UseQueryResult<DaySchedule> {
  return useQuery({
    queryKey: ['staff', 'schedule', query],
    queryFn: () => fetchDaySchedule(query),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useFlaggedAppointments(): UseQueryResult<FlaggedAppointments> {
  return useQuery({
    queryKey: ['staff', 'flaggedAppointments'],
    queryFn: fetchFlaggedAppointments,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useAffectedAppointments(
  change: ScheduleChange,
): UseQueryResult<Appointment[]> {
  return useQuery({
    queryKey: ['staff', 'affectedAppointments', change],
    queryFn: () => fetchAffectedAppointments(change),
    gcTime: 0,
  });
}

export function usePreviewScheduleChange(): Mutation<
  ScheduleChange,
  Appointment[]
> {
  return useMutation({
    mutationFn: fetchAffectedAppointments,
    meta: { invalidatedKeys: [] },
  });
}

export function useSaveScheduleChange(): Mutation<ScheduleChange> {
  return useMutation({ mutationFn: saveScheduleChange });
}

export function useTimeOff(): UseQueryResult<TimeOff[]> {
  return useQuery({ queryKey: ['staff', 'timeOff'], queryFn: fetchTimeOff });
}

export function useRemoveTimeOff(): Mutation<string> {
  return useMutation({ mutationFn: removeTimeOff });
}
