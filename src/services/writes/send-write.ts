import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { Entity } from '@muster/domain/changes/schemas';
import { MutationObserver, type MutationKey } from '@tanstack/query-core';
import { assertOnline, hasStatus } from '../http/api-error';
import type { BaseServices } from '../types';
import { cacheReply, type RecordAddress } from './cache-reply';

export type WriteEndpoint = Endpoint & { changes: readonly Entity[] };

interface WriteInput {
  params?: Record<string, unknown>;
  body?: { id?: string };
}

/** The record that the path names or, for a create, that the body does. */
export function getRecordAddress(
  endpoint: Endpoint,
  { params, body }: WriteInput,
): RecordAddress {
  const [, listName, pathId] = buildPath(endpoint, params).split('/');
  return { listPath: `/${listName}`, id: pathId ?? body?.id ?? '' };
}

export function buildWriteKey(
  endpoint: Endpoint,
  { params }: WriteInput,
): MutationKey {
  return [endpoint.method, buildPath(endpoint, params)];
}

/**
 * Sends a write after the earlier ones to its record, whether or not their
 * screen is still open, and caches the reply. Offline, it fails at once.
 */
export function sendWrite<E extends WriteEndpoint>(
  { device, http, queries }: BaseServices,
  endpoint: E,
  input: EndpointInput<E>,
  callServer = () => http.request(endpoint, input),
): Promise<EndpointResponse<E>> {
  const address = getRecordAddress(endpoint, input as WriteInput);

  async function sendRequest(): Promise<EndpointResponse<E>> {
    assertOnline(device.network);
    try {
      return await callServer();
    } catch (error) {
      // 404 is the answer to the retry of a DELETE whose reply was lost.
      if (endpoint.method === 'DELETE' && hasStatus(error, 404)) {
        return undefined as EndpointResponse<E>;
      }
      throw error;
    }
  }

  const observer = new MutationObserver<
    EndpointResponse<E>,
    Error,
    EndpointInput<E>
  >(queries.client, {
    mutationKey: buildWriteKey(endpoint, input as WriteInput),
    scope: { id: `${address.listPath}/${address.id}` },
    mutationFn: sendRequest,
    onSuccess: reply => cacheReply(queries.client, endpoint, address, reply),
    // A failed write may have been applied, or been made from outdated data.
    onSettled() {
      void queries.invalidateEntities(endpoint.changes);
    },
  });
  return observer.mutate(input).finally(() => observer.reset());
}
