import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../themes/metrics';
import type { SelectionProps } from './field-props';
import { OptionPill } from './OptionPill';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <OptionPill
          key={option.value}
          option={option}
          variant="chip"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

// The row extends through the screen's gutters, so chips scroll off its edges.
const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.lg },
});
