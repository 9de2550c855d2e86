import { useController, type FieldValues } from 'react-hook-form';
import { useIsScreenReaderEnabled } from '../../hooks/app/useIsScreenReaderEnabled';
import { DropdownSelect } from './DropdownSelect';
import { Field } from './Field';
import type { BoundFieldProps, Option } from './field-props';
import { SheetSelect } from './SheetSelect';

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

interface DropdownFieldProps<
  Input extends FieldValues,
  Output,
> extends BoundFieldProps<Input, Output> {
  options: readonly Option[];
}

export function DropdownField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: DropdownFieldProps<Input, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const selectProps = {
    label,
    options,
    selectedOption: options.find(({ value }) => value === field.value),
    isInvalid: fieldState.invalid,
    isDisabled: formState.isSubmitting,
    onChange: field.onChange,
  };

  // The dropdown library wraps its open list in one accessible element, inside
  // which VoiceOver cannot focus an option.
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      {isSearchable || isScreenReaderEnabled ? (
        <SheetSelect {...selectProps} isSearchable={isSearchable} />
      ) : (
        <DropdownSelect {...selectProps} />
      )}
    </Field>
  );
}
