import type { AttendanceMode } from '@muster/domain/company/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Text } from '../../components/text/Text';
import { useNow } from '../../hooks/app/useNow';
import { useFormat } from '../../hooks/format/useFormat';
import { useCurrentDay } from '../../hooks/home/useCurrentDay';
import { spacing } from '../../themes/metrics';

interface PunchClockProps {
  mode: AttendanceMode;
}

export function PunchClock({ mode }: PunchClockProps) {
  const { t } = useTranslation('punch');
  const { formatTime } = useFormat();
  const { shift } = useCurrentDay();
  const nowMs = useNow();
  return (
    <View style={styles.row}>
      <View>
        <Text variant="headline">{formatTime(nowMs)}</Text>
        <Text variant="caption" color="muted">
          {shift
            ? t('shift', {
                start: formatTime(shift.startMs),
                end: formatTime(shift.endMs),
              })
            : t('noShift')}
        </Text>
      </View>
      <StatusBadge label={t(`modes.${mode}`)} tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
