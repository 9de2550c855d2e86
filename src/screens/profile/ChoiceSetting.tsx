import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { SettingsRow } from '../../components/cards/SettingsRow';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import type { SelectionProps } from '../../components/fields/field-props';
import { OptionRow } from '../../components/fields/OptionRow';

interface ChoiceSettingProps<
  Value extends string,
> extends SelectionProps<Value> {
  icon: LucideIcon;
}

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceSetting<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={label}>
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
