import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { usePreferences } from '../../hooks/app/usePreferences';
import { usePinReplacement } from '../../hooks/auth/usePinReplacement';

/** Asks once, after the PIN, when the phone has gained a lock. Profile keeps the choice. */
export function DeviceLockOffer() {
  const { t } = useTranslation('auth');
  const { preferences, updatePreferences } = usePreferences();
  const { canReplacePin, replacePin } = usePinReplacement();
  const closeOffer = () => updatePreferences({ hasSeenDeviceLockOffer: true });

  function acceptOffer() {
    closeOffer();
    replacePin();
  }

  return (
    <ConfirmDialog
      isVisible={canReplacePin && !preferences.hasSeenDeviceLockOffer}
      title={t('deviceLock.title')}
      message={t('deviceLock.message')}
      confirmLabel={t('deviceLock.action')}
      cancelLabel={t('deviceLock.keepPin')}
      onConfirm={acceptOffer}
      onCancel={closeOffer}
    />
  );
}
