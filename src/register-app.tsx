import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import type { NativeDevice } from './device/native/native-device';
import { loadServices } from './services/services';

/** Registers every way in which a phone starts the app, with or without a screen. */
export function registerApp(device: NativeDevice): void {
  function Root() {
    return <App device={device} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  device.registerBackgroundHandlers(() => loadServices(device));
}
