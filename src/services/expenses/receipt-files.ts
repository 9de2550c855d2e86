import type { Attachment } from '@muster/domain/media/attachment';
import {
  ACCEPTED_MIME_TYPES,
  MAX_MEDIA_BYTES,
} from '@muster/domain/media/schemas';
import type { Files } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { hasStatus } from '../http/api-error';
import { importAttachment } from '../media/attachments';
import { getErrorCode } from '../../utils/error-code';

/** A file that cannot be a receipt, however often its upload is retried. */
export interface ReceiptRejection {
  name: string;
  reason: 'wrongType' | 'tooLarge' | 'tooManyPixels' | 'tooMany' | 'notCopied';
}

type RejectionReason = ReceiptRejection['reason'];

function checkPickedFile(
  { mime, sizeBytes }: PickedFile,
  freeCount: number,
): RejectionReason | undefined {
  if (!ACCEPTED_MIME_TYPES.receipt.includes(mime)) {
    return 'wrongType';
  }
  if (sizeBytes > MAX_MEDIA_BYTES) {
    return 'tooLarge';
  }
  return freeCount > 0 ? undefined : 'tooMany';
}

/** Copies up to `maxCount` acceptable files, and deletes the picker's copies. */
export async function importReceipts(
  files: Files,
  pickedFiles: PickedFile[],
  maxCount: number,
) {
  const receipts: Attachment[] = [];
  const rejections: ReceiptRejection[] = [];
  for (const file of pickedFiles) {
    const reason = checkPickedFile(file, maxCount - receipts.length);
    if (reason) {
      rejections.push({ name: file.name, reason });
    } else {
      await importAttachment(files, file).then(
        receipt => receipts.push(receipt),
        () => rejections.push({ name: file.name, reason: 'notCopied' }),
      );
    }
    await files.deleteTemporaryFile(file.uri);
  }
  return { receipts, rejections };
}

/** Undefined for an `uploadError` that a retry can resolve. */
export function toRejectionReason(
  uploadError: unknown,
): RejectionReason | undefined {
  if (getErrorCode(uploadError) === 'image_too_large') {
    return 'tooManyPixels';
  }
  if (hasStatus(uploadError, 413)) {
    return 'tooLarge';
  }
  return hasStatus(uploadError, 415) ? 'wrongType' : undefined;
}
