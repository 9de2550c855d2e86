import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../date-time-picker';
import { buildPickerOptions, formatPickerValue } from './picker-value';

const MONDAY = 1;

/** Opens the dialog once per mount; opening it again would reset the selection. */
export function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, labels, onConfirm, onDismiss } = props;

  const handleConfirm = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
