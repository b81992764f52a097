export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejection reaches the task's caller and does not stop later tasks. */
export function createSerialQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Runs `task` one at a time. Calls made before a run has started share that run. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueue = createSerialQueue();
  let waitingRun: Promise<Result> | null = null;
  return () => {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
