import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_SCALE_LIMIT,
  type FontWeight,
  type Typography,
} from '../../themes/typography';

export type TextColor = Tone | 'text' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: keyof Typography;
  color?: TextColor;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isStruck = false,
  style,
  ...textProps
}: TextProps) {
  const { colors, fonts, typography } = useTheme();
  return (
    <NativeText
      // A larger headline figure would wrap in the middle of its digits.
      maxFontSizeMultiplier={
        variant === 'headline' ? COMPACT_FONT_SCALE_LIMIT : FONT_SCALE_LIMIT
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isStruck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
