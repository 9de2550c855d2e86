import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import {
  getElapsedMinutes,
  getLeftEarlyMinutes,
} from '../../hooks/attendance/day-outcome';
import { useFormat } from '../../hooks/format/useFormat';
import { ChangeRow } from './ChangeRow';

interface ApprovalFiguresProps {
  recordedDay: DaySummary;
  approvedDay: DaySummary;
}

/** The day's figures now, and as they would be once the request is approved. */
export function ApprovalFigures({
  recordedDay,
  approvedDay,
}: ApprovalFiguresProps) {
  const { t } = useTranslation('regularizations');
  const { formatDuration, formatShortDuration } = useFormat();

  function renderLostTime(
    label: string,
    getMinutes: (day: DaySummary) => number,
  ) {
    const before = getMinutes(recordedDay);
    const after = getMinutes(approvedDay);
    return (
      before + after > 0 && (
        <ChangeRow
          label={label}
          labelColor="muted"
          before={formatShortDuration(before)}
          after={formatShortDuration(after)}
        />
      )
    );
  }

  return (
    <>
      <SectionHeader title={t('form.onceApproved')} />
      <Card>
        <ChangeRow
          label={t('figures.worked')}
          labelColor="muted"
          before={formatDuration(getElapsedMinutes(recordedDay))}
          after={formatDuration(getElapsedMinutes(approvedDay))}
        />
        {renderLostTime(t('figures.late'), day => day.late_minutes)}
        {renderLostTime(t('figures.early'), getLeftEarlyMinutes)}
      </Card>
    </>
  );
}
