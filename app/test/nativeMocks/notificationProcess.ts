import type { PushPayload } from '@featherline/contract/notifications';
import type { Event } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceNotifications } from '../../src/domain/deviceAdapters';
import type { FakeNotifeeModule } from './FakeNotifeeModule';

const EVENT_NAME = 'app.notifee.notification-event';
const APPOINTMENT_ID = '3f0c9a52-6a1e-4c57-9d0b-7e2f4b8a1c63';

export const reminderPayload: PushPayload = {
  id: `${APPOINTMENT_ID}:24h`,
  title: 'Your visit is tomorrow',
  body: 'Brow shaping at 10:00 AM',
  target: { type: 'appointment', appointmentId: APPOINTMENT_ID },
};

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Loads the adapter as a new process does. Only `nativeModule` and AsyncStorage keep their state. */
export async function startNotificationProcess(
  nativeModule: FakeNotifeeModule,
) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  Platform.OS = nativeModule.platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  const notifications: DeviceNotifications = jest.requireActual(
    '../../src/services/notifications/nativeNotifications',
  ).nativeNotifications;
  jest
    .requireActual('../../src/services/notifications/taps')
    .registerNotificationTapHandlers();
  await flushPromises();

  async function emitEvent(
    appState: 'foreground' | 'background',
    event: Event,
  ) {
    if (appState === 'foreground') {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (nativeModule.platform === 'ios') {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    } else {
      const runHeadlessTask = taskProviders.get(EVENT_NAME)();
      await runHeadlessTask(event);
    }
    await flushPromises();
  }

  return { notifications, emitEvent };
}
