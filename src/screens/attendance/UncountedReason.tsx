import type { DaySummary } from '@muster/domain/attendance/schemas';
import type { Punch, VoidedPunch } from '@muster/domain/punches/schemas';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';

interface UncountedReasonProps {
  day: DaySummary;
  punch: Punch | VoidedPunch;
}

/** Why a punch does not count: it is voided, unpaired, or awaits a change. */
export function UncountedReason({ day, punch }: UncountedReasonProps) {
  const { t } = useTranslation('attendance', { keyPrefix: 'punch' });
  const { formatDateTime } = useFormat();

  if ('voided_at' in punch) {
    const time = formatDateTime(punch.voided_at);
    return (
      <>
        <StatusBadge label={t('voided')} tone="muted" />
        <Text variant="caption">
          {t('voidedBy', { name: punch.voided_by, time })}
        </Text>
        {punch.void_reason ? (
          <Text variant="caption" color="muted">
            {punch.void_reason}
          </Text>
        ) : null}
      </>
    );
  }

  const isChangePending = day.pending_regularizations.some(
    proposal => proposal.replaces_punch_id === punch.id,
  );
  return (
    <>
      <StatusBadge label={t('notCounted')} tone="muted" />
      <Text variant="caption">
        {isChangePending
          ? t('changePending')
          : t(`unpairedReasons.${punch.type}`)}
      </Text>
    </>
  );
}
