import { replaceEqualDeep } from '@tanstack/query-core';
import { watchStore } from '../../redux/store';
import { createEmitter } from '../events/emitter';
import type { SessionStorage } from '../storage/session-value';
import { createStoredValue } from '../storage/stored-value';
import {
  OFFLINE_FORMAT_VERSION,
  offlineDataSchema,
  readVersion1,
  VERSION_1_KEYS,
  type OfflineData,
} from './offline-format';

/**
 * What punching and tracking need without a network. Unlike the query cache, it
 * never expires, and it survives an update of the app.
 */
export function createOfflineStore({ store, stateStore }: SessionStorage) {
  const stored = createStoredValue(stateStore, 'offline', offlineDataSchema);
  const changes = createEmitter();
  let data = stored.read() ?? readVersion1(stateStore);

  const getOwnData = () =>
    data?.profile.id === store.getState().auth.employeeId ? data : undefined;
  const removeVersion1 = () =>
    VERSION_1_KEYS.forEach(key => stateStore.removeItem(key));

  function updateData(fields: Omit<OfflineData, 'version'>): void {
    // Unchanged parts keep their identity, so that their readers do no work.
    const updated = replaceEqualDeep<OfflineData>(data, {
      version: OFFLINE_FORMAT_VERSION,
      profile: fields.profile,
      attendance: fields.attendance ?? getOwnData()?.attendance,
    });
    if (updated !== data) {
      data = updated;
      if (stored.write(updated)) {
        removeVersion1();
      }
      changes.emit();
    }
  }

  function handleSessionChange(employeeId: string | null): void {
    if (employeeId === null) {
      data = undefined;
      stored.remove();
      removeVersion1();
    }
    changes.emit();
  }

  return {
    /** Null while nobody is signed in. */
    getProfile: () => getOwnData()?.profile ?? null,
    /** As the server last stated it, without the outbox's punches. */
    getAttendance: () => getOwnData()?.attendance,
    updateData,
    subscribe: changes.subscribe,
    start: () =>
      watchStore(store, state => state.auth.employeeId, handleSessionChange),
  };
}

export type OfflineStore = ReturnType<typeof createOfflineStore>;
