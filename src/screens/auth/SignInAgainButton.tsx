import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { useServices } from '../../hooks/app/useServices';

interface SignInAgainButtonProps {
  label: string;
}

/** The way back in without the PIN or the phone's lock. Keeps the outbox and drafts. */
export function SignInAgainButton({ label }: SignInAgainButtonProps) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  return (
    <ConfirmedAction
      title={t('lock.signInAgainTitle')}
      message={t('lock.signInAgainMessage')}
      confirmLabel={t('signOut.action')}
      onConfirm={() => auth.signOut()}
    >
      {open => <TextButton label={label} onPress={open} />}
    </ConfirmedAction>
  );
}
