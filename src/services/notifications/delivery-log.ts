import { z } from 'zod';
import type { KeyValueStore } from '../../device/storage';
import { createStoredValue } from '../storage/stored-value';

/** Far more than one fetched page, which is all that can still be shown. */
const MAX_ID_COUNT = 200;

const logSchema = z.object({
  pendingIds: z.array(z.string()),
  handledIds: z.array(z.string()),
});

/** The persisted ids of the records that are yet to be shown, and of those that were. */
export function createDeliveryLog(stateStore: KeyValueStore, key: string) {
  const storedLog = createStoredValue(stateStore, key, logSchema);
  const readLog = (): z.infer<typeof logSchema> =>
    storedLog.read() ?? { pendingIds: [], handledIds: [] };

  return {
    getPendingIds: () => readLog().pendingIds,

    /** Ignores an `id` that the log already holds. */
    addPendingId(id: string): void {
      const { pendingIds, handledIds } = readLog();
      if (!pendingIds.includes(id) && !handledIds.includes(id)) {
        storedLog.write({
          pendingIds: [...pendingIds, id].slice(-MAX_ID_COUNT),
          handledIds,
        });
      }
    },

    markHandled(ids: string[]): void {
      const { pendingIds, handledIds } = readLog();
      storedLog.write({
        pendingIds: pendingIds.filter(id => !ids.includes(id)),
        handledIds: [...new Set([...handledIds, ...ids])].slice(-MAX_ID_COUNT),
      });
    },

    clear: storedLog.remove,
  };
}
