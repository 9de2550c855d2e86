import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import type { PushService } from '../../device/push-service';
import type { Unsubscribe } from '../../device/types';
import { watchStore, type StoreState } from '../../redux/store';
import { createSerialTask } from '../events/serial-task';
import {
  combineSubscriptions,
  onForegroundOrReconnect,
} from '../events/subscriptions';
import type { Services } from '../types';

function selectShouldRegister({ auth, preferences }: StoreState): boolean {
  return auth.employeeId !== null && preferences.areNotificationsEnabled;
}

/** Keeps the phone registered while someone is signed in with notifications on. */
export function startPushRegistration(
  { device, store, http, auth }: Services,
  push: PushService,
): Unsubscribe {
  let token: string | undefined;
  let hasFailed = false;

  async function registerDevice(): Promise<void> {
    token = await push.registerDevice();
    await http.request(notificationEndpoints.registerDeviceToken, {
      body: { token, platform: device.system.platform },
    });
  }

  async function unregisterDevice(): Promise<void> {
    await push.unregister();
    // After a sign-out, the server deletes the token together with the session.
    if (token !== undefined && auth.getEmployeeId() !== null) {
      await http.request(notificationEndpoints.deleteDeviceToken, {
        body: { token },
      });
    }
    token = undefined;
  }

  // Updates run in sequence, so a slow registration cannot outlast a sign-out.
  const updateRegistration = createSerialTask('Push registration', async () => {
    const applyUpdate = selectShouldRegister(store.getState())
      ? registerDevice
      : unregisterDevice;
    try {
      await applyUpdate();
      hasFailed = false;
    } catch {
      hasFailed = true;
    }
  });

  void updateRegistration();
  return combineSubscriptions([
    watchStore(store, selectShouldRegister, updateRegistration),
    onForegroundOrReconnect(device, () => {
      if (hasFailed) {
        void updateRegistration();
      }
    }),
  ]);
}
