import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii } from '../../themes/metrics';
import type { SelectionProps } from './field-props';
import { OptionPill } from './OptionPill';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <OptionPill
          key={option.value}
          option={option}
          variant="segment"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
}));
