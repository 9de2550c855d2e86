import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { sizes } from '../../themes/metrics';
import type { TextColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
