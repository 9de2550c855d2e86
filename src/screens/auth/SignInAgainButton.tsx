import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useLockActions } from '../../hooks/auth/useLockActions';

interface SignInAgainButtonProps {
  label: string;
}

export function SignInAgainButton({ label }: SignInAgainButtonProps) {
  const { t } = useTranslation('auth');
  const { signOut } = useLockActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('lock.signInAgainTitle')}
        message={t('lock.signInAgainMessage')}
        confirmLabel={t('signOut.action')}
        isDestructive
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
