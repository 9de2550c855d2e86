import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Dialog } from '../../components/feedback/Dialog';
import { useFormat } from '../../hooks/format/useFormat';

interface LateOutDialogProps {
  shiftEndMs: number;
  onPunchNow(): void;
  /** Without `proposedAtMs`, the employee picks the time. */
  onRegularize(proposedAtMs?: number): void;
  onCancel(): void;
}

export function LateOutDialog({
  shiftEndMs,
  onPunchNow,
  onRegularize,
  onCancel,
}: LateOutDialogProps) {
  const { t } = useTranslation(['punch', 'common']);
  const { formatDateTime, formatTime } = useFormat();
  return (
    <Dialog
      isVisible
      title={t('lateOut.title')}
      message={t('lateOut.message', { time: formatDateTime(shiftEndMs) })}
      onClose={onCancel}
    >
      <Button label={t('lateOut.punchNow')} onPress={onPunchNow} />
      <Button
        variant="secondary"
        label={t('lateOut.atShiftEnd', { time: formatTime(shiftEndMs) })}
        onPress={() => onRegularize(shiftEndMs)}
      />
      <Button
        variant="secondary"
        label={t('lateOut.atOtherTime')}
        onPress={onRegularize}
      />
      <TextButton
        label={t('common:actions.cancel')}
        color="text"
        onPress={onCancel}
      />
    </Dialog>
  );
}
