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

  /** Delivers every change after the stored cursor, if there is one. */
  async function fetchChanges(signal: AbortSignal): Promise<void> {
    const since = storedCursor.read();
    if (since === undefined) {
      return;
    }
    const { items, next_cursor, resync_cursor } = await http.request(
      changeEndpoints.listChanges,
      { query: { since, limit: MAX_PAGE_SIZE } },
    );
    if (signal.aborted) {
      return;
    }
    if (resync_cursor) {
      resets.emit(resync_cursor);
    }
    items.forEach(deliverChange);
    if (next_cursor) {
      await fetchChanges(signal);
    } else if (resync_cursor) {
      storedCursor.write(resync_cursor);
    }
  }

  /** Delivers the changes up to `socketCursor`, after which the socket has them. */
  async function fetchMissedChanges(
    socketCursor: string,
    signal: AbortSignal,
  ): Promise<void> {
    const startCursor = storedCursor.read();
    if (startCursor === undefined) {
      resets.emit(socketCursor);
    } else if (startCursor !== socketCursor) {
      await fetchChanges(signal);
    }
    if (!signal.aborted && (!startCursor || isUndelivered(socketCursor))) {
      storedCursor.write(socketCursor);
    }
  }

  return {
    deliverChange,
    fetchChanges,
    fetchMissedChanges,
    clearCursor: storedCursor.remove,
    onChange: changes.subscribe,
    onReset: resets.subscribe,
  };
}
