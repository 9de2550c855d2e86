import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import type { PushService } from '../../device/push-service';
import type { Unsubscribe } from '../../device/types';
import { watchStore, type StoreState } from '../../redux/store';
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
  let pendingUpdate = Promise.resolve();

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

  /** Updates run in sequence, so a slow registration cannot outlast a sign-out. */
  function updateRegistration(): void {
    hasFailed = false;
    pendingUpdate = pendingUpdate
      .then(() =>
        selectShouldRegister(store.getState())
          ? registerDevice()
          : unregisterDevice(),
      )
      .catch(() => {
        hasFailed = true;
      });
  }

  updateRegistration();
  return combineSubscriptions([
    watchStore(store, selectShouldRegister, updateRegistration),
    onForegroundOrReconnect(device, () => {
      if (hasFailed) {
        updateRegistration();
      }
    }),
  ]);
}
