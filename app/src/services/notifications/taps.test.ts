import type { Notification } from '@notifee/react-native';
import { EventType } from '@notifee/react-native/jest-mock';
import { FakeNotifeeModule } from '../../../test/nativeMocks/FakeNotifeeModule';
import {
  reminderPayload,
  startNotificationProcess,
} from '../../../test/nativeMocks/notificationProcess';
import { PLATFORMS } from '../../../test/nativeMocks/platform';

describe.each(PLATFORMS)('on %s', platform => {
  const listener = jest.fn();
  let nativeModule: FakeNotifeeModule;
  let notification: Notification;

  beforeEach(async () => {
    listener.mockClear();
    nativeModule = new FakeNotifeeModule(platform);
    const { notifications } = await startNotificationProcess(nativeModule);
    await notifications.showNotification(reminderPayload);
    [notification] = nativeModule.displayed.values();
  });

  function createPressEvent() {
    return { type: EventType.PRESS, detail: { notification } };
  }

  async function startSubscribedProcess() {
    const appProcess = await startNotificationProcess(nativeModule);
    const unsubscribe = appProcess.notifications.subscribeToTaps(listener);
    return { ...appProcess, unsubscribe };
  }

  test.each(['foreground', 'background'] as const)(
    'reports a tap in the %s',
    async appState => {
      const { emitEvent } = await startSubscribedProcess();

      await emitEvent(appState, createPressEvent());

      expect(listener.mock.calls).toEqual([[reminderPayload.target]]);
    },
  );

  test('reports the tap that launched the app', async () => {
    nativeModule.initialNotification = notification;

    await startSubscribedProcess();

    expect(listener.mock.calls).toEqual([[reminderPayload.target]]);
  });

  test('reports a launch tap once when it also arrives as an event', async () => {
    nativeModule.initialNotification = notification;
    const { emitEvent } = await startSubscribedProcess();

    await emitEvent('foreground', createPressEvent());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores an initial notification that an earlier process reported', async () => {
    const { emitEvent } = await startSubscribedProcess();
    await emitEvent('background', createPressEvent());
    nativeModule.initialNotification = notification;

    await startSubscribedProcess();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('holds a tap for the next subscriber', async () => {
    const { notifications, emitEvent, unsubscribe } =
      await startSubscribedProcess();
    const nextListener = jest.fn();
    unsubscribe();
    await emitEvent('background', createPressEvent());

    notifications.subscribeToTaps(nextListener);

    expect(listener).not.toHaveBeenCalled();
    expect(nextListener.mock.calls).toEqual([[reminderPayload.target]]);
  });

  test('does not repeat a reported tap to a later subscriber', async () => {
    nativeModule.initialNotification = notification;
    const { notifications } = await startSubscribedProcess();
    const laterListener = jest.fn();

    notifications.subscribeToTaps(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  test('ignores a dismissal', async () => {
    const { emitEvent } = await startSubscribedProcess();

    await emitEvent('background', {
      type: EventType.DISMISSED,
      detail: { notification },
    });

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a notification with an unknown target', async () => {
    const { emitEvent } = await startSubscribedProcess();
    notification.data = { type: 'unknown' };

    await emitEvent('foreground', createPressEvent());

    expect(listener).not.toHaveBeenCalled();
  });
});
