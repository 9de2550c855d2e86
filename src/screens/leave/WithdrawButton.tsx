import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';

interface WithdrawButtonProps {
  requestId: string;
}

export function WithdrawButton({ requestId }: WithdrawButtonProps) {
  const { t } = useTranslation('leave');
  const getErrorMessage = useErrorMessage();
  const withdrawal = useApiMutation(
    leaveEndpoints.withdrawRequest,
    t('withdraw.done'),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    withdrawal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('withdraw.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming && !withdrawal.isSuccess}
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        isDestructive
        isBusy={withdrawal.isPending}
        errorMessage={withdrawal.error && getErrorMessage(withdrawal.error)}
        onConfirm={() => withdrawal.mutate({ params: { id: requestId } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
