import { MAX_PAGE_SIZE } from '@muster/domain/api/pagination';
import { changeEndpoints } from '@muster/domain/changes/endpoints';
import {
  changeCursorSchema,
  type Change,
} from '@muster/domain/changes/schemas';
import type { KeyValueStore } from '../../device/storage';
import { createEmitter } from '../events/emitter';
import type { HttpClient } from '../http/http-client';
import { createStoredValue } from '../storage/stored-value';

/** Delivers changes in order, and persists the cursor of the last one. */
export function createChangeFeed(http: HttpClient, stateStore: KeyValueStore) {
  const storedCursor = createStoredValue(
    stateStore,
    'change-cursor',
    changeCursorSchema,
  );
  const changes = createEmitter<Change>();
  const resets = createEmitter<string>();

  function isUndelivered(cursor: string): boolean {
    return Number(cursor) > Number(storedCursor.read() ?? 0);
  }

  function deliverChange(change: Change): void {
    if (isUndelivered(change.cursor)) {
      changes.emit(change);
      storedCursor.write(change.cursor);
    }
  }

  /** Delivers the changes up to `socketCursor`, after which the socket has them. */
  async function fetchMissedChanges(
    socketCursor: string,
    signal: AbortSignal,
  ): Promise<void> {
    const startCursor = storedCursor.read();
    // The stored cursor is ahead of the server's after a database restore.
    if (
      startCursor === undefined ||
      Number(startCursor) > Number(socketCursor)
    ) {
      resets.emit(socketCursor);
      storedCursor.write(socketCursor);
    }
    while (isUndelivered(socketCursor)) {
      const page = await http.request(changeEndpoints.listChanges, {
        query: { since: storedCursor.read(), limit: MAX_PAGE_SIZE },
      });
      if (signal.aborted) {
        return;
      }
      page.items.forEach(deliverChange);
      if (page.items.length < MAX_PAGE_SIZE && isUndelivered(socketCursor)) {
        storedCursor.write(socketCursor);
      }
    }
  }

  return {
    deliverChange,
    fetchMissedChanges,
    clearCursor: storedCursor.remove,
    onChange: changes.subscribe,
    onReset: resets.subscribe,
  };
}
