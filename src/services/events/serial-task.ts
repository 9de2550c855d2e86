/**
 * Returns a function that requests a run of `runTask`. Runs never overlap, and
 * the requests made before a run starts share it. A failure is logged under
 * `taskName`, so the returned promise never rejects.
 */
export function createSerialTask(
  taskName: string,
  runTask: () => Promise<void>,
): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return runTask();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun
        .then(startRun)
        .catch(error => console.warn(`${taskName} failed.`, error));
    }
    return latestRun;
  };
}
