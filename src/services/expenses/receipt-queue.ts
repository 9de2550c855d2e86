import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../../device/pickers';
import { createEmitter } from '../events/emitter';
import { onForegroundOrReconnect } from '../events/subscriptions';
import { ApiError, assertOnline } from '../http/api-error';
import type { Services } from '../types';
import type { PendingReceipt, QueuedReceipt } from './queued-receipt';
import {
  checkPickedFile,
  toRejectionReason,
  type ReceiptRejection,
} from './receipt-rejection';
import { getReceiptDirectory } from './unsent-claim';

interface QueueState {
  receipts: QueuedReceipt[];
  /** The files refused since the last pick. */
  rejections: ReceiptRejection[];
}

/** The receipts of one claim form. Each is uploaded as soon as it is picked. */
export function createReceiptQueue(
  services: Services,
  claimId: string,
  initialReceipts: QueuedReceipt[],
) {
  const { device, http } = services;
  const { files } = device;
  const directory = getReceiptDirectory(claimId);
  const emitter = createEmitter();
  const uploadsByKey = new Map<string, Promise<void>>();
  let state: QueueState = {
    // An upload that an earlier form began is no longer running.
    receipts: initialReceipts.map(receipt =>
      receipt.status === 'uploading'
        ? { ...receipt, status: 'failed' }
        : receipt,
    ),
    rejections: [],
  };

  function updateState(changes: Partial<QueueState>): void {
    state = { ...state, ...changes };
    emitter.emit();
  }

  function findReceipt(key: string): QueuedReceipt | undefined {
    return state.receipts.find(receipt => receipt.key === key);
  }

  function replaceReceipt(updated: QueuedReceipt): void {
    updateState({
      receipts: state.receipts.map(receipt =>
        receipt.key === updated.key ? updated : receipt,
      ),
    });
  }

  function removeReceipt(key: string): void {
    updateState({
      receipts: state.receipts.filter(receipt => receipt.key !== key),
    });
  }

  function addRejection(rejection: ReceiptRejection): void {
    updateState({ rejections: [...state.rejections, rejection] });
  }

  function updateProgress(key: string, progress: number): void {
    const receipt = findReceipt(key);
    // axios throttles progress events, so one can follow a failure.
    if (receipt?.status === 'uploading') {
      replaceReceipt({ ...receipt, progress });
    }
  }

  async function uploadReceipt({ key, file }: PendingReceipt): Promise<void> {
    replaceReceipt({ key, file, status: 'uploading', progress: 0 });
    try {
      assertOnline(device.network);
      const media = await http.upload(
        mediaEndpoints.uploadMedia,
        { kind: 'receipt' },
        file,
        progress => updateProgress(key, progress),
      );
      replaceReceipt({ key, file, status: 'uploaded', media });
    } catch (error) {
      const reason = toRejectionReason(error);
      if (reason) {
        removeReceipt(key);
        addRejection({ name: file.name, reason });
      } else {
        replaceReceipt({ key, file, status: 'failed', progress: 0 });
      }
    }
  }

  /** Copies the file first, because the system may delete a picker's file. */
  async function enqueueFile({ uri, name, mime }: PickedFile): Promise<void> {
    const key = createUuid();
    // iOS appends ".png" to a local image URI that has no extension.
    const file = {
      path: `${directory}/${key}.${mime.split('/')[1]}`,
      name,
      mime,
    };
    await files.importFile(uri, file.path);
    const receipt: PendingReceipt = {
      key,
      file,
      status: 'uploading',
      progress: 0,
    };
    updateState({ receipts: [...state.receipts, receipt] });
    uploadsByKey.set(receipt.key, uploadReceipt(receipt));
  }

  async function addFiles(pickedFiles: PickedFile[]): Promise<void> {
    updateState({ rejections: [] });
    for (const pickedFile of pickedFiles) {
      const { name, uri } = pickedFile;
      const reason = checkPickedFile(pickedFile, state.receipts.length);
      if (reason) {
        addRejection({ name, reason });
      } else {
        await enqueueFile(pickedFile).catch(() =>
          addRejection({ name, reason: 'notCopied' }),
        );
      }
      await files.deleteTemporaryFile(uri);
    }
  }

  function retryUploads(): void {
    for (const receipt of state.receipts) {
      if (receipt.status === 'failed') {
        uploadsByKey.set(receipt.key, uploadReceipt(receipt));
      }
    }
  }

  /** Marks every receipt whose file is on the phone for another upload. */
  function invalidateUploads(): void {
    for (const { key, file } of state.receipts) {
      if (file) {
        replaceReceipt({ key, file, status: 'failed', progress: 0 });
      }
    }
  }

  function getUploadedPath(key: string): string {
    const receipt = findReceipt(key);
    if (receipt?.status !== 'uploaded') {
      throw new ApiError({
        code: 'receipt_not_uploaded',
        message: `The receipt with key ${key} is not uploaded.`,
      });
    }
    return receipt.media.path;
  }

  /** Retries the failed uploads, and resolves with the server's path for each of `keys`. */
  async function finishUploads(keys: string[]): Promise<string[]> {
    retryUploads();
    await Promise.all(keys.map(key => uploadsByKey.get(key)));
    return keys.map(getUploadedPath);
  }

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    addFiles,
    removeReceipt,
    retryUploads,
    invalidateUploads,
    finishUploads,
    start() {
      retryUploads();
      return onForegroundOrReconnect(device, retryUploads);
    },
  };
}

export type ReceiptQueue = ReturnType<typeof createReceiptQueue>;
