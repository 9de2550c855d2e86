import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import type { Tone } from '../../themes/colors';

interface BalanceHeadline {
  kind: 'left' | 'taken' | 'bookedAhead' | 'overdrawn';
  /** Never negative: `kind` says in words what a minus sign would. */
  hours: number;
  tone?: Tone;
}

export function getBalanceHeadline(balance: LeaveBalance): BalanceHeadline {
  const {
    limited,
    used_hours,
    pending_hours,
    remaining_hours,
    year_end_hours,
  } = balance;
  if (!limited) {
    return { kind: 'taken', hours: used_hours + pending_hours };
  }
  if (remaining_hours >= 0) {
    return { kind: 'left', hours: remaining_hours };
  }
  return year_end_hours < 0
    ? { kind: 'overdrawn', hours: -remaining_hours, tone: 'bad' }
    : { kind: 'bookedAhead', hours: -remaining_hours, tone: 'waiting' };
}
