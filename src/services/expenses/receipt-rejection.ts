import { MAX_RECEIPT_COUNT } from '@muster/domain/expenses/schemas';
import {
  ACCEPTED_MIME_TYPES,
  MAX_MEDIA_BYTES,
} from '@muster/domain/media/schemas';
import type { PickedFile } from '../../device/pickers';
import { hasStatus } from '../http/api-error';
import { getErrorCode } from '../../utils/error-code';

/** A file that cannot be a receipt, however often its upload is retried. */
export interface ReceiptRejection {
  name: string;
  reason: 'wrongType' | 'tooLarge' | 'tooManyPixels' | 'tooMany' | 'notCopied';
}

type RejectionReason = ReceiptRejection['reason'];

export function checkPickedFile(
  { mime, sizeBytes }: PickedFile,
  receiptCount: number,
): RejectionReason | undefined {
  if (!ACCEPTED_MIME_TYPES.receipt.includes(mime)) {
    return 'wrongType';
  }
  if (sizeBytes > MAX_MEDIA_BYTES) {
    return 'tooLarge';
  }
  return receiptCount >= MAX_RECEIPT_COUNT ? 'tooMany' : undefined;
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
