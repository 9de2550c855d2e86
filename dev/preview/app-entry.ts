import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createAppControls } from './create-app-controls';
import { CONTROLS_READY_EVENT } from './simulator/phone-controls';
import { startSimulator } from './simulator/simulator';
import { installTextScale } from './simulator/text-scale';

async function startApp(): Promise<void> {
  const response = await fetch('/server-url');
  const { device, controls } = await startSimulator(await response.text());

  installTextScale(controls.getState().textScale);

  window.appControls = createAppControls(device);
  window.phoneControls = controls;
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));

  if (controls.getState().isAppClosed) {
    await device.system.hideSplashScreen();
    return;
  }
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { device },
  });
}

void startApp();
