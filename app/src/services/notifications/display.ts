import type { PushPayload } from '@featherline/contract/notifications';
import notifee, {
  AlarmType,
  AndroidStyle,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { CHANNEL_ID, createChannel } from './channel';

const SMALL_ICON_COLOR = '#7B2450';

function buildNotification({
  id,
  title,
  body,
  target,
}: PushPayload): Notification {
  return {
    id,
    title,
    body,
    data: target,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: SMALL_ICON_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without this action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export async function showNotification(payload: PushPayload): Promise<void> {
  await createChannel();
  await notifee.displayNotification(buildNotification(payload));
}

export async function scheduleNotification(
  payload: PushPayload,
  dueAt: string,
): Promise<boolean> {
  await createChannel();
  const timestamp = Date.parse(dueAt);
  if (timestamp <= Date.now()) {
    return false;
  }
  await notifee.createTriggerNotification(buildNotification(payload), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // Android 14 drops an exact alarm unless the client grants a special permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  return true;
}
