import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';

interface WithdrawRequestButtonProps {
  /** Any regularization of the request. */
  id: string;
}

export function WithdrawRequestButton({ id }: WithdrawRequestButtonProps) {
  const { t } = useTranslation('regularizations', { keyPrefix: 'withdraw' });
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { error, isPending, isSuccess, mutate, reset } = useApiMutation(
    regularizationEndpoints.withdrawRegularization,
    t('done'),
  );

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <TextButton
        color="bad"
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming && !isSuccess}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isDestructive
        isBusy={isPending}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={() => mutate({ params: { id } })}
        onCancel={closeDialog}
      />
    </>
  );
}
