import {
  parseCronItems,
  run,
  type Runner,
  type Task,
  Logger as WorkerLogger,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { tasks } from './tasks';

const WORKER_CONCURRENCY = 3;
const EVERY_MINUTE = '* * * * *';

/** Starts running `tasks`. Any number of server processes can do so on one database. */
export function startScheduler(context: ServerContext): Promise<Runner> {
  const { db, logger } = context;
  const taskList: Record<string, Task> = {};
  for (const [taskName, runTask] of Object.entries(tasks)) {
    // The worker would store and log the error's message, which can quote users' data.
    taskList[taskName] = () =>
      runTask(context).catch(error =>
        logger.error({ err: error, taskName }, 'Task failed'),
      );
  }

  return run({
    pgPool: db.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      Object.keys(tasks).map(task => ({
        task,
        match: EVERY_MINUTE,
        options: { jobKey: task, maxAttempts: 1 },
      })),
    ),
    // Only batched completions are retried after a lost connection. An unbatched one becomes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') {
        logger.error(message);
      }
    }),
  });
}
