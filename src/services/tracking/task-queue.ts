type RunInOrder = <Result>(
  task: () => Promise<Result> | Result,
) => Promise<Result>;

/** Each task starts when the previous one has settled. A task must not await the network. */
export function createTaskQueue(): RunInOrder {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller gets the failure through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
