import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  colorScheme: 'dark' | 'light';
  labels: { title: string; confirm: string; cancel: string };
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** The platform's modal picker. It is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
