import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { Notice } from '../../components/feedback/Notice';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAttendanceDays } from '../../hooks/attendance/useAttendanceDays';
import { usePeriod } from '../../hooks/attendance/usePeriod';
import { TimesheetLink } from '../timesheets/TimesheetLink';
import { DaySummaryCard } from './DaySummaryCard';
import { PeriodControls } from './PeriodControls';
import { PeriodSummary } from './PeriodSummary';

export function AttendanceScreen() {
  const { t } = useTranslation(['attendance', 'navigation', 'regularizations']);
  const navigation = useNavigation();
  const period = usePeriod();
  const query = useAttendanceDays(period.unit, period.date);
  const days = query.data;
  const listedDays = days
    ?.filter(day => day.date <= period.latestDate)
    .filter(day => day.is_employed || day.stretches.length > 0)
    .reverse();

  return (
    <ListScreen
      title={t('navigation:tabs.Attendance')}
      query={{ ...query, data: listedDays }}
      header={
        <>
          <PeriodControls period={period} />
          {days && query.isPartial && (
            <Notice tone="waiting" message={t('period.partial')} />
          )}
          {days && <PeriodSummary period={period} days={days} />}
          <TimesheetLink />
        </>
      }
      getItemKey={day => day.date}
      renderItem={day => <DaySummaryCard day={day} />}
      listFooter={
        <ListCard
          icon={ClipboardPen}
          title={t('regularizations:list.title')}
          subtitle={t('regularizations:list.subtitle')}
          onPress={() => navigation.navigate('Regularizations')}
        />
      }
      empty={{
        icon: CalendarDays,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
