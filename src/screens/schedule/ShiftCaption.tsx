import { countMinutesBetween } from '@muster/domain/schedule/interval';
import type { DayPlan } from '@muster/domain/schedule/schemas';
import { getShiftInterval } from '@muster/domain/schedule/shift-interval';
import { getWeekday } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/text/IconText';
import { useFormat } from '../../hooks/format/useFormat';

interface ShiftCaptionProps {
  plan: DayPlan;
}

/** A shift's length and, for a night shift, the day on which it ends. */
export function ShiftCaption({ plan }: ShiftCaptionProps) {
  const { t } = useTranslation('schedule');
  const { formatShortDuration, formatWeekday } = useFormat();
  const { timezone: timeZone } = plan;
  const shift = getShiftInterval(plan, timeZone);
  if (!shift) {
    return null;
  }

  const endDate = toLocalDate(shift.endMs, timeZone);
  const isNightShift = endDate > plan.date;
  const text = t(isNightShift ? 'roster.nightShift' : 'roster.shift', {
    duration: formatShortDuration(
      countMinutesBetween(shift.startMs, shift.endMs),
    ),
    weekday: formatWeekday(getWeekday(endDate)),
  });
  return (
    <IconText
      icon={isNightShift ? Moon : Clock}
      variant="caption"
      color="muted"
      text={text}
    />
  );
}
