import { View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii } from '../../themes/metrics';
import { toFraction } from '../../utils/clamp';
import { Bar } from './Bar';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** Accessible name; screen readers add the percentage. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'good',
}: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(100 * toFraction(value, max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%` }}>
        <Bar height={BAR_HEIGHT} tone={tone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
}));
