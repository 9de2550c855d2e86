import { useContext, useLayoutEffect, useMemo, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { IsCoveredContext } from '../feedback/IsCoveredContext';
import { Field } from './Field';
import type { BoundFieldProps, Option } from './field-props';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';

interface DropdownFieldProps<
  Input extends FieldValues,
  Output,
> extends BoundFieldProps<Input, Output> {
  options: readonly Option[];
}

// The library's trigger and rows have no accessibility role or selected state,
// so both are replaced through its render props.
export function DropdownField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: DropdownFieldProps<Input, Output>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const dropdownRef = useRef<IDropdownRef>(null);
  const isCovered = useContext(IsCoveredContext);
  // Copied because the library writes an `_index` property to each item.
  const items = useMemo(
    () => options.map(option => ({ ...option })),
    [options],
  );
  const selectedOption = options.find(({ value }) => value === field.value);

  useLayoutEffect(() => {
    if (isCovered) {
      dropdownRef.current?.close();
    }
  }, [isCovered]);

  function selectOption(option: Option) {
    if (!option.isDisabled) {
      field.onChange(option.value);
    }
    dropdownRef.current?.close();
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Dropdown
        ref={dropdownRef}
        data={items}
        labelField="label"
        valueField="value"
        value={field.value}
        onChange={selectOption}
        autoScroll={false}
        inverted={false}
        activeColor={toTint(colors.accent)}
        containerStyle={styles.list}
        itemContainerStyle={styles.item}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
        renderRightIcon={() => null}
        renderLeftIcon={() => (
          <PickerButton
            label={label}
            valueText={selectedOption?.label}
            detail={selectedOption?.detail}
            isInvalid={fieldState.invalid}
            onPress={() => dropdownRef.current?.open()}
          />
        )}
        renderItem={(option: Option) => (
          <OptionRow
            option={option}
            isSelected={option.value === field.value}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.dayCard,
  },
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  hidden: { display: 'none' },
}));
