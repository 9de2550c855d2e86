import type { AppLifecycle } from './app-lifecycle';
import type { Background } from './background';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { Files } from './files';
import type { Keystore } from './keystore';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfView } from './pdf-view';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { Position } from './position';
import type { PushService } from './push-service';
import type { Storage } from './storage';
import type { System } from './system';
import type { Tracker } from './tracker';
import type { Unlock } from './unlock';

/** Every phone capability that the app uses. An entry point builds it. */
export interface Device {
  /** Origin of the Muster server, without a trailing slash. */
  serverUrl: string;
  /** Null only in a build that is not for release. */
  privacyPolicyUrl: string | null;
  background: Background;
  camera: Camera;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  files: Files;
  keystore: Keystore;
  lifecycle: AppLifecycle;
  network: Network;
  notifications: Notifications;
  PdfView: PdfView;
  permissions: Permissions;
  pickers: Pickers;
  position: Position;
  push?: PushService;
  storage: Storage;
  system: System;
  tracker: Tracker;
  unlock: Unlock;
}
