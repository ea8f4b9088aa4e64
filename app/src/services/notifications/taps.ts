import {
  type NotificationTarget,
  notificationTargetSchema,
} from '@featherline/contract/notifications';
import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

type TapListener = (target: NotificationTarget) => void;

// One tap can arrive as an event, as the initial notification, and again when Android
// restarts the process from the recent apps list, so the reported ids are stored.
const TAPPED_IDS_KEY = 'tappedNotificationIds';
const MAX_TAPPED_ID_COUNT = 50;

const listeners = new Set<TapListener>();
const pendingTargets: NotificationTarget[] = [];

function flushPendingTargets(): void {
  if (listeners.size === 0) {
    return;
  }
  for (const target of pendingTargets.splice(0)) {
    listeners.forEach(listener => listener(target));
  }
}

async function readTappedIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(TAPPED_IDS_KEY)) ?? '[]');
}

async function reportTap(
  { id, data }: Notification,
  tappedIds: string[],
): Promise<void> {
  const { data: target } = notificationTargetSchema.safeParse(data);
  if (!id || !target || tappedIds.includes(id)) {
    return;
  }
  tappedIds.push(id);
  pendingTargets.push(target);
  flushPendingTargets();
  await AsyncStorage.setItem(
    TAPPED_IDS_KEY,
    JSON.stringify(tappedIds.slice(-MAX_TAPPED_ID_COUNT)),
  );
}

/** Call at load: Android can start the process for a notification event alone, with no component mounted. */
export function registerNotificationTapHandlers(): void {
  const tappedIdsPromise = readTappedIds();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      await reportTap(detail.notification, await tappedIdsPromise);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
}

export function subscribeToTaps(listener: TapListener): () => void {
  listeners.add(listener);
  flushPendingTargets();
  return () => {
    listeners.delete(listener);
  };
}
