import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { createCappedAdvanceSchema } from '@muster/domain/advances/limits';
import type { AdvanceCap, NewAdvance } from '@muster/domain/advances/schemas';
import {
  compareAmounts,
  splitIntoInstalments,
} from '@muster/domain/money/arithmetic';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../api/useApiMutation';
import { useClientId } from '../api/useClientId';
import { useServices } from '../app/useServices';
import { useZodForm } from '../forms/useZodForm';

const DEFAULT_REPAYMENT_MONTHS = 3;

export function useAdvanceForm(cap: AdvanceCap) {
  const { queries } = useServices();
  const { clientId } = useClientId();
  const schema = useMemo(() => createCappedAdvanceSchema(cap), [cap]);
  const form = useZodForm(schema, {
    amount: '',
    months: DEFAULT_REPAYMENT_MONTHS,
    reason: '',
  });
  const [amount, months] = useWatch({
    control: form.control,
    name: ['amount', 'months'],
  });
  const mutation = useApiMutation(advanceEndpoints.createAdvance, {
    changes: ['advance'],
    onSuccess: advance =>
      queries.setData(
        advanceEndpoints.getAdvance,
        { params: { id: advance.id } },
        advance,
      ),
  });

  async function requestAdvance(values: NewAdvance) {
    const advance = await mutation.mutateAsync({
      body: { ...values, id: clientId },
    });
    const isEarlierAttempt =
      compareAmounts(advance.amount, values.amount) !== 0 ||
      advance.months !== values.months ||
      advance.reason !== values.reason;
    return { advance, isEarlierAttempt };
  }

  return {
    form,
    clientId,
    /** Undefined until the amount is valid. */
    instalments: schema.shape.amount.safeParse(amount).success
      ? splitIntoInstalments(amount, months, cap.currency)
      : undefined,
    requestAdvance,
  };
}
