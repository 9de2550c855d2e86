import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { useApiMutation } from '../../hooks/api/useApiMutation';

interface WithdrawRequestButtonProps {
  /** Any regularization of the request. */
  id: string;
}

export function WithdrawRequestButton({ id }: WithdrawRequestButtonProps) {
  const { t } = useTranslation('regularizations', { keyPrefix: 'withdraw' });
  const withdrawal = useApiMutation(
    regularizationEndpoints.withdrawRegularization,
    t('done'),
  );

  return (
    <ConfirmedAction
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => withdrawal.mutateAsync({ params: { id } })}
    >
      {open => <TextButton color="bad" label={t('action')} onPress={open} />}
    </ConfirmedAction>
  );
}
