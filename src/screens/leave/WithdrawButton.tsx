import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useLeaveWithdrawal } from '../../hooks/leave/useLeaveWithdrawal';

interface WithdrawButtonProps {
  requestId: string;
}

export function WithdrawButton({ requestId }: WithdrawButtonProps) {
  const { t } = useTranslation('leave');
  const getErrorMessage = useErrorMessage();
  const withdrawal = useLeaveWithdrawal();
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
