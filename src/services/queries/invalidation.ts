import {
  changeCursorSchema,
  type Entity,
} from '@muster/domain/changes/schemas';
import type { Query, QueryClient } from '@tanstack/query-core';
import { z } from 'zod';
import { chooseRetryDelayMs } from '../http/api-error';

/** A response that states the last change that it reflects, as `/home` does. */
const cursorResponseSchema = z.object({ change_cursor: changeCursorSchema });

export function dependsOnEntity(query: Query, entity: Entity): boolean {
  const dependsOn = query.meta?.dependsOn;
  // Data that no screen has read since it was set has no declaration yet.
  return Array.isArray(dependsOn)
    ? dependsOn.includes(entity)
    : query.options.queryFn === undefined;
}

/** Refetches the affected queries in use, and marks the others stale. */
export async function invalidateEntities(
  client: QueryClient,
  entities: readonly Entity[],
): Promise<void> {
  const isQueryAffected = (query: Query) =>
    entities.some(entity => dependsOnEntity(query, entity));
  // A response in flight can predate the change, and invalidation alone does
  // not restart a query's first fetch.
  await client.cancelQueries({ predicate: isQueryAffected });
  await client.invalidateQueries({ predicate: isQueryAffected });
}

/** Invalidates `query` unless its data reflects the change feed up to `cursor`. */
export async function invalidateUpToCursor(
  client: QueryClient,
  query: Query,
  cursor: number,
): Promise<void> {
  // Awaiting the fetch in flight lets it finish even under constant changes.
  await Promise.allSettled([query.promise]);
  const response = cursorResponseSchema.safeParse(query.state.data).data;
  if (!response || Number(response.change_cursor) < cursor) {
    await client.invalidateQueries({
      predicate: candidate => candidate === query,
    });
  }
}

/** A query's `meta.part`: the fields that alone depend on `entities`, and cost less than the whole. */
export interface QueryPart {
  entities: readonly Entity[];
  fetchFields(): Promise<object>;
}

function waitForRetry(error: unknown): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, chooseRetryDelayMs(error)));
}

/** Resolves false if the whole of `query` has to be fetched instead. */
export async function refreshQueryPart(
  client: QueryClient,
  query: Query,
  changedEntities: Entity[],
): Promise<boolean> {
  const part = query.meta?.part as QueryPart | undefined;
  const { state } = query;
  const isCurrent =
    state.status === 'success' &&
    state.fetchStatus === 'idle' &&
    !state.isInvalidated;
  if (
    !part ||
    !isCurrent ||
    !query.isActive() ||
    !changedEntities.every(entity => part.entities.includes(entity))
  ) {
    return false;
  }
  const fields = await part.fetchFields().catch(waitForRetry);
  // With any other state, a newer response may have arrived meanwhile.
  if (!fields || query.state !== state || !query.isActive()) {
    return false;
  }
  client.setQueryData<object>(
    query.queryKey,
    data => data && { ...data, ...fields },
    {
      updatedAt: state.dataUpdatedAt,
    },
  );
  return true;
}
