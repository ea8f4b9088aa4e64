import { AppState, Platform } from 'react-native';
import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither platform allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

function runOnceInForeground(callback: () => void): void {
  if (AppState.currentState === 'active') {
    callback();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      callback();
    }
  });
}

/** Call at load: the system can start the process for `task` alone, with no component mounted. */
export function registerBackgroundRefresh(task: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } catch (error) {
      console.warn(`Background refresh failed: ${error}`);
    }
    BackgroundFetch.finish(taskId);
  }

  function scheduleTask(): void {
    // iOS rejects when Background App Refresh is off in the system settings.
    BackgroundFetch.configure(FETCH_CONFIG, runTask, taskId =>
      BackgroundFetch.finish(taskId),
    ).catch(error =>
      console.warn(`Background refresh is unavailable: ${error}`),
    );
  }

  if (Platform.OS === 'ios') {
    scheduleTask();
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // In a headless launch, `configure` would cancel the job that started the process.
  runOnceInForeground(scheduleTask);
}
