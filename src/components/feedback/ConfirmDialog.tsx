import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { Dialog } from './Dialog';
import { FormError } from './FormError';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmDialogProps extends Confirmation {
  isVisible: boolean;
  isDestructive?: boolean;
  /** Keeps the dialog open, so that a failure of the action is seen. */
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  errorMessage,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function handleClose() {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Dialog {...dialogProps} onClose={handleClose}>
      <FormError message={errorMessage} align="center" />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <TextButton
        label={cancelLabel ?? t('actions.cancel')}
        color="text"
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </Dialog>
  );
}
