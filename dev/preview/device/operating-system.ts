import { version } from '../../../package.json';
import type { AppLifecycle } from '../../../src/device/app-lifecycle';
import type { Network } from '../../../src/device/network';
import type { Permissions } from '../../../src/device/permissions';
import type { System } from '../../../src/device/system';
import type { Unlock } from '../../../src/device/unlock';
import type { PhoneState } from '../simulator/phone-state';
import { watchValue, type PhoneStore } from '../simulator/phone-store';

export function createLifecycle(store: PhoneStore): AppLifecycle {
  return {
    getState: () => store.getState().lifecycle,
    subscribe: listener =>
      watchValue(store, state => state.lifecycle, listener),
  };
}

export function createNetwork(store: PhoneStore): Network {
  const isOnline = (state: PhoneState) => state.network !== 'offline';
  return {
    isOnline: () => isOnline(store.getState()),
    subscribe: listener => watchValue(store, isOnline, listener),
  };
}

export function createPermissions(store: PhoneStore): Permissions {
  return {
    checkPermission: async name => store.getState().permissions[name],
    async requestPermission(name) {
      const { permissions, promptAnswer } = store.getState();
      if (permissions[name] !== 'denied') {
        return permissions[name];
      }
      store.setState({ permissions: { ...permissions, [name]: promptAnswer } });
      return promptAnswer;
    },
    openSettings: async () =>
      store.setState({ openedSettings: 'app', lifecycle: 'background' }),
  };
}

export function createUnlock(store: PhoneStore): Unlock {
  return {
    isAvailable: async () => store.getState().unlock !== 'no_lock',
    async requestUnlock() {
      const { unlock } = store.getState();
      return unlock === 'no_lock' ? 'failed' : unlock;
    },
  };
}

export function createSystem(store: PhoneStore): System {
  return {
    platform: store.getState().platform,
    appVersion: version,
    modelName: 'Preview phone',
    getLanguageTags: () => [store.getState().languageTag],
    getDecimalSeparator: () =>
      (1.5).toLocaleString(store.getState().languageTag).charAt(1),
    getBatteryPercent: async () => store.getState().batteryPercent,
    watchScreenReader(listener) {
      const reportState = () =>
        listener(store.getState().isScreenReaderEnabled);
      reportState();
      return store.subscribe(reportState);
    },
    setColorScheme(colorScheme) {
      document.body.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    hideSplashScreen: async () => document.getElementById('splash')?.remove(),
  };
}
