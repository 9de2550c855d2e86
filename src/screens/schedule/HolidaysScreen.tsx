import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../../components/fields/PeriodSwitcher';
import { ListScreen } from '../../components/layout/ListScreen';
import { useHolidayCalendar } from '../../hooks/schedule/useHolidayCalendar';
import { HolidayCard } from './HolidayCard';
import { MonthHeading } from './MonthHeading';

export function HolidaysScreen() {
  const { t } = useTranslation('schedule');
  const { query, year, setYear, hasPreviousYear, hasNextYear, nextHoliday } =
    useHolidayCalendar();

  return (
    <ListScreen
      title={t('holidays.title')}
      query={query}
      header={
        <PeriodSwitcher
          title={String(year)}
          previous={{
            label: t('holidays.previousYear'),
            isDisabled: !hasPreviousYear,
            onPress: () => setYear(year - 1),
          }}
          next={{
            label: t('holidays.nextYear'),
            isDisabled: !hasNextYear,
            onPress: () => setYear(year + 1),
          }}
        />
      }
      getItemKey={holiday => holiday.id}
      renderItem={(holiday, index) => (
        <>
          <MonthHeading
            date={holiday.date}
            previousDate={query.data?.[index - 1]?.date}
          />
          <HolidayCard
            holiday={holiday}
            isNext={holiday.id === nextHoliday?.id}
          />
        </>
      )}
      empty={{
        icon: PartyPopper,
        title: t('holidays.emptyTitle', { year }),
        message: t('holidays.emptyMessage'),
      }}
    />
  );
}
