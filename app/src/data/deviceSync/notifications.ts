import type { Appointment } from '@featherline/contract/appointments';
import type { Reminder } from '@featherline/contract/notifications';
import type { DeviceNotifications } from '../../domain/deviceAdapters';
import {
  acknowledgePushes,
  fetchPushes,
  registerDevice,
} from '../api/notifications';
import { defineStoredValue } from '../localStore';
import { getServerTime } from '../serverClock';
import { runExclusively } from './runExclusively';

// Android keeps at most 50 pending triggers, and iOS 64.
const MAX_TRIGGER_COUNT = 40;
const MAX_HANDLED_ID_COUNT = 500;

interface NotificationState {
  isDeviceRegistered: boolean;
  /** The reminders of the upcoming appointments at the last fetch. */
  reminders: Reminder[];
  /** The ids that this device has shown or scheduled. */
  handledIds: string[];
}

const INITIAL_STATE: NotificationState = {
  isDeviceRegistered: false,
  reminders: [],
  handledIds: [],
};
const storedState = defineStoredValue('notificationState', INITIAL_STATE);

async function updateState(changes: Partial<NotificationState>): Promise<void> {
  await storedState.write({ ...(await storedState.read()), ...changes });
}

async function setHandled(id: string, isHandled: boolean): Promise<void> {
  const otherIds = (await storedState.read()).handledIds.filter(
    handledId => handledId !== id,
  );
  await updateState({
    handledIds: isHandled
      ? [...otherIds, id].slice(-MAX_HANDLED_ID_COUNT)
      : otherIds,
  });
}

/** Makes the scheduled triggers match the appointments' reminders. Without appointments, it reapplies the last ones. */
export async function reconcileReminders(
  notifications: DeviceNotifications,
  upcomingAppointments?: Appointment[],
): Promise<void> {
  if (upcomingAppointments) {
    await updateState({
      reminders: upcomingAppointments.flatMap(
        appointment => appointment.reminders,
      ),
    });
  }
  const { reminders } = await storedState.read();

  for (const scheduledId of await notifications.listScheduledIds()) {
    if (!reminders.some(({ id }) => id === scheduledId)) {
      await notifications.cancelScheduled(scheduledId);
      await setHandled(scheduledId, false);
    }
  }
  if (!(await notifications.hasPermission())) {
    return;
  }

  const futureReminders = reminders
    .filter(({ dueAt }) => Date.parse(dueAt) > getServerTime())
    .sort((first, second) => first.dueAt.localeCompare(second.dueAt))
    .slice(0, MAX_TRIGGER_COUNT);
  // Existing triggers are scheduled again, because on iOS they shift when the phone changes time zone.
  for (const reminder of futureReminders) {
    if (await notifications.scheduleNotification(reminder, reminder.dueAt)) {
      await setHandled(reminder.id, true);
    }
  }
}

/** Shows and acknowledges this device's pushes. Returns how many there were. */
export async function receivePushes(
  notifications: DeviceNotifications,
): Promise<number> {
  const { isDeviceRegistered, handledIds } = await storedState.read();
  if (!isDeviceRegistered) {
    await registerDevice();
    await updateState({ isDeviceRegistered: true });
  }
  const pushes = await fetchPushes();
  if (pushes.length === 0) {
    return 0;
  }

  if (await notifications.hasPermission()) {
    for (const push of pushes.filter(({ id }) => !handledIds.includes(id))) {
      await notifications.showNotification(push);
      await setHandled(push.id, true);
    }
  }
  await acknowledgePushes(pushes.map(({ id }) => id));
  return pushes.length;
}

export function clearNotifications(
  notifications: DeviceNotifications,
): Promise<void> {
  return runExclusively(async () => {
    await storedState.write(INITIAL_STATE);
    await notifications.cancelAll();
  });
}
