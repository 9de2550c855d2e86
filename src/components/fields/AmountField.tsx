import { amountSchema, checkDecimals } from '@muster/domain/money/amount';
import { getDecimalCount } from '@muster/domain/money/currency';
import { formatMoney } from '@muster/domain/money/format';
import { parseTypedAmount } from '@muster/domain/money/typed-amount';
import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDevice } from '../../hooks/app/useDevice';
import { Field } from './Field';
import type { BoundFieldProps } from './field-props';
import { TextBox } from './TextBox';

/** The form value for text that is not an amount; `amountSchema` refuses it. */
const INVALID_AMOUNT = 'invalid';

type AmountFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output
> & { currency: string };

function toFormValue(text: string, decimalSeparator: string, currency: string) {
  return text.trim() === ''
    ? ''
    : (parseTypedAmount(text, decimalSeparator, currency) ?? INVALID_AMOUNT);
}

/**
 * Reads the phone's digits and decimal mark, and keeps a decimal string in the
 * form. The amount is repeated below the input as it was understood.
 */
export function AmountField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  currency,
}: AmountFieldProps<Input, Output>) {
  const decimalSeparator = useDevice().system.getDecimalSeparator();
  const { field, fieldState, formState } = useController({ control, name });
  const [typedText, setTypedText] = useState<string>();
  const { onChange } = field;
  const amount: string = field.value ?? '';

  // An effect, because a change of currency can change the reading too.
  useEffect(() => {
    if (typedText !== undefined) {
      onChange(toFormValue(typedText, decimalSeparator, currency));
    }
  }, [typedText, decimalSeparator, currency, onChange]);

  const isValid =
    amountSchema.safeParse(amount).success && !checkDecimals(amount, currency);
  const hintParts = [isValid && formatMoney(amount, currency), hint];

  return (
    <Field
      label={label}
      hint={hintParts.filter(Boolean).join(' · ')}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        ref={field.ref}
        label={label}
        inputMode={getDecimalCount(currency) > 0 ? 'decimal' : 'numeric'}
        placeholder={formatMoney('0', currency)}
        value={typedText ?? amount.replace('.', decimalSeparator)}
        isInvalid={fieldState.invalid}
        readOnly={formState.isSubmitting}
        onChangeText={setTypedText}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
