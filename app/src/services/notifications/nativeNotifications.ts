import notifee from '@notifee/react-native';
import type { DeviceNotifications } from '../../domain/deviceAdapters';
import { scheduleNotification, showNotification } from './display';
import { hasPermission, requestPermission } from './permission';
import { subscribeToTaps } from './taps';

export const nativeNotifications: DeviceNotifications = {
  hasPermission,
  requestPermission,
  showNotification,
  scheduleNotification,
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduled: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToTaps,
};
