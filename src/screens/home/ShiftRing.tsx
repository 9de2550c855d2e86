import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { useFormat } from '../../hooks/format/useFormat';

interface ShiftRingProps {
  summary: DaySummary;
}

export function ShiftRing({ summary }: ShiftRingProps) {
  const { t } = useTranslation('home');
  const { formatDuration, formatShortDuration } = useFormat();
  const workedMinutes = summary.worked_minutes + summary.open_minutes;
  const isWorkExpected = summary.expected_minutes > 0;
  const dayKind = isWorkExpected ? 'workDay' : 'dayOff';
  const worked = formatDuration(workedMinutes);
  const expected = formatShortDuration(summary.expected_minutes);

  return (
    <ProgressRing
      label={t(`shift.ring.${dayKind}.label`, { worked, expected })}
      value={workedMinutes}
      max={isWorkExpected ? summary.expected_minutes : workedMinutes}
      title={worked}
      caption={t(`shift.ring.${dayKind}.caption`, { expected })}
    />
  );
}
