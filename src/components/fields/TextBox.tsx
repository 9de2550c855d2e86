import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { spacing } from '../../themes/metrics';
import { FONT_SCALE_LIMIT } from '../../themes/typography';
import { Icon } from '../text/Icon';
import { useInputStyles } from './useInputStyles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Accessible name of the input. */
  label: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
}

/** An unbound text input. Forms use `TextField`. */
export function TextBox({
  label,
  icon,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps) {
  const { colors, colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        inputStyles.row,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        placeholderTextColor={colors.muted}
        cursorColor={colors.good}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: { paddingVertical: spacing.md + 2 },
}));
