import type { Store } from '../../redux/store';
import {
  uploadFailed,
  uploadStarted,
  uploadSucceeded,
} from '../../redux/uploads-slice';
import { getErrorCode } from '../../utils/error-code';
import { createBackoffTimer } from '../events/backoff-timer';
import { isQueued } from './outbox-format';
import { runUploadStep, type UploadContext } from './upload-steps';

const MAX_RETRY_DELAY_MS = 60_000;

/** Empties one session's queues, one request at a time, and retries after a failure. */
export function createUploader(context: UploadContext, store: Store) {
  const { punchQueue, pointQueue, signal } = context;
  const backoff = createBackoffTimer(flushQueues, MAX_RETRY_DELAY_MS);
  let isUploading = false;
  let latestUpload = Promise.resolve();

  function hasQueuedRecords(): boolean {
    return (
      pointQueue.countPoints() > 0 || punchQueue.getPunches().some(isQueued)
    );
  }

  async function uploadQueuedRecords(): Promise<void> {
    isUploading = true;
    store.dispatch(uploadStarted());
    try {
      while (!signal.aborted && hasQueuedRecords()) {
        await runUploadStep(context);
        backoff.reset();
      }
      store.dispatch(uploadSucceeded());
    } catch (error) {
      if (!signal.aborted) {
        store.dispatch(uploadFailed(getErrorCode(error) ?? 'unknown'));
        backoff.scheduleRetry();
      }
    } finally {
      isUploading = false;
    }
  }

  function flushQueues(): Promise<void> {
    if (!isUploading && !signal.aborted && hasQueuedRecords()) {
      latestUpload = uploadQueuedRecords();
    }
    return latestUpload;
  }

  signal.addEventListener('abort', backoff.reset);
  return { flushQueues, hasQueuedRecords };
}
