import { createElement } from 'react';
import { WebSocket } from 'ws';
import type { DateTimePickerProps } from '../../src/device/date-time-picker';
import type { Device } from '../../src/device/device';
import type { PdfViewProps } from '../../src/device/pdf-view';
import { FakeClock } from './fake-clock';
import { FakePosition, FakeTracker } from './fake-location';
import { createFakeCamera, createFakePickers } from './fake-media';
import {
  FakeBackground,
  FakeLifecycle,
  FakeNetwork,
  FakePermissions,
  FakeSystem,
  FakeUnlock,
} from './fake-system';
import { MemoryFiles } from './memory-files';
import { MemoryNotifications } from './memory-notifications';
import type { MemoryPush } from './memory-push';
import { MemoryKeystore, MemoryStorage } from './memory-storage';

// A phone has a global WebSocket; Node 20 does not.
Object.assign(globalThis, { WebSocket });

export type TestDevice = ReturnType<typeof createTestDevice>;

/**
 * An in-memory phone for Jest and Node. Its storage, keystore and files outlive
 * `stopServices`, so loading the services again is an app restart.
 */
export function createTestDevice(serverUrl: string, push?: MemoryPush) {
  const files = new MemoryFiles();
  const lifecycle = new FakeLifecycle();
  return {
    serverUrl,
    privacyPolicyUrl: 'https://example.com/privacy',
    background: new FakeBackground(),
    camera: createFakeCamera(files),
    clock: new FakeClock(),
    DateTimePicker: (props: DateTimePickerProps) =>
      createElement('View', { testID: 'date-time-picker', ...props }),
    files,
    keystore: new MemoryKeystore(),
    lifecycle,
    network: new FakeNetwork(),
    notifications: new MemoryNotifications(),
    PdfView: (props: PdfViewProps) =>
      createElement('View', { testID: 'pdf-view', ...props }),
    permissions: new FakePermissions(lifecycle),
    pickers: createFakePickers(lifecycle),
    position: new FakePosition(),
    push,
    storage: new MemoryStorage(),
    system: new FakeSystem(),
    tracker: new FakeTracker(),
    unlock: new FakeUnlock(lifecycle),
  } satisfies Device;
}
