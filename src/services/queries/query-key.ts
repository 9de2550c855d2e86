import type { QueryKey } from '@tanstack/query-core';

/** Queries with this prefix hold server data, and are persisted. */
export const API_KEY_PREFIX = 'api';

/** `path` has its parameters substituted. */
export function buildQueryKey(path: string, query: unknown = {}): QueryKey {
  return [API_KEY_PREFIX, path, query];
}

export function buildPagedQueryKey(path: string, query?: unknown): QueryKey {
  return [...buildQueryKey(path, query), 'pages'];
}
