import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/types';

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export function onForeground(
  device: Device,
  listener: () => void,
): Unsubscribe {
  return device.lifecycle.subscribe(state => {
    if (state === 'active') {
      listener();
    }
  });
}

/** The two events after which a failed request is likely to succeed. */
export function onForegroundOrReconnect(
  device: Device,
  listener: () => void,
): Unsubscribe {
  return combineSubscriptions([
    onForeground(device, listener),
    device.network.subscribe(isOnline => {
      if (isOnline) {
        listener();
      }
    }),
  ]);
}
