import { waitFor } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
} from 'react-native';
import {
  expireJob,
  fetchState,
  startJob,
} from '../../test/nativeMocks/backgroundFetch';
import {
  type PhonePlatform,
  setPlatform,
} from '../../test/nativeMocks/platform';
import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('react-native-background-fetch', () =>
  jest.requireActual('../../test/nativeMocks/backgroundFetch'),
);

function launchApp(platform: PhonePlatform, appState: AppStateStatus) {
  const task = jest.fn<Promise<void>, []>();
  setPlatform(platform);
  AppState.currentState = appState;
  registerBackgroundRefresh(task);
  return task;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
  DeviceEventEmitter.removeAllListeners('change');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
});

describe.each([
  ['ios', 'running', 'active'],
  ['ios', 'running', 'background'],
  ['android', 'running', 'active'],
  ['android', 'terminated', 'background'],
] as const)(
  'on %s, app %s, launch state %s',
  (platform, processState, appState) => {
    test('finishes the job only after the task', async () => {
      let wasJobRunning = false;
      launchApp(platform, appState).mockImplementation(async () => {
        await Promise.resolve();
        wasJobRunning = fetchState.isJobRunning;
      });

      await startJob(processState);

      expect(wasJobRunning).toBe(true);
      expect(fetchState.isJobRunning).toBe(false);
    });

    test('finishes the job when the task rejects', async () => {
      launchApp(platform, appState).mockRejectedValue(
        new Error('Network Error'),
      );

      await startJob(processState);

      expect(fetchState.isJobRunning).toBe(false);
    });

    test('finishes the job on timeout without running the task again', async () => {
      const task = launchApp(platform, appState);
      task.mockReturnValue(new Promise(() => {}));
      startJob(processState);

      await expireJob(processState);

      expect(fetchState.isJobRunning).toBe(false);
      expect(task).toHaveBeenCalledTimes(1);
    });
  },
);

test('schedules the Android job to outlive termination and a restart', () => {
  launchApp('android', 'active');

  expect(fetchState.config).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('does not cancel the Android job that started the process', () => {
  fetchState.isJobRunning = true;

  launchApp('android', 'background');

  expect(fetchState.isJobRunning).toBe(true);
});

test('schedules the Android job when the app reaches the foreground', () => {
  launchApp('android', 'background');

  DeviceEventEmitter.emit('change', 'active');

  expect(fetchState.config?.minimumFetchInterval).toBe(15);
});

test('logs a warning when Background App Refresh is off on iOS', async () => {
  fetchState.isAvailable = false;

  launchApp('ios', 'active');

  await waitFor(() =>
    expect(console.warn).toHaveBeenCalledWith(
      expect.stringContaining('unavailable'),
    ),
  );
});
