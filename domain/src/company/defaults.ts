import type { Policy } from './schemas';

export const DEFAULT_WORK_WEEK: Omit<Policy, 'attendance_mode'> = {
  late_grace_min: 10,
  shift_start: '09:00',
  shift_end: '17:00',
  week_offs: ['sat', 'sun'],
};

export const DEFAULT_MAX_OFFLINE_DAYS = 14;

// The app translates these categories and shows any other as it was entered.
export const DEFAULT_EXPENSE_CATEGORIES = [
  'travel',
  'meals',
  'lodging',
  'fuel',
  'supplies',
  'other',
] as const;

export const DEFAULT_TICKET_CATEGORIES = [
  'payroll',
  'attendance',
  'leave',
  'profile',
  'other',
] as const;
