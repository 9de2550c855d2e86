import type { RosterDay } from '@muster/domain/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { DayCard } from '../../components/cards/DayCard';
import type { StatusBadgeProps } from '../../components/cards/StatusBadge';
import { IconText } from '../../components/text/IconText';
import { useToday } from '../../hooks/app/useToday';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import type { Tone } from '../../themes/colors';
import { ShiftCaption } from './ShiftCaption';

const DAY_TONES = {
  work: 'good',
  week_off: 'muted',
  holiday: 'neutral',
  on_leave: 'neutral',
  leave_pending: 'waiting',
} satisfies Record<string, Tone>;

interface RosterDayCardProps {
  day: RosterDay;
}

function getDayStatus({ kind, leave }: RosterDay): keyof typeof DAY_TONES {
  if (leave.some(request => request.status === 'pending')) {
    return 'leave_pending';
  }
  return leave.length > 0 ? 'on_leave' : kind;
}

export function RosterDayCard({ day }: RosterDayCardProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDayLabel } = useLeaveFormat();
  const navigation = useNavigation();
  const isToday = useToday() === day.date;
  const status = getDayStatus(day);
  const tone = DAY_TONES[status];
  const [firstLeave] = day.leave;

  function getBadge(): StatusBadgeProps | undefined {
    if (status !== 'work' && status !== 'week_off') {
      return { label: t(`roster.status.${status}`), tone };
    }
    return isToday
      ? { label: t('common:calendar.today'), tone: 'good' }
      : undefined;
  }

  function getTitle(): string {
    switch (day.kind) {
      case 'work':
        return `${day.start_time} – ${day.end_time}`;
      case 'week_off':
        return t('roster.weekOff');
      case 'holiday':
        return day.holiday_name ?? t('roster.dayOff');
    }
  }

  return (
    <DayCard
      date={day.date}
      tone={tone}
      title={getTitle()}
      badge={getBadge()}
      onPress={
        firstLeave &&
        (() => navigation.navigate('LeaveDetail', { id: firstLeave.id }))
      }
    >
      <ShiftCaption plan={day} />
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
    </DayCard>
  );
}
