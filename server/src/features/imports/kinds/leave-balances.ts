import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import type { ImportDefinition } from './definition';
import { LEAVE_BALANCE_HEADINGS, type LeaveBalanceField } from './headings';
import { leaveGridForm } from './leave-grid';
import { leaveListForm } from './leave-list';

export const leaveBalanceImport: ImportDefinition<
  LeaveBalanceField,
  LeaveBalanceInput
> = {
  headings: LEAVE_BALANCE_HEADINGS,
  selectForm: ({ columns }) => (columns.type ? leaveListForm : leaveGridForm),
};
