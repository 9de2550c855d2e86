import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { spacing } from '../../themes/metrics';
import type { Action } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text, type TextColor } from '../text/Text';

export interface SettingsRowProps
  extends Action, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon?: LucideIcon;
  description?: string;
  value?: string;
  color?: TextColor;
  /** Replaces the chevron; null removes it. */
  accessory?: ReactNode;
  isDisabled?: boolean;
}

/** A pressable row inside a `Card` or a `BottomSheet`. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  color,
  accessory = <Icon icon={ChevronRight} color="muted" />,
  isDisabled = false,
  ...touchableProps
}: SettingsRowProps) {
  const isStacked = useHasLargeText();
  const labelColor = isDisabled ? 'muted' : color;
  return (
    <Touchable {...touchableProps} disabled={isDisabled} style={styles.row}>
      {icon && <Icon icon={icon} color={labelColor} />}
      <View style={styles.texts}>
        <Text variant="input" color={labelColor}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
        {value && isStacked ? <Text color="muted">{value}</Text> : null}
      </View>
      {value && !isStacked ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '40%' },
});
