import type { Device } from '../../device/device';
import { chooseRetryDelayMs } from '../http/api-error';
import { createBackoffTimer } from './backoff-timer';
import { combineSubscriptions, onForegroundOrReconnect } from './subscriptions';

const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Repeats `runStep` while `hasWork`. After a failed step, the run resumes with
 * backoff, or at once on a reconnect, in the foreground or on `flush`.
 */
export function createDrainLoop(
  device: Device,
  hasWork: () => boolean,
  runStep: () => Promise<unknown>,
) {
  const backoff = createBackoffTimer(flush, MAX_RETRY_DELAY_MS);
  let isStopped = false;
  let currentRun: Promise<void> | undefined;
  const canRunStep = () => !isStopped && hasWork();

  async function runSteps(): Promise<void> {
    try {
      while (canRunStep()) {
        await runStep();
        backoff.reset();
      }
    } catch (error) {
      if (!isStopped) {
        backoff.scheduleRetry(chooseRetryDelayMs(error));
      }
    } finally {
      currentRun = undefined;
    }
  }

  /** Concurrent calls share one run, which never rejects. */
  async function flush(): Promise<void> {
    if (!currentRun && canRunStep()) {
      currentRun = runSteps();
    }
    await currentRun;
  }

  function stop(): void {
    isStopped = true;
    backoff.reset();
  }

  function start() {
    void flush();
    return combineSubscriptions([onForegroundOrReconnect(device, flush), stop]);
  }

  return { flush, start, stop };
}
