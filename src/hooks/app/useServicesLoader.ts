import { useEffect, useState } from 'react';
import type { Device } from '../../device/device';
import { onForeground } from '../../services/events/subscriptions';
import { loadServices } from '../../services/services';
import type { Services } from '../../services/types';

type LoaderState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; retry(): void };

/** Loads the services, and hides the splash screen whatever the outcome. */
export function useServicesLoader(device: Device): LoaderState {
  const [state, setState] = useState<LoaderState>({ status: 'loading' });

  useEffect(() => {
    function attemptLoad() {
      loadServices(device).then(
        services => setState({ status: 'ready', services }),
        error => {
          console.warn('Loading the services failed.', error);
          setState({ status: 'failed', retry: attemptLoad });
        },
      );
    }
    attemptLoad();
  }, [device]);

  useEffect(() => {
    if (state.status !== 'loading') {
      void device.system.hideSplashScreen();
    }
    // iOS can launch the app in the background before the keystore is available.
    return state.status === 'failed'
      ? onForeground(device, state.retry)
      : undefined;
  }, [device, state]);

  return state;
}
