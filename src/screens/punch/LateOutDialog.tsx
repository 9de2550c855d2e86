import type { LateOutPrompt } from '@muster/domain/attendance/current-shift';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Dialog } from '../../components/feedback/Dialog';
import { useFormat } from '../../hooks/format/useFormat';

interface LateOutDialogProps {
  prompt: LateOutPrompt;
  onStartShift(): void;
  onPunchNow(): void;
  /** Without `proposedAtMs`, the employee picks the time. */
  onRegularize(proposedAtMs?: number): void;
  onCancel(): void;
}

export function LateOutDialog({
  prompt: { inAtMs, dutyEndMs, canStartShift, isLikelyForgotten },
  onStartShift,
  onPunchNow,
  onRegularize,
  onCancel,
}: LateOutDialogProps) {
  const { t } = useTranslation(['punch', 'common']);
  const { formatDateTime, formatTime } = useFormat();
  const suggestsStart = canStartShift && isLikelyForgotten;

  function getMessage(): string {
    if (suggestsStart) {
      return t('lateOut.laterShiftMessage', { time: formatDateTime(inAtMs) });
    }
    return dutyEndMs === null
      ? t('lateOut.noShiftMessage', { time: formatDateTime(inAtMs) })
      : t('lateOut.message', { time: formatDateTime(dutyEndMs) });
  }

  return (
    <Dialog
      isVisible
      title={t('lateOut.title')}
      message={getMessage()}
      onClose={onCancel}
    >
      {canStartShift && (
        <Button
          variant={suggestsStart ? 'primary' : 'secondary'}
          label={t('lateOut.startShift')}
          onPress={onStartShift}
        />
      )}
      <Button
        variant={suggestsStart ? 'secondary' : 'primary'}
        label={t('lateOut.punchNow')}
        onPress={onPunchNow}
      />
      {dutyEndMs !== null && (
        <Button
          variant="secondary"
          label={t('lateOut.atShiftEnd', { time: formatTime(dutyEndMs) })}
          onPress={() => onRegularize(dutyEndMs)}
        />
      )}
      <Button
        variant="secondary"
        label={t(dutyEndMs === null ? 'lateOut.fixDay' : 'lateOut.atOtherTime')}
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
