import { chooseRetryDelayMs } from '../http/api-error';
import { createBackoffTimer } from './backoff-timer';

const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Returns a function that repeats `runStep` while `hasWork`, until `signal`
 * aborts. Concurrent calls share one run, which never rejects. After a failed
 * step, the run resumes with backoff, or at once on the next call.
 */
export function createDrainLoop(
  hasWork: () => boolean,
  runStep: () => Promise<unknown>,
  signal: AbortSignal,
): () => Promise<void> {
  const backoff = createBackoffTimer(drainQueue, MAX_RETRY_DELAY_MS);
  const canRunStep = () => !signal.aborted && hasWork();
  let currentRun: Promise<void> | undefined;

  async function runSteps(): Promise<void> {
    try {
      while (canRunStep()) {
        await runStep();
        backoff.reset();
      }
    } catch (error) {
      if (!signal.aborted) {
        backoff.scheduleRetry(chooseRetryDelayMs(error));
      }
    } finally {
      currentRun = undefined;
    }
  }

  async function drainQueue(): Promise<void> {
    if (!currentRun && canRunStep()) {
      currentRun = runSteps();
    }
    await currentRun;
  }

  signal.addEventListener('abort', backoff.reset);
  return drainQueue;
}
