import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { MAX_RECEIPT_COUNT } from '@muster/domain/expenses/schemas';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/feedback/FormError';
import { Field } from '../../components/fields/Field';
import type { PickedFile } from '../../device/pickers';
import { useDevice } from '../../hooks/app/useDevice';
import { useFormat } from '../../hooks/format/useFormat';
import {
  importReceipts,
  type ReceiptRejection,
} from '../../services/expenses/receipt-files';
import { ReceiptPicker } from './ReceiptPicker';
import { ReceiptRow } from './ReceiptRow';

interface ReceiptsFieldProps {
  control: Control<ClaimFormValues, unknown, ClaimFormValues>;
}

export function ReceiptsField({ control }: ReceiptsFieldProps) {
  const { t } = useTranslation('expenses');
  const { formatFileSize } = useFormat();
  const { files } = useDevice();
  const { field, fieldState, formState } = useController({
    control,
    name: 'receipts',
  });
  const [rejections, setRejections] = useState<ReceiptRejection[]>([]);
  const receipts = field.value;
  const freeCount = MAX_RECEIPT_COUNT - receipts.length;
  const limits = {
    maxCount: MAX_RECEIPT_COUNT,
    maxSize: formatFileSize(MAX_MEDIA_BYTES),
  };
  const formatRejection = ({ name, reason }: ReceiptRejection) =>
    t(`receipts.rejected.${reason}`, { name, ...limits });

  async function addFiles(pickedFiles: PickedFile[]) {
    const result = await importReceipts(files, pickedFiles, freeCount);
    setRejections(result.rejections);
    if (result.receipts.length > 0) {
      field.onChange([...receipts, ...result.receipts]);
    }
  }

  return (
    <Field
      label={t('receipts.title')}
      hint={t('receipts.hint', limits)}
      errorMessage={fieldState.error?.message}
    >
      {receipts.map((receipt, index) => (
        <ReceiptRow
          key={receipt.path}
          receipt={receipt}
          number={index + 1}
          isDisabled={formState.isSubmitting}
          formatRejection={formatRejection}
          onRemove={() =>
            field.onChange(receipts.filter(other => other !== receipt))
          }
        />
      ))}
      {freeCount > 0 && (
        <ReceiptPicker
          maxCount={freeCount}
          isDisabled={formState.isSubmitting}
          onPick={addFiles}
        />
      )}
      {rejections.map((rejection, index) => (
        <FormError key={index} message={formatRejection(rejection)} />
      ))}
    </Field>
  );
}
