import type { DaySummary } from '@muster/domain/attendance/schemas';
import { isUnusuallyLong } from '@muster/domain/regularizations/approval-preview';
import type { FitViolation } from '@muster/domain/regularizations/violations';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { useDayFormat } from '../attendance/useDayFormat';
import { useErrorMessage } from '../format/useErrorMessage';
import { useFormat } from '../format/useFormat';

export function useDraftMessages() {
  const { t } = useTranslation('regularizations');
  const getErrorMessage = useErrorMessage();
  const { formatDuration } = useFormat();
  const { formatPlan, formatTimeOn } = useDayFormat();

  function formatViolation(violation: FitViolation, date: string): string {
    const { obstacle } = violation;
    return obstacle
      ? t(`obstacles.${obstacle.type}`, {
          time: formatTimeOn(date, toIsoInstant(obstacle.atMs)),
        })
      : getErrorMessage(violation);
  }

  /** What to ask before sending, if the day would be far longer than its shift. */
  function getLongDayQuestion(approvedDay: DaySummary) {
    if (!isUnusuallyLong(approvedDay)) {
      return undefined;
    }
    return {
      title: t('longDay.title'),
      message: t('longDay.message', {
        duration: formatDuration(approvedDay.worked_minutes),
        plan: formatPlan(approvedDay.plan),
      }),
      confirmLabel: t('longDay.confirm'),
      cancelLabel: t('longDay.cancel'),
    };
  }

  return { formatViolation, getLongDayQuestion };
}
