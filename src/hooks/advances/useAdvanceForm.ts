import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { createCappedAdvanceSchema } from '@muster/domain/advances/limits';
import type { AdvanceCap, NewAdvance } from '@muster/domain/advances/schemas';
import { splitIntoInstalments } from '@muster/domain/money/arithmetic';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenRoute } from '../../types/navigation';
import { useCreate } from '../api/useCreate';
import { useZodForm } from '../forms/useZodForm';

const DEFAULT_REPAYMENT_MONTHS = 3;

export function useAdvanceForm(
  cap: AdvanceCap,
  pendingAdvanceId: string | null,
) {
  const { t } = useTranslation('advances');
  const { clientId, createRecord } = useCreate(advanceEndpoints.createAdvance);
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

  // A refusal because of a pending advance ends with that advance's decision.
  useEffect(() => {
    if (pendingAdvanceId === null) {
      form.clearErrors('root');
    }
  }, [form, pendingAdvanceId]);

  async function requestAdvance(body: NewAdvance): Promise<ScreenRoute> {
    await createRecord({ body }, t('form.sent'));
    return { name: 'AdvanceDetail', params: { id: clientId } };
  }

  return {
    form,
    advanceId: clientId,
    /** Undefined until the amount is valid. */
    instalments: schema.shape.amount.safeParse(amount).success
      ? splitIntoInstalments(amount, months, cap.currency)
      : undefined,
    requestAdvance,
  };
}
