import { useController, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import type { BoundFieldProps } from './field-props';
import { Stepper, type StepperProps } from './Stepper';

type StepperFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output
> &
  Omit<StepperProps, 'value' | 'onChange'>;

export function StepperField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...stepperProps
}: StepperFieldProps<Input, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  return (
    <Field
      label={stepperProps.label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Stepper
        {...stepperProps}
        {...(formState.isSubmitting && { min: field.value, max: field.value })}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
