import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { getYear } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { DropdownField } from '../../components/fields/DropdownField';
import { useToday } from '../../hooks/app/useToday';
import { useLeaveBalances } from '../../hooks/leave/useLeaveBalances';
import type { LeaveDraft } from '../../hooks/leave/useLeaveDraft';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';

interface LeaveTypeFieldProps {
  draft: LeaveDraft;
  currentBalances: readonly LeaveBalance[];
}

/** Each type is shown with its balance for the year of the start date. */
export function LeaveTypeField({
  draft,
  currentBalances,
}: LeaveTypeFieldProps) {
  const { t } = useTranslation('leave');
  const { formatAmount } = useLeaveFormat();
  const currentYear = getYear(useToday());
  const { data: balances = currentBalances } = useLeaveBalances(
    draft.terms.start_date,
  );

  return (
    <DropdownField
      control={draft.form.control}
      name="leave_type_id"
      label={t('form.type')}
      options={balances.map(
        ({ leave_type_id, name, year, remaining_hours }) => ({
          value: leave_type_id,
          label: name,
          detail: t(year === currentYear ? 'form.left' : 'form.leftInYear', {
            amount: formatAmount(remaining_hours),
            year,
          }),
        }),
      )}
    />
  );
}
