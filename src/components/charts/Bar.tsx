import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';

const MAX_RADIUS = 5;

interface BarProps {
  height: number;
  tone: Tone;
}

/** A rounded rectangle as wide as its parent. */
export function Bar({ height, tone }: BarProps) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height}>
      <Rect
        width="100%"
        height={height}
        rx={Math.min(MAX_RADIUS, height / 2)}
        fill={colors.fills[tone]}
      />
    </Svg>
  );
}
