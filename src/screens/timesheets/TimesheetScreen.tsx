import { addMonths, getMonth } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../../components/fields/PeriodSwitcher';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Text } from '../../components/text/Text';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import {
  useRecentMonths,
  useTimesheet,
} from '../../hooks/timesheets/useTimesheets';
import type { ScreenProps } from '../../types/navigation';
import { Adjustments } from './Adjustments';
import { Confirmation } from './Confirmation';
import { ConfirmationOffer } from './ConfirmationOffer';
import { CostlyDays } from './CostlyDays';
import { TimesheetSummary } from './TimesheetSummary';
import { UncountedDayNotice } from './UncountedDayNotice';

export function TimesheetScreen({
  navigation,
  route,
}: ScreenProps<'Timesheet'>) {
  const { t } = useTranslation('timesheets');
  const { formatMonth } = useFormat();
  const { company } = useProfile();
  const canConfirm = useCanRequest();
  const [previousMonth, currentMonth] = useRecentMonths();
  const month = route.params?.month ?? currentMonth;
  const query = useTimesheet(month);
  const moveBy = (monthCount: number) =>
    navigation.setParams({ month: addMonths(month, monthCount) });

  return (
    <DetailScreen
      title={t('title')}
      query={query}
      header={
        <PeriodSwitcher
          title={formatMonth(month)}
          previous={{
            label: t('previous'),
            isDisabled: month <= getMonth(company.attendance_starts_on),
            onPress: () => moveBy(-1),
          }}
          next={{
            label: t('next'),
            // The period after a closed one can hold adjustments.
            isDisabled:
              month >= currentMonth && query.data?.status !== 'closed',
            onPress: () => moveBy(1),
          }}
        />
      }
      renderFooter={timesheet =>
        canConfirm && <Confirmation key={month} timesheet={timesheet} />
      }
    >
      {timesheet => (
        <>
          {canConfirm && month === currentMonth && (
            <ConfirmationOffer
              month={previousMonth}
              onOpen={() => moveBy(-1)}
            />
          )}
          <TimesheetSummary timesheet={timesheet} />
          <UncountedDayNotice timesheet={timesheet} />
          <CostlyDays timesheet={timesheet} />
          <Adjustments adjustments={timesheet.adjustments} />
          {timesheet.status === 'open' && (
            <Text variant="caption" color="muted">
              {t('rules', {
                full: company.full_day_pct,
                half: company.half_day_pct,
                minutes: company.overtime_after_min,
              })}
            </Text>
          )}
        </>
      )}
    </DetailScreen>
  );
}
