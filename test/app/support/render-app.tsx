import {
  act,
  cleanupAsync,
  configure,
  render,
} from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../../App';
import type { Device } from '../../../src/device/device';
import { loadServices, stopServices } from '../../../src/services/services';

/** Without a native view, the app's provider renders only with inherited insets. */
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const runningDevices: Device[] = [];

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for every element, and reads the
// time for every component. Jest takes 100 frames, and its mock keeps each call.
Error.stackTraceLimit = 10;
performance.now = () => Date.now();

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(runningDevices.splice(0).map(stopServices));
});

/** Renders the whole app, and resolves once its start-up has succeeded or failed. */
export async function renderApp(device: Device): Promise<void> {
  runningDevices.push(device);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App device={device} />
    </SafeAreaInsetsContext>,
  );
  await act(() => Promise.allSettled([loadServices(device)]));
}
