/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
