import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const { step, requestSignOut, confirmSignOut, cancelSignOut } = useSignOut();
  const { queuedPunches, pointCount } = usePendingUploads();
  return (
    <>
      <Button
        label={t('signOut.action')}
        icon={LogOut}
        variant="danger"
        isBusy={step === 'uploading' || step === 'signing_out'}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        title={t('signOut.title')}
        message={t('signOut.message', {
          count: queuedPunches.length + pointCount,
        })}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={cancelSignOut}
      />
    </>
  );
}
