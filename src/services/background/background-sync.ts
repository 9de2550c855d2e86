import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import { buildHomeQuery } from '../home/home-query';
import type { Services } from '../types';

/** Under the shortest tracking interval; iOS reports several locations in each. */
const MIN_TRACKER_SYNC_INTERVAL_MS = 1.5 * MINUTE_MS;
/** Home holds the plans around one date, so it ages without any change. */
const MAX_HOME_AGE_MS = 30 * MINUTE_MS;

type SyncTask = () => Promise<void>;

/**
 * Does for an app that is not on screen what its socket and timers do for one
 * that is. Android runs no timers then, and the system suspends the app when a
 * task ends, so every step is awaited and none waits for a timer.
 */
export function createBackgroundSync(services: Services) {
  const { auth, clock, device, outbox, queryClient, stream } = services;
  const homeQuery = buildHomeQuery(services);
  const { queryKey } = homeQuery;
  const tasks = new Set<SyncTask>();
  let nextTrackerSyncAtMs = -Infinity;
  let isHomeOutdated = false;

  /** The stream's own refresh waits for a timer. */
  function markHomeOutdated(): void {
    isHomeOutdated = true;
  }

  async function refreshHome(): Promise<void> {
    // A fetch in flight can predate a change, or be waiting for its retry timer.
    const hasFailed = queryClient.getQueryState(queryKey)?.fetchFailureCount;
    if (isHomeOutdated || hasFailed) {
      isHomeOutdated = false;
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    await queryClient.prefetchQuery({
      ...homeQuery,
      staleTime: MAX_HOME_AGE_MS,
      retry: false,
    });
  }

  async function fetchUpdates(): Promise<void> {
    if (auth.getEmployeeId() !== null && device.network.isOnline()) {
      await stream.fetchChanges();
      await refreshHome();
    }
    await Promise.all([...tasks].map(task => task()));
  }

  /** Never rejects. The two run together, so that a slow upload delays no notification. */
  async function synchronize(): Promise<void> {
    clock.updateOffset();
    nextTrackerSyncAtMs = clock.now() + MIN_TRACKER_SYNC_INTERVAL_MS;
    await Promise.all([outbox.flush(), fetchUpdates()]);
  }

  /** A refusal means that the server has a punch or a flag that the phone lacks. */
  function handleRefusedPoints(): void {
    markHomeOutdated();
    nextTrackerSyncAtMs = -Infinity;
  }

  return {
    synchronize,
    /** For frequent events: always uploads, and fetches if that is due. */
    async synchronizeIfDue(): Promise<void> {
      await outbox.flush();
      if (clock.now() >= nextTrackerSyncAtMs) {
        await synchronize();
      }
    },
    /** `task` ends each run, also offline, and must never reject. */
    afterFetch(task: SyncTask): Unsubscribe {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    start: () =>
      combineSubscriptions([
        device.background.onPeriodicTask(synchronize),
        stream.onChange(markHomeOutdated),
        stream.onReset(markHomeOutdated),
        outbox.onPointsRefused(handleRefusedPoints),
      ]),
  };
}

export type BackgroundSync = ReturnType<typeof createBackgroundSync>;
