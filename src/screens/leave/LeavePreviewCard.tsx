import { toLeavePeriod, type LeaveTerms } from '@muster/domain/leave/terms';
import { getLeaveInterval } from '@muster/domain/schedule/leave-interval';
import { toLocalDate } from '@muster/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import type { LeavePreview } from '../../hooks/leave/useLeavePreview';
import { LeaveCountRows } from './LeaveCountRows';

interface LeavePreviewCardProps {
  terms: LeaveTerms;
  preview: LeavePreview;
}

/** What a draft counts, what it skips and what it leaves. */
export function LeavePreviewCard({ terms, preview }: LeavePreviewCardProps) {
  const { t } = useTranslation('leave');
  const { formatDate, formatTime } = useFormat();
  const { formatAmount } = useLeaveFormat();
  const { status, assessment, plans } = preview;
  const [firstPlan] = plans;
  if (status === 'loading' || status === 'unavailable') {
    return (
      <Card>
        <Text color="muted">{t(`preview.${status}`)}</Text>
      </Card>
    );
  }
  if (!assessment || !firstPlan) {
    return null;
  }

  const { count, projectedBalances, violation } = assessment;
  const { hours, charges } = count;
  const weekOffCount = plans.filter(plan => plan.kind === 'week_off').length;
  const holidayCount = plans.filter(plan => plan.kind === 'holiday').length;
  const { timezone } = firstPlan;
  const interval = getLeaveInterval(toLeavePeriod(terms), firstPlan, timezone);
  const awayDate = interval && toLocalDate(interval.startMs, timezone);
  // In a night shift, the hours after midnight fall on the next date.
  const datePrefix =
    awayDate && awayDate !== firstPlan.date ? `${formatDate(awayDate)}, ` : '';
  const skippedDays = [
    weekOffCount > 0 && t('preview.weekOffs', { count: weekOffCount }),
    holidayCount > 0 && t('preview.holidays', { count: holidayCount }),
  ].filter(Boolean);
  const remainingKey =
    charges.length > 1 ? 'preview.leftAfterInYear' : 'preview.leftAfter';

  return (
    <Card>
      <LeaveCountRows unit={terms.unit} hours={hours} charges={charges} />
      {terms.unit !== 'full' && interval && (
        <ValueRow
          label={t('preview.away')}
          value={`${datePrefix}${formatTime(interval.startMs)} – ${formatTime(interval.endMs)}`}
        />
      )}
      {skippedDays.length > 0 && (
        <ValueRow label={t('preview.skipped')} value={skippedDays.join(', ')} />
      )}
      {!violation &&
        projectedBalances.map(({ year, remainingHours }) => (
          <ValueRow
            key={year}
            label={t(remainingKey, { year })}
            value={formatAmount(remainingHours)}
          />
        ))}
      {plans.some(plan => plan.kind === 'unpublished') && (
        <Text variant="caption" color="muted">
          {t('preview.unpublished')}
        </Text>
      )}
    </Card>
  );
}
