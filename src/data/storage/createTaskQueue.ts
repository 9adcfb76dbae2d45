export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in order. A failed task stops no other. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
