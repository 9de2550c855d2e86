import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUnsentDrafts } from '../../hooks/drafts/useUnsentDrafts';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const { step, warnings, requestSignOut, confirmSignOut, cancelSignOut } =
    useSignOut();
  const { recordCount } = usePendingUploads();
  const draftCount = useUnsentDrafts().length;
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
        title={t(`signOut.titles.${warnings[0] ?? 'queued'}`)}
        message={warnings
          .map(warning =>
            t(`signOut.warnings.${warning}`, {
              count: warning === 'drafts' ? draftCount : recordCount,
            }),
          )
          .join('\n\n')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={cancelSignOut}
      />
    </>
  );
}
