import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import { sizes, spacing } from '../../themes/metrics';
import { clampNumber } from '../../utils/clamp';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useInputStyles } from './useInputStyles';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Adds the unit, as in "3 months". */
  formatValue?(value: number): string;
  onChange(value: number): void;
  /** Makes the value a button, for entering one between the steps. */
  onValuePress?(): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onValuePress,
}: StepperProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  useChangeAnnouncement(formatValue(value));
  const valueText = (
    <Text variant="input" weight="medium" align="center" style={styles.text}>
      {formatValue(value)}
    </Text>
  );

  return (
    <View style={[inputStyles.box, inputStyles.row, styles.stepper]}>
      <IconButton
        icon={Minus}
        label={t('fields.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(clampNumber(value - step, min, max))}
      />
      {onValuePress ? (
        <Touchable
          aria-label={`${label}, ${formatValue(value)}`}
          onPress={onValuePress}
          style={styles.value}
        >
          {valueText}
          <Icon icon={Pencil} color="muted" size={sizes.iconSmall} />
        </Touchable>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      <IconButton
        icon={Plus}
        label={t('fields.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(clampNumber(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.xs },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
