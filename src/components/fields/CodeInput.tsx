import { normalizeDigits } from '@muster/domain/text/digits';
import type { RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { sizes, spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { FormError } from '../feedback/FormError';
import { Field } from './Field';
import { useInputStyles } from './useInputStyles';

interface CodeInputProps {
  ref: RefObject<OtpInputRef | null>;
  /** Accessible name of the input. */
  label: string;
  length: number;
  /** Masks the digits and turns off code autofill, for a PIN. */
  isSecret?: boolean;
  errorMessage?: string | null;
  onChange?(code: string): void;
  onFilled?(code: string): void;
}

const NO_AUTOFILL = { autoComplete: 'off', textContentType: 'none' } as const;

export function CodeInput({
  ref,
  label,
  length,
  isSecret = false,
  errorMessage,
  onChange,
  onFilled,
}: CodeInputProps) {
  const { colors, colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const cellStyle = StyleSheet.flatten([
    inputStyles.box,
    styles.cell,
    errorMessage ? inputStyles.invalid : null,
  ]);

  return (
    <Field>
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={length}
        secureTextEntry={isSecret}
        focusColor={colors.good}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{
          'aria-label': label,
          keyboardAppearance: colorScheme,
          // The library truncates a pasted "123 456", and refuses any text that
          // has a space or a non-ASCII digit.
          maxLength: undefined,
          onChangeText: text =>
            ref.current?.setValue(normalizeDigits(text).replace(/\D/g, '')),
          caretHidden: true,
          style: styles.input,
          ...(isSecret && NO_AUTOFILL),
        }}
        textProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: cellStyle,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <FormError message={errorMessage} align="center" />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // TalkBack skips a view with an opacity of 0, which is the library's default.
  input: { opacity: 0.02, color: 'transparent' },
  cells: { justifyContent: 'center', gap: spacing.sm },
  cell: { flex: 1, maxWidth: sizes.control, height: sizes.control },
  digit: { ...typography.title, color: colors.text },
}));
