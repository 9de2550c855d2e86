import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { useFormat } from '../../hooks/format/useFormat';
import { useRoster, useUpcomingRange } from '../../hooks/schedule/useRoster';
import { MonthHeading } from './MonthHeading';
import { RosterDayCard } from './RosterDayCard';
import { RosterTotals } from './RosterTotals';

export function RosterScreen() {
  const { t } = useTranslation('schedule');
  const { formatDateRange } = useFormat();
  const range = useUpcomingRange();
  const query = useRoster(range);
  const days = query.data;

  return (
    <ListScreen
      title={t('roster.title')}
      query={query}
      header={
        days && (
          <RosterTotals
            title={formatDateRange(range.from, range.to)}
            days={days}
          />
        )
      }
      getItemKey={day => day.date}
      renderItem={(day, index) => (
        <>
          <MonthHeading
            date={day.date}
            previousDate={days?.[index - 1]?.date}
          />
          <RosterDayCard day={day} />
        </>
      )}
      empty={{ icon: CalendarDays, title: t('roster.empty') }}
    />
  );
}
