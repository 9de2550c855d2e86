import { isBalanceInUse, listBalances } from '@muster/domain/leave/balance';
import type { LeaveLedger } from '@muster/domain/leave/ledger-schemas';
import {
  MIN_HOURLY_HOURS,
  newLeaveRequestSchema,
} from '@muster/domain/leave/schemas';
import { toLeaveTerms } from '@muster/domain/leave/terms';
import { getYear } from '@muster/domain/time/calendar';
import { useEffect, useState } from 'react';
import type { StackParamList } from '../../types/routes';
import { useToday } from '../app/useToday';
import { useZodForm } from '../forms/useZodForm';

export type LeaveDraft = ReturnType<typeof useLeaveDraft>;

/** Unpaid leave is the default only where there is no other. */
function getDefaultTypeId(ledger: LeaveLedger, today: string): string {
  const balances = listBalances(ledger, getYear(today), today).filter(
    isBalanceInUse,
  );
  const paidBalances = balances.filter(balance => balance.paid);
  const balance =
    paidBalances.find(({ remaining_hours }) => remaining_hours > 0) ??
    paidBalances[0] ??
    balances[0];
  return balance?.leave_type_id ?? '';
}

/** The leave form's state. Fields that depend on one another stay consistent. */
export function useLeaveDraft(
  ledger: LeaveLedger,
  { date = '', leaveTypeId }: StackParamList['LeaveForm'] = {},
) {
  const today = useToday();
  const form = useZodForm(newLeaveRequestSchema, {
    leave_type_id: leaveTypeId ?? getDefaultTypeId(ledger, today),
    unit: 'full',
    start_date: date,
    end_date: date,
    half: 'first',
    start_time: null,
    hours: MIN_HOURLY_HOURS,
    reason: '',
  });
  const { setValue, formState } = form;
  const values = form.watch();
  const [previousStartDate, setPreviousStartDate] = useState(date);

  const type = ledger.types.find(({ id }) => id === values.leave_type_id);
  const unit =
    values.unit === 'hourly' && !type?.allow_hourly ? 'full' : values.unit;
  // A request of one day stays at one day when its start moves.
  const hasOwnEndDate =
    unit === 'full' &&
    values.end_date > values.start_date &&
    values.end_date !== previousStartDate;
  const endDate = hasOwnEndDate ? values.end_date : values.start_date;
  const isConsistent = unit === values.unit && endDate === values.end_date;

  useEffect(() => {
    if (!isConsistent) {
      setValue('unit', unit);
      setValue('end_date', endDate, { shouldValidate: formState.isSubmitted });
    }
    setPreviousStartDate(values.start_date);
  }, [
    isConsistent,
    unit,
    values.start_date,
    endDate,
    setValue,
    formState.isSubmitted,
  ]);

  return {
    form,
    type,
    terms: toLeaveTerms({ ...values, unit, end_date: endDate }),
  };
}
