import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import type { NewRegularization } from '@muster/domain/regularizations/schemas';
import { ApiError } from '../../services/http/api-error';
import { isQueued } from '../../services/outbox/outbox-format';
import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';

export function useSendRegularizations() {
  const { http, outbox } = useServices();

  async function sendRegularizations(regularizations: NewRegularization[]) {
    // The server checks the fit against the punches that it has received.
    await outbox.flush();
    if (outbox.getPunches().some(isQueued)) {
      throw new ApiError({
        code: 'punches_not_uploaded',
        message: 'The outbox still holds queued punches.',
      });
    }
    return http.request(regularizationEndpoints.createRegularizations, {
      body: { regularizations },
    });
  }

  return useOnlineMutation(sendRegularizations, {
    changes: ['regularization'],
  });
}
