import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';

interface PunctualityCardsProps {
  day: DaySummary;
}

/** The sums behind a day's late and early minutes, where it has any. */
export function PunctualityCards({ day }: PunctualityCardsProps) {
  const { t } = useTranslation('attendance');
  const { formatShortDuration } = useFormat();
  const { formatTimeOn } = useDayFormat();
  const { date, late_breakdown: late, early_breakdown: early } = day;

  return (
    <>
      {late && late.minutes > 0 && (
        <Card>
          <ValueRow
            label={t('late.expected')}
            value={formatTimeOn(date, late.expected_at)}
          />
          <ValueRow
            label={t('late.firstIn')}
            value={formatTimeOn(date, late.first_in_at)}
          />
          <Divider />
          <ValueRow
            label={t('late.difference')}
            value={formatShortDuration(late.minutes + late.grace_minutes)}
          />
          <ValueRow
            label={t('late.grace')}
            value={`− ${formatShortDuration(late.grace_minutes)}`}
          />
          <Divider />
          <ValueRow
            isTotal
            label={t('late.total')}
            value={formatShortDuration(late.minutes)}
            valueColor="waiting"
          />
        </Card>
      )}
      {early && early.minutes > 0 && (
        <Card>
          <ValueRow
            label={t('early.expected')}
            value={formatTimeOn(date, early.expected_at)}
          />
          <ValueRow
            label={t('early.lastOut')}
            value={formatTimeOn(date, early.last_out_at)}
          />
          <Divider />
          <ValueRow
            isTotal
            label={t(early.has_shift_ended ? 'early.total' : 'early.timeLeft')}
            value={formatShortDuration(early.minutes)}
            valueColor={early.has_shift_ended ? 'waiting' : 'text'}
          />
        </Card>
      )}
    </>
  );
}
