import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useHome } from '../../hooks/home/useHome';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { SignInAgainButton } from './SignInAgainButton';

/** Shown while a session whose stored profile is unreadable fetches it again. */
export function ProfileRecoveryScreen() {
  const { t } = useTranslation('auth');
  const { error, refetch } = useHome();
  const getErrorMessage = useErrorMessage();
  return (
    <ScrollScreen footer={<SignInAgainButton label={t('lock.signInAgain')} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </ScrollScreen>
  );
}
