import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { CONTROLS_READY_EVENT } from './simulator/phone-controls';
import { startSimulator } from './simulator/simulator';

function applyTextScale(textScale: number): void {
  document.documentElement.style.setProperty(
    'text-size-adjust',
    `${textScale * 100}%`,
  );
  // react-native-web reports a constant fontScale of 1.
  Dimensions.get('window').fontScale = textScale;
}

async function startApp(): Promise<void> {
  const response = await fetch('/server-url');
  const { device, controls } = await startSimulator(await response.text());

  const { textScale } = controls.getState();
  applyTextScale(textScale);
  Dimensions.addEventListener('change', () => applyTextScale(textScale));

  window.phoneControls = controls;
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { device },
  });
}

void startApp();
