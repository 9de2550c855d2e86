import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';
import { scaleSize } from '../../themes/scale';
import { toFraction } from '../../utils/clamp';
import { Text } from '../text/Text';

const GEOMETRY_BY_SIZE = {
  small: {
    diameter: scaleSize(76),
    strokeWidth: scaleSize(7),
    textVariant: 'section',
  },
  large: {
    diameter: scaleSize(132),
    strokeWidth: scaleSize(11),
    textVariant: 'title',
  },
} as const;

/** A title with more digits, such as "10h 18m", would touch the large ring. */
const MAX_FULL_SIZE_DIGIT_COUNT = 3;

interface ProgressRingProps {
  /** The text equivalent of the whole ring, for screen readers. */
  label: string;
  value: number;
  max: number;
  /** The figure in the centre. */
  title: string;
  caption?: string;
  size?: keyof typeof GEOMETRY_BY_SIZE;
  tone?: Tone;
}

export function ProgressRing({
  label,
  value,
  max,
  title,
  caption,
  size = 'large',
  tone = 'good',
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = GEOMETRY_BY_SIZE[size];
  const isTitleLong =
    title.replace(/\D/g, '').length > MAX_FULL_SIZE_DIGIT_COUNT;
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * toFraction(value, max);
  const circle = { cx: center, cy: center, r: radius, strokeWidth };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} fill="none">
        <Circle {...circle} stroke={colors.divider} />
        {arcLength > 0 && (
          <Circle
            {...circle}
            stroke={colors.fills[tone]}
            strokeDasharray={[arcLength, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.center,
          { padding: strokeWidth },
        ]}
      >
        <Text
          variant={isTitleLong ? 'section' : textVariant}
          align="center"
          allowFontScaling={false}
        >
          {title}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            allowFontScaling={false}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
