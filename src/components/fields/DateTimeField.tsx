import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput, type DateTimeOptions } from './DateTimeInput';
import { Field } from './Field';
import type { BoundFieldProps } from './field-props';

interface DateTimeFieldProps<Input extends FieldValues, Output>
  extends BoundFieldProps<Input, Output>, DateTimeOptions {}

/** The value is `YYYY-MM-DD` in date mode, `HH:mm` in time mode, or empty. */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isInvalid,
  ...inputProps
}: DateTimeFieldProps<Input, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        {...inputProps}
        label={label}
        value={field.value || undefined}
        isInvalid={isInvalid || fieldState.invalid}
        isDisabled={formState.isSubmitting}
        onChange={field.onChange}
      />
    </Field>
  );
}
