import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/theme/useTheme';
import { scaleSize } from '../../themes/scale';

interface LogoProps {
  size?: number;
}

export function Logo({ size = scaleSize(110) }: LogoProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 110 110" fill="none">
        <Circle cx={55} cy={55} r={53.5} stroke={colors.text} strokeWidth={3} />
        <Circle cx={55} cy={55} r={46} fill={colors.accent} />
        <Path
          d="M32 72V42l19 22 28-30M78 55v17"
          stroke={colors.onAccent}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
