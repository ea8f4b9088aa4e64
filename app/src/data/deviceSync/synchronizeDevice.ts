import type { Appointment } from '@featherline/contract/appointments';
import type { DeviceAdapters } from '../../domain/deviceAdapters';
import { fetchAppointments } from '../api/appointments';
import { setApiToken, setApiUrl } from '../apiClient';
import { hasErrorCode } from '../ApiError';
import { updateCalendarEvents } from './calendarEvents';
import {
  clearNotifications,
  receivePushes,
  reconcileReminders,
} from './notifications';
import { runExclusively } from './runExclusively';

/** Brings the phone's reminders, notifications and calendar events up to date with the server. */
export function synchronizeDevice({
  calendar,
  notifications,
}: DeviceAdapters): Promise<{ pushCount: number }> {
  return runExclusively(async () => {
    let upcomingAppointments: Appointment[] | undefined;
    try {
      // An account has fewer upcoming appointments than one page holds.
      upcomingAppointments = (await fetchAppointments({ period: 'upcoming' }))
        .items;
    } finally {
      await reconcileReminders(notifications, upcomingAppointments);
    }
    const pushCount = await receivePushes(notifications);
    await updateCalendarEvents(calendar, upcomingAppointments);
    return { pushCount };
  });
}

/** The background refresh. The system can run it in a process where `App` was never mounted. */
export async function synchronizeInBackground(
  deviceAdapters: DeviceAdapters,
): Promise<void> {
  const token = await deviceAdapters.tokenStorage.getToken();
  if (!token) {
    return;
  }
  setApiUrl(deviceAdapters.apiUrl);
  setApiToken(token);
  try {
    await synchronizeDevice(deviceAdapters);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    await clearNotifications(deviceAdapters.notifications);
  }
}
