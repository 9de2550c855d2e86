import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { MAX_RECEIPT_COUNT } from '@muster/domain/expenses/schemas';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { useEffect, useSyncExternalStore } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/feedback/FormError';
import { Field } from '../../components/fields/Field';
import { useFormat } from '../../hooks/format/useFormat';
import type { ReceiptQueue } from '../../services/expenses/receipt-queue';
import { ReceiptPicker } from './ReceiptPicker';
import { ReceiptRow } from './ReceiptRow';

interface ReceiptsFieldProps {
  control: Control<ClaimFormValues, unknown, ClaimFormValues>;
  queue: ReceiptQueue;
  isDisabled: boolean;
}

export function ReceiptsField({
  control,
  queue,
  isDisabled,
}: ReceiptsFieldProps) {
  const { t } = useTranslation('expenses');
  const { formatFileSize } = useFormat();
  const { field, fieldState } = useController({ control, name: 'receiptKeys' });
  const { receipts, rejections } = useSyncExternalStore(
    queue.subscribe,
    queue.getState,
  );
  const { onChange } = field;
  const limits = {
    maxCount: MAX_RECEIPT_COUNT,
    maxSize: formatFileSize(MAX_MEDIA_BYTES),
  };

  useEffect(
    () =>
      queue.subscribe(() =>
        onChange(queue.getState().receipts.map(({ key }) => key)),
      ),
    [queue, onChange],
  );

  return (
    <Field
      label={t('receipts.title')}
      hint={t('receipts.hint', limits)}
      errorMessage={fieldState.error?.message}
    >
      {receipts.map((receipt, index) => (
        <ReceiptRow
          key={receipt.key}
          receipt={receipt}
          number={index + 1}
          isDisabled={isDisabled}
          onRetry={queue.retryUploads}
          onRemove={() => queue.removeReceipt(receipt.key)}
        />
      ))}
      {receipts.length < MAX_RECEIPT_COUNT && (
        <ReceiptPicker queue={queue} isDisabled={isDisabled} />
      )}
      {rejections.map(({ name, reason }, index) => (
        <FormError
          key={index}
          message={t(`receipts.rejected.${reason}`, { name, ...limits })}
        />
      ))}
    </Field>
  );
}
