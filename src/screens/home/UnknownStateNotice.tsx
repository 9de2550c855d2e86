import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useHome } from '../../hooks/home/useHome';

/** Stands for the punch state on a phone that has not loaded the punches yet. */
export function UnknownStateNotice() {
  const { t } = useTranslation('home');
  return useHome().isError ? (
    <Notice
      tone="waiting"
      title={t('unknown.title')}
      message={t('unknown.message')}
    />
  ) : (
    <Notice message={t('unknown.loading')} />
  );
}
