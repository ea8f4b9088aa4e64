import { Platform } from 'react-native';
import type {
  BackgroundFetchConfig,
  HeadlessEvent,
} from 'react-native-background-fetch';

type TaskCallback = (taskId: string) => unknown;
type EventHandler = (event: HeadlessEvent) => unknown;

const TASK_ID = 'react-native-background-fetch';

function createState() {
  return {
    isAvailable: true,
    isJobRunning: false,
    config: null as BackgroundFetchConfig | null,
    handlers: {} as { running?: EventHandler; terminated?: EventHandler },
  };
}

export const fetchState = createState();

beforeEach(() => {
  Object.assign(fetchState, createState());
});

type ProcessState = keyof typeof fetchState.handlers;

export async function startJob(processState: ProcessState) {
  fetchState.isJobRunning = true;
  await fetchState.handlers[processState]?.({
    taskId: TASK_ID,
    timeout: false,
  });
}

export async function expireJob(processState: ProcessState) {
  await fetchState.handlers[processState]?.({ taskId: TASK_ID, timeout: true });
}

/** Replaces react-native-background-fetch. */
export default {
  NETWORK_TYPE_ANY: 1,

  async configure(
    config: BackgroundFetchConfig,
    onEvent: TaskCallback,
    onTimeout: TaskCallback,
  ) {
    if (!fetchState.isAvailable) {
      throw new Error('STATUS_DENIED');
    }
    // Android cancels the running job before it schedules the new configuration.
    if (Platform.OS === 'android') {
      fetchState.isJobRunning = false;
    }
    fetchState.config = config;
    fetchState.handlers.running = ({ taskId, timeout }) =>
      timeout ? onTimeout(taskId) : onEvent(taskId);
  },

  registerHeadlessTask(handler: EventHandler) {
    fetchState.handlers.terminated = handler;
  },

  finish(taskId: string) {
    if (taskId === TASK_ID) {
      fetchState.isJobRunning = false;
    }
  },
};
