import type { Device } from '../device/device';
import { loadStore } from '../redux/store';
import { createAuth } from './auth/auth';
import { createLock } from './auth/lock';
import { createTokenManager } from './auth/token-manager';
import { createBackgroundSync } from './background/background-sync';
import { createCorrectedClock } from './clock/corrected-clock';
import { onMinuteChange } from './clock/on-minute-change';
import { createDraftStore } from './drafts/draft-store';
import { upgradeDrafts } from './drafts/upgrade-drafts';
import { startHomeRefresh } from './home/start-home-refresh';
import { createHttpClient } from './http/http-client';
import { createTransport } from './http/transport';
import { createLocalization } from './localization/localization';
import { startNotifications } from './notifications/start-notifications';
import { createOfflineStore } from './offline/offline-store';
import { startOnboardingDraftUpdates } from './onboarding/onboarding-draft';
import { createOutbox } from './outbox/outbox';
import { createQueries } from './queries/queries';
import { startQueryPersistence } from './queries/query-persistence';
import { startLiveRefresh } from './queries/start-live-refresh';
import { startReminders } from './reminders/start-reminders';
import { createChangeStream } from './stream/change-stream';
import { startTimesheetRefresh } from './timesheets/timesheet-cache';
import { startTracking } from './tracking/start-tracking';
import type { BaseServices, Services } from './types';
import { createReadMarks } from './writes/read-marks';

interface Runtime {
  services: Services;
  stop(): Promise<void>;
}

const runtimes = new WeakMap<Device, Promise<Runtime>>();

async function startRuntime(device: Device): Promise<Runtime> {
  const stateStore = await device.storage.openStore('state');
  const cacheStore = await device.storage.openStore('cache');
  const outboxStore = await device.storage.openStore('outbox');
  const { store, persistor } = await loadStore(stateStore);

  const localization = createLocalization(device, store);
  const clock = createCorrectedClock(device.clock, stateStore);
  const transport = createTransport(device, clock);
  const tokens = createTokenManager(transport, device.keystore, store);
  const http = createHttpClient(transport, tokens, device.files);
  const queries = createQueries(device, cacheStore, http, clock);
  const stopQueryPersistence = await startQueryPersistence(
    queries,
    cacheStore,
    device.system.appVersion,
  );
  const base: BaseServices = {
    device,
    store,
    stateStore,
    i18n: localization.i18n,
    clock,
    http,
    queryClient: queries.client,
    queries,
    offlineStore: createOfflineStore({ store, stateStore }),
  };
  const outbox = createOutbox(base, outboxStore);
  const auth = createAuth({ ...base, outbox }, persistor, transport, tokens);
  const lock = createLock(base, auth);
  const stream = createChangeStream(base, tokens);
  const readMarks = createReadMarks(base);
  const drafts = createDraftStore(base);
  const services: Services = {
    ...base,
    auth,
    lock,
    outbox,
    stream,
    readMarks,
    drafts,
    visibleThreadIds: new Set(),
  };
  await upgradeDrafts(services);

  const backgroundSync = createBackgroundSync(services);
  const stopFunctions = [
    transport.close,
    onMinuteChange(device, clock, clock.updateOffset),
    localization.start(),
    queries.start(),
    stopQueryPersistence,
    auth.start(),
    base.offlineStore.start(),
    lock.start(),
    outbox.start(),
    // The change feed restarts after a restore of the server's database.
    stream.onReset(outbox.resendPunches),
    stream.start(),
    readMarks.start(),
    startLiveRefresh(queries.client, stream),
    startHomeRefresh(services),
    backgroundSync.start(),
    backgroundSync.afterFetch(auth.flushSignOuts),
    startTracking(services, backgroundSync),
    startTimesheetRefresh(services, backgroundSync),
    startReminders(services, backgroundSync),
    startNotifications(services, backgroundSync),
    startOnboardingDraftUpdates(services),
  ];

  return {
    services,
    async stop() {
      stopFunctions.reverse().forEach(stopService => stopService());
      persistor.pause();
      await persistor.flush();
    },
  };
}

/**
 * Builds and starts the services, once per `device`. Rejects while the storage
 * is unavailable; a later call tries again.
 */
export async function loadServices(device: Device): Promise<Services> {
  const runtime = runtimes.get(device) ?? startRuntime(device);
  runtimes.set(device, runtime);
  try {
    return (await runtime).services;
  } catch (error) {
    runtimes.delete(device);
    throw error;
  }
}

/** Ends every request, socket and timer. `loadServices` then starts afresh. */
export async function stopServices(device: Device): Promise<void> {
  const runtime = runtimes.get(device);
  runtimes.delete(device);
  await (await runtime)?.stop();
}
