import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../date-time-picker';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? (
    <IosPickerSheet {...props} />
  ) : (
    <AndroidPickerDialog {...props} />
  );
}
