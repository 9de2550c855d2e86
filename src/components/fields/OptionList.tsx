import { View } from 'react-native';
import type { SelectionProps } from './field-props';
import { OptionRow } from './OptionRow';

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
