import type { Holiday } from '@muster/domain/schedule/schemas';
import { countDaysBetween } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { DayCard } from '../../components/cards/DayCard';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/app/useToday';

interface HolidayCardProps {
  holiday: Holiday;
  isNext: boolean;
}

export function HolidayCard({ holiday, isNext }: HolidayCardProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const daysAhead = countDaysBetween(useToday(), holiday.date);
  const usualTone = daysAhead < 0 ? 'muted' : 'neutral';

  function formatCountdown(): string {
    if (daysAhead < 0) {
      return t('holidays.passed');
    }
    if (daysAhead === 0) {
      return t('common:calendar.today');
    }
    return daysAhead === 1
      ? t('common:calendar.tomorrow')
      : t('holidays.inDays', { count: daysAhead });
  }

  return (
    <DayCard
      date={holiday.date}
      tone={isNext ? 'good' : usualTone}
      title={holiday.name}
      badge={isNext ? { label: t('holidays.next'), tone: 'good' } : undefined}
    >
      <Text variant="caption" color={isNext ? 'good' : 'muted'}>
        {formatCountdown()}
      </Text>
    </DayCard>
  );
}
