import type { Violation } from '../api/errors';
import type { LeaveAccount } from './account';
import type { NewLeaveAdjustment } from './balance-schemas';
import { checkBalances, projectBalances } from './spending';

/** Hours that leave has spent cannot also be taken away, as for encashment. */
export function checkAdjustment(
  account: LeaveAccount,
  { date, hours }: Pick<NewLeaveAdjustment, 'date' | 'hours'>,
): Violation | null {
  if (!account.type.limited) {
    return {
      code: 'leave_type_unlimited',
      message: 'An unlimited leave type has no balance to adjust.',
      field: 'leave_type_id',
    };
  }
  if (hours > 0) {
    return null;
  }
  return checkBalances(
    projectBalances(account, [{ date, kind: 'adjustment', hours }]),
    'hours',
  );
}
