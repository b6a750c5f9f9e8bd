type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A rejected task does not affect the next one. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
