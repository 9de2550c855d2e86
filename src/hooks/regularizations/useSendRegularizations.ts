import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import {
  MAX_REQUEST_SIZE,
  type NewRegularization,
} from '@muster/domain/regularizations/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as deriveUuid } from 'uuid';
import { ApiError } from '../../services/http/api-error';
import { isQueued } from '../../services/outbox/outbox-format';
import { useCreate } from '../api/useCreate';
import { useServices } from '../app/useServices';

function describeContent(regularizations: NewRegularization[]): string {
  return regularizations
    .map(({ date, punch_type, proposed_time, replaces_punch_id, reason }) =>
      [
        date,
        punch_type,
        Date.parse(proposed_time ?? ''),
        replaces_punch_id,
        reason,
      ].join(),
    )
    .sort()
    .join();
}

export function useSendRegularizations() {
  const { t } = useTranslation('regularizations');
  const { outbox } = useServices();
  const { clientId, createRecord } = useCreate(
    regularizationEndpoints.createRegularizations,
    ({ items }, { regularizations }) =>
      describeContent(items) === describeContent(regularizations),
  );

  // Every attempt uses the same ids, so the server stores one request.
  const itemIds = useMemo(
    () =>
      Array.from({ length: MAX_REQUEST_SIZE }, (_item, index) =>
        deriveUuid(String(index), clientId),
      ),
    [clientId],
  );

  async function sendRegularizations(regularizations: NewRegularization[]) {
    // The server checks the fit against the punches that it has received.
    await outbox.flush();
    if (outbox.getPunches().some(isQueued)) {
      throw new ApiError({
        code: 'punches_not_uploaded',
        message: 'The outbox still holds queued punches.',
      });
    }
    await createRecord({ body: { regularizations } }, t('form.sent'));
  }

  return { itemIds, sendRegularizations };
}
