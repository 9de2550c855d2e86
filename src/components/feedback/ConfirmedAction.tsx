import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

interface ConfirmedActionProps extends Confirmation {
  /** The dialog stays open until this settles, and shows a rejection. */
  onConfirm(): unknown;
  /** Renders the button that opens the dialog. */
  children(onPress: () => void): ReactNode;
}

/** A destructive action that asks first. */
export function ConfirmedAction({
  onConfirm,
  children: renderButton,
  ...confirmation
}: ConfirmedActionProps) {
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => setIsOpen(false),
  });

  function openDialog() {
    reset();
    setIsOpen(true);
  }

  return (
    <>
      {renderButton(openDialog)}
      <ConfirmDialog
        {...confirmation}
        isVisible={isOpen}
        isDestructive
        isBusy={isPending}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={mutate}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
