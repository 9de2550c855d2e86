import pLimit, { type LimitFunction } from 'p-limit';
import { createBusyError } from './errors';

interface QueueLimits {
  concurrency: number;
  /** Both counts include the running tasks. */
  maxTasks: number;
  maxTasksPerOwner: number;
}

interface WorkQueue {
  /**
   * Runs one task of `ownerId` at a time, so that owners take turns. Rejects at
   * once with a 503 when the queue, or the owner's share of it, is full.
   */
  runTask<Result>(
    ownerId: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  waitForTasks(): Promise<unknown>;
}

function createWorkQueue(
  stopSignal: AbortSignal,
  { concurrency, maxTasks, maxTasksPerOwner }: QueueLimits,
): WorkQueue {
  const runLimited = pLimit(concurrency);
  const tasks = new Set<Promise<unknown>>();
  const owners = new Map<
    string,
    { runInOrder: LimitFunction; taskCount: number }
  >();

  return {
    async runTask(ownerId, task) {
      const owner = owners.get(ownerId) ?? {
        runInOrder: pLimit(1),
        taskCount: 0,
      };
      if (tasks.size >= maxTasks || owner.taskCount >= maxTasksPerOwner) {
        throw createBusyError();
      }
      const result = owner.runInOrder(() =>
        runLimited(() => {
          stopSignal.throwIfAborted();
          return task();
        }),
      );
      tasks.add(result);
      owners.set(ownerId, owner);
      owner.taskCount += 1;
      try {
        return await result;
      } finally {
        tasks.delete(result);
        owner.taskCount -= 1;
        if (owner.taskCount === 0) {
          owners.delete(ownerId);
        }
      }
    },

    waitForTasks: () => Promise.allSettled(tasks),
  };
}

/** Every kind of work that takes much memory, CPU time or a connection for long. */
export function createWorkQueues(stopSignal: AbortSignal) {
  const companyLimits = { maxTasks: 32, maxTasksPerOwner: 8 };
  const employeeLimits = { maxTasks: 500, maxTasksPerOwner: 100 };
  const createQueue = (limits: QueueLimits) =>
    createWorkQueue(stopSignal, limits);
  return {
    imports: createQueue({ concurrency: 1, ...companyLimits }),
    longWrites: createQueue({ concurrency: 1, ...companyLimits }),
    longReads: createQueue({ concurrency: 2, ...companyLimits }),
    /** Selfies as the app sends them. */
    selfies: createQueue({ concurrency: 16, ...employeeLimits }),
    documents: createQueue({ concurrency: 2, ...employeeLimits }),
    largeFiles: createQueue({ concurrency: 1, ...employeeLimits }),
  };
}

export type WorkQueues = ReturnType<typeof createWorkQueues>;
