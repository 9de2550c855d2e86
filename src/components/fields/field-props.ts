import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Props of every field that is bound to a form from `useZodForm`. */
export interface BoundFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Secondary text in a dropdown, such as a remaining balance. */
  detail?: string;
  /** Secondary text in the open list only. */
  description?: string;
  /** Text that a search matches, though it is not shown. */
  keywords?: string;
  isDisabled?: boolean;
}

/** Props of an unbound control that selects one of `options`. */
export interface SelectionProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Props of a button that opens `options` in a modal list. */
export interface SelectProps {
  label: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange(value: string): void;
}
