import { needsAttention } from '@muster/domain/timesheets/attention';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Notice } from '../../components/feedback/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';
import {
  useCostlyDays,
  type ListedCostlyDay,
} from '../../hooks/timesheets/useCostlyDays';
import { useTimesheetFormat } from '../../hooks/timesheets/useTimesheetFormat';
import { TimesheetRow } from './TimesheetRow';

interface CostlyDayRowProps {
  day: ListedCostlyDay;
  /** A closed period's day may have been mended since, so it only links to the day. */
  isOpen: boolean;
}

function CostlyDayRow({ day, isOpen }: CostlyDayRowProps) {
  const { date, remedy } = day;
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const { describeCostlyDay } = useTimesheetFormat();
  const canMend = useCanRequest() && isOpen && needsAttention(day);
  const screen =
    canMend && remedy === 'regularize' ? 'Regularize' : 'DayDetail';
  const isPending = !needsAttention(day) && remedy !== 'unpaid_leave';
  const isChanged = !isPending && day.isChangedAfterClosing;
  const settledTone = isChanged || remedy === 'unpaid_leave' ? 'muted' : 'bad';

  return (
    <TimesheetRow
      date={date}
      caption={describeCostlyDay(day)}
      captionTone={isPending ? 'waiting' : settledTone}
      onPress={() => navigation.navigate(screen, { date })}
    >
      {isPending && (
        <StatusBadge label={t(`remedies.${remedy}`)} tone="waiting" />
      )}
      {isChanged && (
        <StatusBadge label={t('changedAfterClosing')} tone="neutral" />
      )}
      {canMend && remedy !== 'unpaid_leave' && (
        <Text weight="medium" color="good">
          {t(`remedies.${remedy}`)}
        </Text>
      )}
      {!isPending && !isChanged && !canMend && (
        <Icon icon={ChevronRight} color="muted" />
      )}
    </TimesheetRow>
  );
}

export function CostlyDays({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const context = useIsLeaver() ? 'leaver' : undefined;
  const days = useCostlyDays(timesheet);
  if (days.length === 0) {
    return timesheet.totals.paid_days > 0 ? (
      <Notice tone="good" message={t('noCostlyDay')} />
    ) : (
      <Notice message={t('noDay')} />
    );
  }
  return (
    <>
      <SectionHeader title={t(`costlyDays.${timesheet.status}`)} />
      <Card>
        {days.map((day, index) => (
          <Fragment key={day.date}>
            {index > 0 && <Divider />}
            <CostlyDayRow day={day} isOpen={timesheet.status === 'open'} />
          </Fragment>
        ))}
      </Card>
      {timesheet.status === 'closed' && (
        <Text variant="caption" color="muted">
          {t('closedHint', { context })}
        </Text>
      )}
    </>
  );
}
