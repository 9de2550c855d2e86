import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import type { Option } from './field-props';

interface OptionPillProps {
  option: Option;
  variant: 'segment' | 'chip';
  isSelected: boolean;
  onPress(): void;
}

export function OptionPill({
  option,
  variant,
  isSelected,
  onPress,
}: OptionPillProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={option.isDisabled}
      onPress={onPress}
      style={[
        styles.target,
        variant === 'segment' && styles.equalWidth,
        option.isDisabled && styles.disabled,
      ]}
    >
      <View
        style={[styles.pill, styles[variant], isSelected && styles.selected]}
      >
        <Text
          align="center"
          weight={isSelected ? 'medium' : 'regular'}
          color={isSelected ? 'onAccent' : 'text'}
        >
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { padding: 3 },
  equalWidth: { flex: 1 },
  disabled: { opacity: 0.4 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  segment: { paddingHorizontal: spacing.xs },
  chip: { paddingHorizontal: spacing.lg, backgroundColor: colors.input },
  selected: { backgroundColor: colors.accent },
}));
