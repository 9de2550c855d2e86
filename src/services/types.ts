import type { QueryClient } from '@tanstack/query-core';
import type { i18n as I18n } from 'i18next';
import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/storage';
import type { Store } from '../redux/store';
import type { Auth } from './auth/auth';
import type { Lock } from './auth/lock';
import type { CorrectedClock } from './clock/corrected-clock';
import type { DraftStore } from './drafts/draft-store';
import type { HttpClient } from './http/http-client';
import type { OfflineStore } from './offline/offline-store';
import type { Outbox } from './outbox/outbox';
import type { Queries } from './queries/queries';
import type { ChangeStream } from './stream/change-stream';
import type { ReadMarks } from './writes/read-marks';

/** What the other services are built from. */
export interface BaseServices {
  device: Device;
  store: Store;
  /** For a service's own small values; see `createStoredValue`. */
  stateStore: KeyValueStore;
  i18n: I18n;
  clock: CorrectedClock;
  http: HttpClient;
  queryClient: QueryClient;
  queries: Queries;
  offlineStore: OfflineStore;
}

/** Everything that runs without React, and so also in a headless task. */
export interface Services extends BaseServices {
  auth: Auth;
  lock: Lock;
  outbox: Outbox;
  stream: ChangeStream;
  readMarks: ReadMarks;
  drafts: DraftStore;
  /** The task or ticket on screen, for which no notification is raised. */
  visibleThreadIds: Set<string>;
}
