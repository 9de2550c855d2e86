import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { SettingsRow } from '../../components/cards/SettingsRow';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import type { SelectionProps } from '../../components/fields/field-props';
import { OptionList } from '../../components/fields/OptionList';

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
        <OptionList
          label={label}
          options={options}
          value={value}
          onChange={selectValue}
        />
      </BottomSheet>
    </>
  );
}
