import type { Entity } from '@muster/domain/changes/schemas';
import type { Query, QueryClient } from '@tanstack/query-core';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import type { ChangeStream } from '../stream/change-stream';
import {
  dependsOnEntity,
  invalidateUpToCursor,
  refreshQueryPart,
} from './invalidation';

const COALESCING_WINDOW_MS = 50;

/** Refreshes the queries that the stream's changes affect, once per burst. */
export function startLiveRefresh(
  client: QueryClient,
  stream: ChangeStream,
): Unsubscribe {
  const latestCursors = new Map<Entity, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshIfAffected(query: Query): Promise<void> {
    const changes = [...latestCursors].filter(([entity]) =>
      dependsOnEntity(query, entity),
    );
    if (changes.length === 0) {
      return;
    }
    const entities = changes.map(([entity]) => entity);
    if (!(await refreshQueryPart(client, query, entities))) {
      const cursors = changes.map(([, cursor]) => cursor);
      await invalidateUpToCursor(client, query, Math.max(...cursors));
    }
  }

  function refreshAffectedQueries(): void {
    client.getQueryCache().getAll().forEach(refreshIfAffected);
    latestCursors.clear();
    timer = undefined;
  }

  function refreshAllQueries(cursor: string): void {
    client
      .getQueryCache()
      .findAll({ predicate: query => query.meta?.dependsOn !== undefined })
      .forEach(query => invalidateUpToCursor(client, query, Number(cursor)));
  }

  return combineSubscriptions([
    stream.onChange(change => {
      latestCursors.set(change.entity, Number(change.cursor));
      timer ??= setTimeout(refreshAffectedQueries, COALESCING_WINDOW_MS);
    }),
    stream.onReset(refreshAllQueries),
    () => clearTimeout(timer),
  ]);
}
