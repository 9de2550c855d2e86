import type { Logger } from 'pino';

/** Work that outlives its request, and that a graceful stop waits for. */
export interface BackgroundTasks {
  /** Logs a failure under `name` instead of throwing. */
  runTask(name: string, task: () => Promise<unknown>): void;
  waitForTasks(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();

  return {
    runTask(name, task) {
      const runningTask = task()
        .catch(error => logger.error({ err: error, task: name }, 'task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },

    async waitForTasks() {
      await Promise.all(runningTasks);
    },
  };
}
