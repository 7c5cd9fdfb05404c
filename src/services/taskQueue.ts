export type EnqueueTask = <Result>(
  task: () => Result | Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection reaches only its caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
