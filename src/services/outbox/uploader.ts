import type { Store } from '../../redux/store';
import {
  uploadFailed,
  uploadStarted,
  uploadSucceeded,
} from '../../redux/uploads-slice';
import { getErrorCode } from '../../utils/error-code';
import { createDrainLoop } from '../events/drain-loop';
import { isQueued } from './outbox-format';
import { runUploadStep, type UploadContext } from './upload-steps';

/** Empties one session's queues, one request at a time, and retries after a failure. */
export function createUploader(context: UploadContext, store: Store) {
  const { punchQueue, pointQueue, signal } = context;

  function hasQueuedRecords(): boolean {
    return (
      pointQueue.countPoints() > 0 || punchQueue.getPunches().some(isQueued)
    );
  }

  async function uploadNextRecords(): Promise<void> {
    store.dispatch(uploadStarted());
    try {
      await runUploadStep(context);
      store.dispatch(uploadSucceeded());
    } catch (error) {
      if (!signal.aborted) {
        store.dispatch(uploadFailed(getErrorCode(error) ?? 'unknown'));
      }
      throw error;
    }
  }

  return {
    flushQueues: createDrainLoop(hasQueuedRecords, uploadNextRecords, signal),
    hasQueuedRecords,
  };
}
