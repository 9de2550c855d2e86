import { buildAccount, type LeaveAccount } from '@muster/domain/leave/account';
import { computeBalance, isBalanceInUse } from '@muster/domain/leave/balance';
import type { LeaveLedger } from '@muster/domain/leave/ledger-schemas';
import { isPaidOn } from '@muster/domain/leave/policy';
import { getSpendableHours } from '@muster/domain/leave/spending';
import { getYear } from '@muster/domain/time/calendar';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { DropdownField } from '../../components/fields/DropdownField';
import { useToday } from '../../hooks/app/useToday';
import { useFormat } from '../../hooks/format/useFormat';
import type { LeaveDraft } from '../../hooks/leave/useLeaveDraft';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';

interface LeaveTypeFieldProps {
  draft: LeaveDraft;
  ledger: LeaveLedger;
}

/** Each type is shown with what can be spent on the start date. */
export function LeaveTypeField({ draft, ledger }: LeaveTypeFieldProps) {
  const { t } = useTranslation('leave');
  const { formatShortDate } = useFormat();
  const { formatCompactAmount } = useLeaveFormat();
  const today = useToday();
  const date = draft.terms.start_date;

  function isOffered(account: LeaveAccount): boolean {
    return (
      account.type.id === draft.type?.id ||
      [today, date || today].some(day =>
        isBalanceInUse(computeBalance(account, getYear(day), today)),
      )
    );
  }

  function describeBalance(account: LeaveAccount): string {
    if (!account.type.limited) {
      return t('form.noLimit');
    }
    const { remaining_hours } = computeBalance(account, getYear(today), today);
    const hours = date ? getSpendableHours(account, date) : remaining_hours;
    if (hours <= 0) {
      return t('form.noneLeft');
    }
    const amount = formatCompactAmount(hours);
    return hours === remaining_hours
      ? t('form.left', { amount })
      : t('form.leftOnDate', { amount, date: formatShortDate(date) });
  }

  const accounts = ledger.types.map(type => buildAccount(ledger, type));
  return (
    <>
      <DropdownField
        control={draft.form.control}
        name="leave_type_id"
        label={t('form.type')}
        options={accounts.filter(isOffered).map(account => ({
          value: account.type.id,
          label: account.type.name,
          detail: describeBalance(account),
        }))}
      />
      {draft.type && !isPaidOn(draft.type, date || today) && (
        <Notice tone="waiting" message={t('unpaid.message')} />
      )}
    </>
  );
}
