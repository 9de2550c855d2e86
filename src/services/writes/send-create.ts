import { hasValues } from '@muster/domain/api/changed-values';
import type { EndpointInput } from '@muster/domain/api/endpoint';
import type { z } from 'zod';
import type { BaseServices } from '../types';
import { sendWrite, type WriteEndpoint } from './send-write';

export type CreateEndpoint = WriteEndpoint & {
  body: z.ZodType<object, object>;
  response: z.ZodType<object>;
};

export type RecordCheck<E extends CreateEndpoint, Result> = (
  record: z.output<E['response']>,
  body: z.input<E['body']>,
) => Result;

/**
 * Every attempt at one create carries the same id, so the server stores one
 * record and answers with it. A record that fails `matchesBody` is an earlier
 * attempt whose reply was lost. `amendRecord` sends the difference where the
 * record can take it, and says whether it did.
 */
export async function sendCreate<E extends CreateEndpoint>(
  services: BaseServices,
  endpoint: E,
  input: EndpointInput<E>,
  matchesBody: RecordCheck<E, boolean> = hasValues,
  amendRecord?: RecordCheck<E, Promise<boolean>>,
) {
  const record = (await sendWrite(services, endpoint, input)) as z.output<
    E['response']
  >;
  const isSaved =
    matchesBody(record, input.body) ||
    (await amendRecord?.(record, input.body));
  return { record, isEarlierAttempt: !isSaved };
}
