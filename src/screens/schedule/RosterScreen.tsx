import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ListScreen } from '../../components/layout/ListScreen';
import { useUpcomingRoster } from '../../hooks/schedule/useUpcomingRoster';
import { MonthHeading } from './MonthHeading';
import { RosterDayCard } from './RosterDayCard';
import { RosterTotals } from './RosterTotals';

export function RosterScreen() {
  const { t } = useTranslation('schedule');
  const { query, changesQuery, days } = useUpcomingRoster();
  const rows = query.data;
  const changedCount = rows?.filter(row => row.previous).length ?? 0;

  return (
    <ListScreen
      title={t('roster.title')}
      query={query}
      relatedQueries={[changesQuery]}
      header={
        rows && (
          <>
            {changedCount > 0 && (
              <Notice
                tone="waiting"
                message={t('roster.changedDays', { count: changedCount })}
              />
            )}
            <RosterTotals days={days} />
          </>
        )
      }
      getItemKey={row => row.day.date}
      renderItem={(row, index) => (
        <>
          <MonthHeading
            date={row.day.date}
            previousDate={rows?.[index - 1]?.day.date}
          />
          <RosterDayCard row={row} />
        </>
      )}
      listFooter={
        days.at(-1)?.kind === 'unpublished' ? (
          <Notice tone="muted" message={t('roster.unpublishedHint')} />
        ) : undefined
      }
      empty={{ icon: CalendarDays, title: t('roster.empty') }}
    />
  );
}
