import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { MAX_RECEIPT_COUNT } from '@muster/domain/expenses/schemas';
import type { Attachment } from '@muster/domain/media/attachment';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import {
  importReceipts,
  toRejectionReason,
  type ReceiptRejection,
} from '../../services/expenses/receipt-files';
import {
  buildProgressKey,
  buildUploadQuery,
} from '../../services/media/attachments';
import { useIsOnline } from '../app/useIsOnline';
import { useServices } from '../app/useServices';
import { useFormat } from '../format/useFormat';

const UPLOAD_STATUSES = {
  pending: 'uploading',
  success: 'uploaded',
  error: 'failed',
} as const;

export type ClaimControl = Control<ClaimFormValues, unknown, ClaimFormValues>;

function useReceiptTexts() {
  const { t } = useTranslation('expenses');
  const maxSize = useFormat().formatFileSize(MAX_MEDIA_BYTES);
  const limits = { maxCount: MAX_RECEIPT_COUNT, maxSize };
  return {
    hint: t('receipts.hint', limits),
    formatRejection: ({ name, reason }: ReceiptRejection) =>
      t(`receipts.rejected.${reason}`, { name, ...limits }),
  };
}

export function useReceiptsField(control: ClaimControl) {
  const { files } = useServices().device;
  const { hint, formatRejection } = useReceiptTexts();
  const { field, fieldState } = useController({ control, name: 'receipts' });
  const [rejectionMessages, setRejectionMessages] = useState<string[]>([]);
  const freeCount = MAX_RECEIPT_COUNT - field.value.length;

  async function addFiles(pickedFiles: PickedFile[]) {
    const result = await importReceipts(files, pickedFiles, freeCount);
    setRejectionMessages(result.rejections.map(formatRejection));
    if (result.receipts.length > 0) {
      field.onChange([...field.value, ...result.receipts]);
    }
  }

  return {
    receipts: field.value,
    freeCount,
    hint,
    errorMessage: fieldState.error?.message,
    rejectionMessages,
    addFiles,
    removeReceipt: (receipt: Attachment) =>
      field.onChange(field.value.filter(other => other !== receipt)),
  };
}

export function useReceiptUpload(receipt: Attachment) {
  const services = useServices();
  const isOnline = useIsOnline();
  const { formatRejection } = useReceiptTexts();
  const upload = useQuery(buildUploadQuery(services, 'receipt', receipt));
  const { data: progress = 0 } = useQuery<number>({
    queryKey: buildProgressKey(receipt),
    queryFn: skipToken,
  });
  const reason = toRejectionReason(upload.error);
  const uri =
    receipt.location === 'phone'
      ? services.device.files.getUri(receipt.path)
      : undefined;

  return {
    status:
      upload.isError && !isOnline
        ? ('offline' as const)
        : UPLOAD_STATUSES[upload.status],
    progress,
    /** Set when the server refuses the file itself. */
    rejectionMessage: reason && formatRejection({ name: receipt.name, reason }),
    thumbnail: upload.data
      ? { path: upload.data.path, previewUri: uri }
      : { uri },
    retryUpload: () => upload.refetch(),
  };
}
