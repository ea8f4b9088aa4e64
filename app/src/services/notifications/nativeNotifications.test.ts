import { AuthorizationStatus } from '@notifee/react-native/jest-mock';
import { FakeNotifeeModule } from '../../../test/nativeMocks/FakeNotifeeModule';
import {
  reminderPayload,
  startNotificationProcess,
} from '../../../test/nativeMocks/notificationProcess';
import {
  type PhonePlatform,
  PLATFORMS,
} from '../../../test/nativeMocks/platform';

const DUE_AT = '2099-05-01T17:00:00Z';
const LATER_DUE_AT = '2099-05-01T18:00:00Z';

async function loadAdapter(platform: PhonePlatform) {
  const nativeModule = new FakeNotifeeModule(platform);
  const { notifications } = await startNotificationProcess(nativeModule);
  return { nativeModule, notifications };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('has no permission before it is requested', async () => {
    const { notifications } = await loadAdapter(platform);

    expect(await notifications.hasPermission()).toBe(false);
  });

  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
  ])('maps the prompt result %s to %s', async (status, expected) => {
    const { nativeModule, notifications } = await loadAdapter(platform);
    nativeModule.promptResult = AuthorizationStatus[status];

    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('shows the title and body', async () => {
    const { nativeModule, notifications } = await loadAdapter(platform);
    const { id, title, body } = reminderPayload;

    await notifications.showNotification(reminderPayload);

    expect(nativeModule.displayed.get(id)).toMatchObject({ title, body });
  });

  test('lists a scheduled notification', async () => {
    const { notifications } = await loadAdapter(platform);

    const isScheduled = await notifications.scheduleNotification(
      reminderPayload,
      DUE_AT,
    );

    expect(isScheduled).toBe(true);
    expect(await notifications.listScheduledIds()).toEqual([
      reminderPayload.id,
    ]);
  });

  test('shows a scheduled notification when it is due', async () => {
    const { nativeModule, notifications } = await loadAdapter(platform);
    await notifications.scheduleNotification(reminderPayload, DUE_AT);

    await nativeModule.fireDueTriggers(DUE_AT);

    expect([...nativeModule.displayed.keys()]).toEqual([reminderPayload.id]);
  });

  test('replaces a scheduled notification that has the same id', async () => {
    const { nativeModule, notifications } = await loadAdapter(platform);
    await notifications.scheduleNotification(reminderPayload, DUE_AT);

    await notifications.scheduleNotification(reminderPayload, LATER_DUE_AT);
    await nativeModule.fireDueTriggers(DUE_AT);

    expect(nativeModule.displayed.size).toBe(0);
    expect(await notifications.listScheduledIds()).toHaveLength(1);
  });

  test('returns false for a due time in the past', async () => {
    const { notifications } = await loadAdapter(platform);

    expect(
      await notifications.scheduleNotification(
        reminderPayload,
        '2020-05-01T17:00:00Z',
      ),
    ).toBe(false);
  });

  test('cancels only the given scheduled notification', async () => {
    const { notifications } = await loadAdapter(platform);
    await notifications.scheduleNotification(reminderPayload, DUE_AT);
    await notifications.scheduleNotification(
      { ...reminderPayload, id: 'other' },
      DUE_AT,
    );

    await notifications.cancelScheduled(reminderPayload.id);

    expect(await notifications.listScheduledIds()).toEqual(['other']);
  });

  test('cancels every scheduled and visible notification', async () => {
    const { nativeModule, notifications } = await loadAdapter(platform);
    await notifications.showNotification({ ...reminderPayload, id: 'visible' });
    await notifications.scheduleNotification(reminderPayload, DUE_AT);

    await notifications.cancelAll();

    expect(await notifications.listScheduledIds()).toEqual([]);
    expect(nativeModule.displayed.size).toBe(0);
  });
});

test('has no permission on Android while the channel is turned off', async () => {
  const { nativeModule, notifications } = await loadAdapter('android');
  await notifications.requestPermission();
  await notifications.showNotification(reminderPayload);

  nativeModule.areChannelsBlocked = true;

  expect(await notifications.hasPermission()).toBe(false);
});

test('makes a tap launch the app on Android', async () => {
  const { nativeModule, notifications } = await loadAdapter('android');

  await notifications.showNotification(reminderPayload);

  expect(nativeModule.displayed.get(reminderPayload.id)).toHaveProperty(
    'android.pressAction.launchActivity',
    'default',
  );
});
