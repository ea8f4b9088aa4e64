import type { Appointment } from '@featherline/contract/appointments';
import type { List } from '@featherline/contract/common';
import type {
  DaySchedule,
  DayScheduleQuery,
  FlaggedAppointments,
  ScheduleChange,
  TimeOff,
} from '@featherline/contract/schedule';
import { getItems, getJson, sendJson } from '../../apiClient';

export function fetchDaySchedule(
  query: DayScheduleQuery,
): Promise<DaySchedule> {
  return getJson('/staff/schedule', query);
}

export function fetchFlaggedAppointments(): Promise<FlaggedAppointments> {
  return getJson('/staff/schedule/flagged');
}

export async function fetchAffectedAppointments(
  change: ScheduleChange,
): Promise<Appointment[]> {
  return (
    await sendJson<List<Appointment>>('POST', '/staff/schedule/preview', change)
  ).items;
}

export function saveScheduleChange(change: ScheduleChange): Promise<void> {
  return change.type === 'time_off'
    ? sendJson('POST', '/staff/time-off', change.timeOff)
    : sendJson('PATCH', `/staff/members/${change.staffId}`, change.changes);
}

export function fetchTimeOff(): Promise<TimeOff[]> {
  return getItems('/staff/time-off');
}

export function removeTimeOff(timeOffId: string): Promise<void> {
  return sendJson('DELETE', `/staff/time-off/${timeOffId}`);
}
