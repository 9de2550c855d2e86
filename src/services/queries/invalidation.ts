import {
  changeCursorSchema,
  type Entity,
} from '@muster/domain/changes/schemas';
import type { Query, QueryClient } from '@tanstack/query-core';
import { z } from 'zod';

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
