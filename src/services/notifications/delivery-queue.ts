import { createDrainLoop } from '../events/drain-loop';
import type { Services } from '../types';
import { createDeliveryLog } from './delivery-log';
import { showUpdate, type Update } from './show-update';
import type { UpdateSource } from './update-sources';

const MAX_SEPARATE_UPDATE_COUNT = 3;

/**
 * Shows each record of `source` once, however often its id is enqueued. The
 * content comes from the signed-in employee's own list, so an id that belongs
 * to someone else shows nothing.
 */
export function startDeliveryQueue(services: Services, source: UpdateSource) {
  const { device, stateStore, auth, i18n } = services;
  const log = createDeliveryLog(stateStore, source.storageKey);

  function buildSummary(): Update {
    const type = source.summaryType;
    return {
      id: type,
      title: i18n.t(`notifications:titles.${type}`),
      body: i18n.t('notifications:bodies.summary'),
      data: { type },
    };
  }

  async function deliverPendingUpdates(): Promise<void> {
    const requestedIds = log.getPendingIds();
    const unreadUpdates = await source.fetchUnread(services);
    // Read again, to include the ids of a burst that arrived during the request.
    const pendingIds = log.getPendingIds();
    const updates = unreadUpdates.filter(({ id }) => pendingIds.includes(id));
    log.markHandled([...requestedIds, ...updates.map(({ id }) => id)]);

    if (updates.length > MAX_SEPARATE_UPDATE_COUNT) {
      await showUpdate(services, buildSummary());
      return;
    }
    for (const update of updates.reverse()) {
      await showUpdate(services, update);
    }
  }

  const hasWork = () => log.getPendingIds().length > 0;
  const loop = createDrainLoop(device, hasWork, deliverPendingUpdates);
  const stopLoop = loop.start();

  return {
    drainQueue: loop.flush,
    enqueueRecord(id: string): void {
      log.addPendingId(id);
      void loop.flush();
    },
    stop(): void {
      stopLoop();
      if (auth.getEmployeeId() === null) {
        log.clear();
      }
    },
  };
}
