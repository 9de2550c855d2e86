import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../device/date-time-picker';
import { useDevice } from '../../hooks/app/useDevice';
import { useNow } from '../../hooks/app/useNow';
import { useToday } from '../../hooks/app/useToday';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import { IsCoveredContext } from '../feedback/IsCoveredContext';
import { PickerButton } from './PickerButton';

export interface DateTimeOptions extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  /** Where the picker opens while the field is empty; defaults to now. */
  initialPickerValue?: string;
  /** Marks the field for an error that the form displays elsewhere. */
  isInvalid?: boolean;
}

interface DateTimeInputProps extends DateTimeOptions {
  label: string;
  /** `YYYY-MM-DD` in date mode, and `HH:mm` in time mode. */
  value: string | undefined;
  isDisabled?: boolean;
  onChange(value: string): void;
}

export function DateTimeInput({
  label,
  value,
  onChange,
  initialPickerValue,
  isInvalid = false,
  isDisabled = false,
  ...pickerProps
}: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { DateTimePicker } = useDevice();
  const { formatDate, formatTime } = useFormat();
  const now = useNow();
  const today = useToday();
  const isCovered = useContext(IsCoveredContext);
  const [isOpen, setIsOpen] = useState(false);

  const isDateMode = pickerProps.mode === 'date';
  const currentValue = isDateMode ? today : formatTime(now);

  function handleConfirm(pickedValue: string) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={isDateMode ? Calendar : Clock}
        valueText={value && isDateMode ? formatDate(value) : value}
        isInvalid={isInvalid}
        isDisabled={isDisabled}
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
    </>
  );
}
