import { useController, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import type { BoundFieldProps, Option } from './field-props';
import { SegmentedControl } from './SegmentedControl';

interface SegmentedFieldProps<
  Input extends FieldValues,
  Output,
> extends BoundFieldProps<Input, Output> {
  options: readonly Option[];
}

export function SegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Input, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options.map(option => ({
          ...option,
          isDisabled: option.isDisabled || formState.isSubmitting,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
