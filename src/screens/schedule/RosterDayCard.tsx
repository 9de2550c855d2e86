import {
  hasPlanChanged,
  type PlanOutline,
} from '@muster/domain/schedule/plan-changes';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { DayCard } from '../../components/cards/DayCard';
import type { StatusBadgeProps } from '../../components/cards/StatusBadge';
import { IconText } from '../../components/text/IconText';
import { useToday } from '../../hooks/app/useToday';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import type { RosterRow } from '../../hooks/schedule/roster-rows';
import type { Tone } from '../../themes/colors';
import { ShiftCaption } from './ShiftCaption';

const DAY_TONES = {
  work: 'good',
  week_off: 'muted',
  unpublished: 'muted',
  holiday: 'neutral',
  on_leave: 'neutral',
  leave_pending: 'waiting',
  changed: 'waiting',
} satisfies Record<string, Tone>;

interface RosterDayCardProps {
  row: RosterRow;
}

function getRowStatus({ day, previous }: RosterRow): keyof typeof DAY_TONES {
  if (previous) {
    return 'changed';
  }
  if (day.leave.some(request => request.status === 'pending')) {
    return 'leave_pending';
  }
  return day.leave.length > 0 ? 'on_leave' : day.kind;
}

export function RosterDayCard({ row }: RosterDayCardProps) {
  const { day, previous, lastDate } = row;
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDateRange } = useFormat();
  const { formatDayLabel } = useLeaveFormat();
  const navigation = useNavigation();
  const isToday = useToday() === day.date;
  const status = getRowStatus(row);
  const tone = DAY_TONES[status];
  const [firstLeave] = day.leave;

  function getBadge(): StatusBadgeProps | undefined {
    if (
      status !== 'work' &&
      status !== 'week_off' &&
      status !== 'unpublished'
    ) {
      return { label: t(`roster.status.${status}`), tone };
    }
    return isToday
      ? { label: t('common:calendar.today'), tone: 'good' }
      : undefined;
  }

  function formatTitle(plan: PlanOutline): string {
    switch (plan.kind) {
      case 'work':
        return `${plan.start_time} – ${plan.end_time}`;
      case 'week_off':
        return t('roster.weekOff');
      case 'holiday':
        return plan.holiday_name ?? t('roster.dayOff');
      case 'unpublished':
        return t('roster.unpublished');
    }
  }

  function formatPrevious(plan: PlanOutline): string {
    if (!hasPlanChanged(plan, day)) {
      return t('roster.changedBack');
    }
    if (plan.kind === 'unpublished') {
      return t('roster.newlyPublished');
    }
    const hasOtherSite = plan.kind === 'work' && plan.site_id !== day.site_id;
    const parts = [formatTitle(plan), hasOtherSite && plan.site_name];
    return t('roster.previously', { plan: parts.filter(Boolean).join(' · ') });
  }

  return (
    <DayCard
      date={day.date}
      tone={tone}
      title={formatTitle(day)}
      badge={getBadge()}
      onPress={
        firstLeave &&
        (() => navigation.navigate('LeaveDetail', { id: firstLeave.id }))
      }
    >
      {day.kind === 'work' && day.site_name !== null && (
        <IconText icon={MapPin} variant="caption" text={day.site_name} />
      )}
      <ShiftCaption plan={day} />
      {lastDate !== day.date && (
        <IconText
          icon={CalendarRange}
          variant="caption"
          color="muted"
          text={formatDateRange(day.date, lastDate)}
        />
      )}
      {day.kind === 'work' && day.holiday_name !== null && (
        <IconText
          icon={PartyPopper}
          variant="caption"
          text={t('roster.worksOnHoliday', { name: day.holiday_name })}
        />
      )}
      {day.leave.map(leave => (
        <IconText
          key={leave.id}
          icon={TreePalm}
          variant="caption"
          text={formatDayLabel(leave)}
        />
      ))}
      {previous && (
        <IconText
          icon={Undo2}
          variant="caption"
          color="waiting"
          iconColor="waiting"
          text={formatPrevious(previous)}
        />
      )}
    </DayCard>
  );
}
