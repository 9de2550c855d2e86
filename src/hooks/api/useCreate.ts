import { hasValues } from '@muster/domain/api/changed-values';
import type {
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import {
  sendWrite,
  type WriteEndpoint,
} from '../../services/writes/send-write';
import { useServices } from '../app/useServices';
import { useSaveToast } from '../forms/useSaveToast';

type CreateEndpoint = WriteEndpoint & {
  body: z.ZodType<object, object>;
  response: z.ZodType<object>;
};

/**
 * Every attempt at one create carries the same id, so the server stores one
 * record and answers with it. When that record fails `matchesBody`, it is an
 * earlier attempt whose reply was lost, and the user is told so.
 */
export function useCreate<E extends CreateEndpoint>(
  endpoint: E,
  matchesBody: (
    record: z.output<E['response']>,
    body: z.input<E['body']>,
  ) => boolean = hasValues,
) {
  const services = useServices();
  const showSaveToast = useSaveToast();
  const [clientId, setClientId] = useState(() => createUuid());

  async function createRecord(
    input: EndpointInput<E>,
    successMessage?: string,
  ) {
    const body = { id: clientId, ...input.body };
    const record: EndpointResponse<E> = await sendWrite(services, endpoint, {
      ...input,
      body,
    });
    const isEarlierAttempt = !matchesBody(
      record as z.output<E['response']>,
      body,
    );
    setClientId(createUuid());
    showSaveToast(isEarlierAttempt, successMessage);
    return { record, isEarlierAttempt };
  }

  return { clientId, createRecord };
}
