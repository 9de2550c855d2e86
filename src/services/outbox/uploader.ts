import type { Store } from '../../redux/store';
import {
  uploadFailed,
  uploadStarted,
  uploadSucceeded,
} from '../../redux/uploads-slice';
import { getErrorCode } from '../../utils/error-code';
import { createDrainLoop } from '../events/drain-loop';
import { isQueued } from './outbox-format';
import type { UploadContext } from './upload-requests';
import { runUploadStep } from './upload-steps';

/** Empties one session's queues, one request at a time, and retries after a failure. */
export function createUploader(context: UploadContext, store: Store) {
  const { device, punchQueue, pointQueue, archive, signal } = context;

  function hasQueuedRecords(): boolean {
    return (
      pointQueue.countPoints() > 0 ||
      punchQueue.getPunches().some(isQueued) ||
      archive.countDueSelfies() > 0
    );
  }

  function hasWork(): boolean {
    return (
      hasQueuedRecords() ||
      archive.getPunches().some(punch => punch.nextStep === 'resend')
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

  const loop = createDrainLoop(device, hasWork, uploadNextRecords);
  signal.addEventListener('abort', loop.stop);

  /** The upload continues if the phone is pocketed meanwhile. */
  async function flushQueues(): Promise<void> {
    if (hasWork()) {
      await device.background.keepRunningUntil(loop.flush());
    }
  }

  return { flushQueues, hasQueuedRecords };
}
