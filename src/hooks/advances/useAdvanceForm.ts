import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { createCappedAdvanceSchema } from '@muster/domain/advances/limits';
import type { AdvanceCap, NewAdvance } from '@muster/domain/advances/schemas';
import { splitIntoInstalments } from '@muster/domain/money/arithmetic';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { v5 as deriveUuid } from 'uuid';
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

  // The id depends on the values, so that an amount edited after a lost
  // response is refused as a second advance, not taken for a retry.
  function requestAdvance(values: NewAdvance) {
    const id = deriveUuid(JSON.stringify(values), clientId);
    return mutation.mutateAsync({ body: { ...values, id } });
  }

  return {
    form,
    submittedId: mutation.variables?.body.id,
    /** Undefined until the amount is valid. */
    instalments: schema.shape.amount.safeParse(amount).success
      ? splitIntoInstalments(amount, months, cap.currency)
      : undefined,
    requestAdvance,
  };
}
