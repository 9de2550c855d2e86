import {
  cancelPeriods,
  checkCancellationRequest,
  findCancellablePeriod,
} from '@muster/domain/leave/cancellation';
import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import {
  newLeaveCancellationSchema,
  type LeaveRequest,
  type NewLeaveCancellation,
} from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { useCreate } from '../api/useCreate';
import { useZodForm } from '../forms/useZodForm';

/** The form that cancels `date` of `request`, or by default all that is left of it. */
export function useLeaveCancellation(request: LeaveRequest, date?: string) {
  const { t } = useTranslation('leave');
  const { clientId, createRecord } = useCreate(
    leaveEndpoints.createCancellation,
  );
  const defaultPeriod = findCancellablePeriod(request) ?? request;
  const form = useZodForm(newLeaveCancellationSchema, {
    start_date: date ?? defaultPeriod.start_date,
    end_date: date ?? defaultPeriod.end_date,
    reason: '',
  });
  const period = form.watch();
  // The change stream can deliver this cancellation before, or without, its reply.
  const cancellations = request.cancellations.filter(
    ({ id }) => id !== clientId,
  );

  async function sendCancellation(body: NewLeaveCancellation) {
    await createRecord(
      { params: { id: request.id }, body },
      t('cancellation.sent'),
    );
  }

  return {
    form,
    violation:
      period.start_date <= period.end_date
        ? checkCancellationRequest({ ...request, cancellations }, period)
        : null,
    keptHours: cancelPeriods(request, [period]).hours,
    sendCancellation,
  };
}
