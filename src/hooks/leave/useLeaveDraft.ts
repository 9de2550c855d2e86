import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import {
  MIN_HOURLY_HOURS,
  newLeaveRequestSchema,
} from '@muster/domain/leave/schemas';
import { toLeaveTerms } from '@muster/domain/leave/terms';
import { useEffect } from 'react';
import { useZodForm } from '../forms/useZodForm';

export type LeaveDraft = ReturnType<typeof useLeaveDraft>;

/** The leave form's state. Fields that depend on one another stay consistent. */
export function useLeaveDraft(balances: readonly LeaveBalance[]) {
  const defaultType =
    balances.find(balance => balance.remaining_hours > 0) ?? balances[0];
  const form = useZodForm(newLeaveRequestSchema, {
    leave_type_id: defaultType?.leave_type_id ?? '',
    unit: 'full',
    start_date: '',
    end_date: '',
    half: 'first',
    start_time: null,
    hours: MIN_HOURLY_HOURS,
    reason: '',
  });
  const { setValue, formState } = form;
  const values = form.watch();

  const leaveType = balances.find(
    balance => balance.leave_type_id === values.leave_type_id,
  );
  const allowsHourly = leaveType?.allow_hourly ?? false;
  const unit = values.unit === 'hourly' && !allowsHourly ? 'full' : values.unit;
  const hasOwnEndDate = unit === 'full' && values.end_date > values.start_date;
  const endDate = hasOwnEndDate ? values.end_date : values.start_date;
  const isConsistent = unit === values.unit && endDate === values.end_date;

  useEffect(() => {
    if (!isConsistent) {
      setValue('unit', unit);
      setValue('end_date', endDate, { shouldValidate: formState.isSubmitted });
    }
  }, [isConsistent, unit, endDate, setValue, formState.isSubmitted]);

  return {
    form,
    typeName: leaveType?.name,
    allowsHourly,
    terms: toLeaveTerms({ ...values, unit, end_date: endDate }),
  };
}
