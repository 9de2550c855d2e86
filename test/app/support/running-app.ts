import { CommonActions } from '@react-navigation/native';
import {
  act,
  cleanupAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import { navigationRef } from '../../../src/navigation/navigation-ref';
import { preferencesChanged } from '../../../src/redux/preferences-slice';
import { loadServices, stopServices } from '../../../src/services/services';
import type { RootStackParamList } from '../../../src/types/navigation';
import { SAMPLE_JPEG } from '../../stand-ins/fake-media';
import { ANY_PATH, startFaultProxy } from '../../stand-ins/fault-proxy';
import { createTestDevice } from '../../stand-ins/test-device';
import { renderApp } from './render-app';
import type { setUpServer } from './server-process';

export type RunningApp = Awaited<ReturnType<typeof startApp>>;

const runningProxies: { stop(): Promise<void> }[] = [];

afterAll(() => Promise.all(runningProxies.map(proxy => proxy.stop())));

/** Calls the server directly, and resolves with the response's body. */
function createClient(baseURL: string, token: string) {
  const client = axios.create({
    baseURL,
    headers: { Authorization: `Bearer ${token}` },
  });
  const bindMethod = (method: string) => async (url: string, data?: unknown) =>
    (await client.request({ method, url, data })).data;
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
  };
}

export function openScreen(name: keyof RootStackParamList, params?: object) {
  return act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}

export function listOpenScreens(): string[] {
  return navigationRef.getRootState()?.routes.map(route => route.name) ?? [];
}

export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function chooseOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Renders the app of a new employee, behind a proxy that injects faults. */
export async function startApp(
  server: ReturnType<typeof setUpServer>,
  addEmployee = server.addEmployee,
) {
  const { id, email, code, adminKey, serverTime } = await addEmployee();
  const proxy = await startFaultProxy(server.url);
  runningProxies.push(proxy);
  const device = createTestDevice(proxy.url);
  device.clock.setTime(serverTime);
  // Selects then open a sheet; the dropdown needs a native layout to open.
  device.system.isScreenReaderEnabled = true;
  const { auth, store } = await loadServices(device);
  await auth.signIn({ email, code });
  store.dispatch(preferencesChanged({ hasSeenPrimer: true }));
  const tokens = JSON.parse(String(device.keystore.secrets.get('tokens')));
  const employee = createClient(server.url, tokens.access_token);

  async function waitUntilIdle(): Promise<void> {
    const { queryClient } = await loadServices(device);
    await waitFor(() =>
      expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0),
    );
  }

  async function launchApp(): Promise<void> {
    await renderApp(device);
    await screen.findAllByRole('button', { name: /^(Profile|Settings)/ });
    await waitUntilIdle();
  }

  await launchApp();
  return {
    employeeId: id,
    device,
    proxy,
    admin: createClient(server.url, adminKey),
    /** The same employee on another phone. */
    employee,
    waitUntilIdle,
    async uploadPhoto(kind: string): Promise<string> {
      const form = new FormData();
      form.append('kind', kind);
      form.append('file', new Blob([SAMPLE_JPEG as never]));
      return (await employee.post('/media', form)).path;
    },
    /** Sets what the camera and the pickers return next. */
    offerFiles(...files: { name: string; content?: Buffer }[]): void {
      device.pickers.result = files.map(({ name, content = SAMPLE_JPEG }) => ({
        name,
        mime: 'image/jpeg',
        sizeBytes: content.length,
        uri: device.files.createTemporaryFile(content),
      }));
    },
    async restartApp(): Promise<void> {
      await cleanupAsync();
      await stopServices(device);
      await launchApp();
    },
    /** `sendRequest` must cause the next request for `path`, whose reply is then held. */
    async holdReply(path: string, sendRequest: () => Promise<unknown>) {
      let deliverReply: (() => void) | undefined;
      const waitForDelivery = () =>
        new Promise<void>(resolve => {
          deliverReply = resolve;
        });
      await waitUntilIdle();
      proxy.injectFault(path, waitForDelivery, 1);
      await sendRequest();
      await waitFor(() => expect(deliverReply).toBeDefined());
      return () => deliverReply?.();
    },
    /** HTTP keeps working. */
    disconnectStream(): void {
      proxy.injectFault('/stream', 'drop_request');
      proxy.dropSockets();
    },
    goOffline: () =>
      act(async () => {
        proxy.injectFault(ANY_PATH, 'drop_request');
        proxy.dropSockets();
        device.network.setOnline(false);
      }),
    goOnline: () =>
      act(async () => {
        proxy.removeFault(ANY_PATH);
        device.network.setOnline(true);
      }),
  };
}
