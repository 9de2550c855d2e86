import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/feedback/FormError';
import { Field } from '../../components/fields/Field';
import {
  useReceiptsField,
  type ClaimControl,
} from '../../hooks/expenses/useReceipts';
import { ReceiptPicker } from './ReceiptPicker';
import { ReceiptRow } from './ReceiptRow';

interface ReceiptsFieldProps {
  control: ClaimControl;
  isDisabled: boolean;
}

export function ReceiptsField({ control, isDisabled }: ReceiptsFieldProps) {
  const { t } = useTranslation('expenses');
  const field = useReceiptsField(control);

  return (
    <Field
      label={t('receipts.title')}
      hint={field.hint}
      errorMessage={field.errorMessage}
    >
      {field.receipts.map((receipt, index) => (
        <ReceiptRow
          key={receipt.path}
          receipt={receipt}
          number={index + 1}
          isDisabled={isDisabled}
          onRemove={() => field.removeReceipt(receipt)}
        />
      ))}
      {field.freeCount > 0 && (
        <ReceiptPicker
          maxCount={field.freeCount}
          isDisabled={isDisabled}
          onPick={field.addFiles}
        />
      )}
      {field.rejectionMessages.map((message, index) => (
        <FormError key={index} message={message} />
      ))}
    </Field>
  );
}
