import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { useApiMutation } from '../../hooks/api/useApiMutation';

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
  const { endpoint, texts } = SUBJECTS[subject];
  const withdrawal = useApiMutation(endpoint, t(`${texts}.done`));

  return (
    <ConfirmedAction
      title={t(`${texts}.title`)}
      message={t(`${texts}.message`)}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('withdraw.cancel')}
      onConfirm={() => withdrawal.mutateAsync({ params: { id } })}
    >
      {open => (
        <Button variant="danger" label={t(`${texts}.action`)} onPress={open} />
      )}
    </ConfirmedAction>
  );
}
