import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useContext, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../device/date-time-picker';
import { useDevice } from '../../hooks/app/useDevice';
import { useNow } from '../../hooks/app/useNow';
import { useToday } from '../../hooks/app/useToday';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import { IsCoveredContext } from '../feedback/IsCoveredContext';
import { Field } from './Field';
import type { BoundFieldProps } from './field-props';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps<Input extends FieldValues, Output>
  extends
    BoundFieldProps<Input, Output>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** Where the picker opens while the field is empty; defaults to now. */
  initialPickerValue?: string;
  /** Marks the field for an error that the form displays elsewhere. */
  isInvalid?: boolean;
}

/** The value is `YYYY-MM-DD` in date mode, `HH:mm` in time mode, or empty. */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  initialPickerValue,
  isInvalid = false,
  ...pickerProps
}: DateTimeFieldProps<Input, Output>) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { DateTimePicker } = useDevice();
  const { formatDate, formatTime } = useFormat();
  const now = useNow();
  const today = useToday();
  const isCovered = useContext(IsCoveredContext);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const isDateMode = pickerProps.mode === 'date';
  const value: string | undefined = field.value || undefined;
  const currentValue = isDateMode ? today : formatTime(now);

  function handleConfirm(pickedValue: string) {
    setIsOpen(false);
    field.onChange(pickedValue);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={isDateMode ? Calendar : Clock}
        valueText={value && isDateMode ? formatDate(value) : value}
        isInvalid={isInvalid || fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isCovered && (
        <DateTimePicker
          {...pickerProps}
          value={value ?? initialPickerValue ?? currentValue}
          language={i18n.language}
          colorScheme={colorScheme}
          labels={{
            title: label,
            confirm: t('actions.done'),
            cancel: t('actions.cancel'),
          }}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
