import { toLocalDate } from '@muster/domain/time/zone';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card } from '../../components/cards/Card';
import { IconText } from '../../components/text/IconText';
import { Text, type TextColor } from '../../components/text/Text';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useFormat } from '../../hooks/format/useFormat';
import { useCurrentDay } from '../../hooks/home/useCurrentDay';
import { useDayNote } from '../../hooks/home/useDayNote';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import type { DayPhase } from '../../services/home/current-day';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { TrackingIndicator } from '../tracking/TrackingIndicator';
import { ShiftRing } from './ShiftRing';

/** At 100% text size. With less room, the details wrap below the ring. */
const MIN_DETAILS_WIDTH = scaleSize(125);

const TITLE_COLORS: Record<DayPhase, TextColor> = {
  before_shift: 'text',
  shift_started: 'waiting',
  punched_in: 'good',
  on_break: 'text',
  punched_out: 'text',
  missing_punch: 'bad',
  absent: 'bad',
  on_leave: 'neutral',
  week_off: 'neutral',
  holiday: 'neutral',
  unpublished: 'text',
};

export function ShiftCard() {
  const { t } = useTranslation('home');
  const { formatTime } = useFormat();
  const { formatDayLabel } = useLeaveFormat();
  const { fontScale } = useWindowDimensions();
  const isApproved = useIsApproved();
  const day = useCurrentDay();
  const note = useDayNote(day);
  const { summary, phase, shift } = day;
  const isNightShift =
    shift && toLocalDate(shift.endMs, summary.plan.timezone) > summary.date;

  return (
    <Card style={styles.card}>
      <ShiftRing summary={summary} />
      <View
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
      >
        <Text
          role="heading"
          variant="title"
          color={isApproved ? TITLE_COLORS[phase] : 'muted'}
        >
          {t(`shift.phases.${phase}`)}
        </Text>
        {shift && (
          <IconText
            icon={isNightShift ? Moon : Clock}
            text={`${formatTime(shift.startMs)} – ${formatTime(shift.endMs)}`}
          />
        )}
        {summary.plan.holiday_name !== null && (
          <IconText icon={PartyPopper} text={summary.plan.holiday_name} />
        )}
        {summary.leave.map(leave => (
          <IconText
            key={leave.id}
            icon={TreePalm}
            text={formatDayLabel(leave)}
          />
        ))}
        <IconText
          icon={MapPin}
          color={summary.plan.site_name ? 'text' : 'muted'}
          text={summary.plan.site_name ?? t('shift.noSite')}
          numberOfLines={2}
        />
        {note && (
          <IconText
            icon={Timer}
            variant="caption"
            color={note.tone}
            iconColor={note.tone}
            text={note.text}
          />
        )}
        <TrackingIndicator />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: scaleSize(6) },
});
