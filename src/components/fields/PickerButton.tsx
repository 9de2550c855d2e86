import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useInputStyles } from './useInputStyles';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  detail?: string;
  /** A leading icon, which takes the place of the trailing chevron. */
  icon?: LucideIcon;
  isInvalid: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** An input-shaped button that opens a picker; it is named "label, value". */
export function PickerButton({
  label,
  valueText,
  detail,
  icon,
  isInvalid,
  isDisabled,
  onPress,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const text = valueText ?? t('fields.select');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={[label, text, detail].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        inputStyles.box,
        inputStyles.row,
        styles.button,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <Text
        variant="input"
        color={valueText ? 'text' : 'muted'}
        style={styles.text}
      >
        {text}
        {detail ? (
          <Text variant="input" color="muted">{` · ${detail}`}</Text>
        ) : null}
      </Text>
      {!icon && <Icon icon={ChevronDown} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', paddingVertical: spacing.xs },
  text: { flex: 1 },
});
