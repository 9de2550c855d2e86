import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { scaleSize } from '../../themes/scale';
import { Field } from './Field';
import type { BoundFieldProps } from './field-props';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output
> &
  Omit<
    TextBoxProps,
    'ref' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid' | 'style'
  > & {
    /** Leaves `label` to screen readers, where a heading already says it. */
    isLabelHidden?: boolean;
  };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isLabelHidden = false,
  ...textBoxProps
}: TextFieldProps<Input, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  const { multiline, returnKeyType } = textBoxProps;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        // A multiline input grows instead, so that the screen follows the caret.
        scrollEnabled={!multiline}
        // The default would close the keyboard before the next field opens it.
        submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
        {...textBoxProps}
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        isInvalid={fieldState.invalid}
        readOnly={formState.isSubmitting}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={multiline && styles.multiline}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: scaleSize(96) },
});
