let previousTask: Promise<unknown> = Promise.resolve();

/** Runs tasks one at a time, because they read and write the same stored records. */
export function runExclusively<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  const result = previousTask.then(task, task);
  previousTask = result;
  return result;
}
