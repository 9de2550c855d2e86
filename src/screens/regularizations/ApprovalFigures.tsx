import type { DaySummary } from '@muster/domain/attendance/schemas';
import { computeDayPay } from '@muster/domain/timesheets/day-pay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import type { TextColor } from '../../components/text/Text';
import {
  getDayOutcome,
  getElapsedMinutes,
  getLeftEarlyMinutes,
} from '../../hooks/attendance/day-outcome';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import { ChangeRow } from './ChangeRow';

const PAY_KEYS = { 0: 'none', 0.5: 'half', 1: 'full' } as const;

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
  const { formatDecimal, formatDuration, formatShortDuration } = useFormat();
  const { company } = useProfile();
  const days = [recordedDay, approvedDay];
  const getPaidDays = (day: DaySummary) =>
    computeDayPay(day, company).paid_days;
  const payColor = getPaidDays(approvedDay) === 1 ? 'good' : 'waiting';
  const isPayKnown =
    approvedDay.plan.is_attendance_required &&
    !['working', 'none'].includes(approvedDay.status);
  const lacksPunchOut = getDayOutcome(approvedDay) === 'missing_punch';

  function formatPay(day: DaySummary): string {
    const paidDays = getPaidDays(day);
    return paidDays === 0 || paidDays === 0.5 || paidDays === 1
      ? t(`figures.pay.${PAY_KEYS[paidDays]}`)
      : t('figures.pay.part', { days: formatDecimal(paidDays) });
  }

  function renderFigure(
    label: string,
    formatValue: (day: DaySummary) => string,
    color?: TextColor,
  ) {
    return (
      <View accessible>
        <ChangeRow
          label={label}
          labelColor="muted"
          before={formatValue(recordedDay)}
          after={formatValue(approvedDay)}
          color={color}
        />
      </View>
    );
  }

  return (
    <>
      <SectionHeader title={t('form.onceApproved')} />
      {lacksPunchOut && (
        <Notice tone="waiting" message={t('figures.noPunchOut')} />
      )}
      <Card>
        {renderFigure(t('figures.worked'), day =>
          formatDuration(getElapsedMinutes(day)),
        )}
        {days.some(day => day.late_minutes > 0) &&
          renderFigure(t('figures.late'), day =>
            formatShortDuration(day.late_minutes),
          )}
        {!lacksPunchOut &&
          days.some(day => getLeftEarlyMinutes(day) > 0) &&
          renderFigure(t('figures.early'), day =>
            formatShortDuration(getLeftEarlyMinutes(day)),
          )}
        {isPayKnown && renderFigure(t('figures.paid'), formatPay, payColor)}
      </Card>
    </>
  );
}
