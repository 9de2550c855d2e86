import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';

const SUBJECTS = {
  application: { endpoint: leaveEndpoints.withdrawRequest, texts: 'withdraw' },
  cancellation: {
    endpoint: leaveEndpoints.withdrawCancellation,
    texts: 'withdrawCancellation',
  },
} as const;

interface WithdrawButtonProps {
  subject: keyof typeof SUBJECTS;
  id: string;
}

export function WithdrawButton({ subject, id }: WithdrawButtonProps) {
  const { t } = useTranslation('leave');
  const getErrorMessage = useErrorMessage();
  const { endpoint, texts } = SUBJECTS[subject];
  const withdrawal = useApiMutation(endpoint, t(`${texts}.done`));
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    withdrawal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t(`${texts}.action`)}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming && !withdrawal.isSuccess}
        title={t(`${texts}.title`)}
        message={t(`${texts}.message`)}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        isDestructive
        isBusy={withdrawal.isPending}
        errorMessage={withdrawal.error && getErrorMessage(withdrawal.error)}
        onConfirm={() => withdrawal.mutate({ params: { id } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
