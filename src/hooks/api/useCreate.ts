import type { EndpointInput } from '@muster/domain/api/endpoint';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  sendCreate,
  type CreateEndpoint,
  type RecordCheck,
} from '../../services/writes/send-create';
import { useServices } from '../app/useServices';
import { useSaveToast } from '../forms/useSaveToast';

/** Calls `sendCreate` with the form's client id, and reports the outcome. */
export function useCreate<E extends CreateEndpoint>(
  endpoint: E,
  matchesBody?: RecordCheck<E, boolean>,
  amendRecord?: RecordCheck<E, Promise<boolean>>,
) {
  const services = useServices();
  const showSaveToast = useSaveToast();
  const [clientId] = useState(() => createUuid());
  // Only a form that stays open for a second record goes past `clientId`.
  const nextId = useRef(clientId);

  async function createRecord(input: EndpointInput<E>, successMessage: string) {
    const body = { id: nextId.current, ...input.body };
    const result = await sendCreate(
      services,
      endpoint,
      { ...input, body },
      matchesBody,
      amendRecord,
    );
    nextId.current = createUuid();
    showSaveToast(result.isEarlierAttempt, successMessage);
    return result;
  }

  return { clientId, createRecord };
}
