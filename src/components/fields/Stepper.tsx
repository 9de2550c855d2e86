import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import { spacing } from '../../themes/metrics';
import { clampNumber } from '../../utils/clamp';
import { IconButton } from '../buttons/IconButton';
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
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  useChangeAnnouncement(formatValue(value));
  return (
    <View style={[inputStyles.box, inputStyles.row, styles.stepper]}>
      <IconButton
        icon={Minus}
        label={t('fields.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(clampNumber(value - step, min, max))}
      />
      <Text variant="input" weight="medium" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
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
  value: { flex: 1 },
});
