import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

export function NoBalanceNotice() {
  const { t } = useTranslation('leave');
  return (
    <Notice title={t('balance.noneTitle')} message={t('balance.noneMessage')} />
  );
}
