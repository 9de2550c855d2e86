import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { loadServices } from '../../src/services/services';
import { createTestDevice, type TestDevice } from '../stand-ins/test-device';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

const SIGN_IN_TITLE = 'Welcome to Muster';
const PRIMER_TITLE = 'Before your first punch';

const server = setUpServer();

async function createSignedInDevice(): Promise<TestDevice> {
  const { email, code, serverTime } = await server.addEmployee();
  const device = createTestDevice(server.url);
  device.clock.setTime(serverTime);
  const { auth } = await loadServices(device);
  await auth.signIn({ email, code });
  device.network.setOnline(false);
  return device;
}

async function renderUnlockedApp(): Promise<TestDevice> {
  const device = await createSignedInDevice();
  await renderApp(device);
  await screen.findByText(PRIMER_TITLE);
  return device;
}

async function moveToBackground(device: TestDevice): Promise<void> {
  act(() => device.lifecycle.setState('background'));
  await screen.findByRole('button', { name: 'Unlock' });
}

describe('start-up', () => {
  test('hides the splash screen and shows sign-in', async () => {
    const device = createTestDevice(server.url);
    await renderApp(device);
    expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
    expect(device.system.isSplashVisible).toBe(false);
  });

  test('applies the app’s theme to the system’s dialogs', async () => {
    const device = createTestDevice(server.url);
    await renderApp(device);
    expect(device.system.colorScheme).toBe('dark');
  });

  test('follows the phone’s language', async () => {
    const device = createTestDevice(server.url);
    device.system.languageTags = ['fr-FR', 'es-MX'];
    await renderApp(device);
    expect(screen.getByText('Enviar código')).toBeOnTheScreen();
  });

  test('hides the splash screen when the storage is unavailable, and starts on a retry', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const device = createTestDevice(server.url);
    device.storage.isAvailable = false;
    await renderApp(device);
    expect(device.system.isSplashVisible).toBe(false);

    device.storage.isAvailable = true;
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText(SIGN_IN_TITLE)).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  afterEach(() => jest.restoreAllMocks());

  test('hides the screen from screen readers without unmounting it', async () => {
    const device = await renderUnlockedApp();
    const title = screen.getByText(PRIMER_TITLE);
    await moveToBackground(device);
    expect(screen.queryByText(PRIMER_TITLE)).toBeNull();
    expect(title).toBeOnTheScreen();
  });

  test('prompts only after the return to the foreground', async () => {
    const device = await renderUnlockedApp();
    await moveToBackground(device);
    expect(device.unlock.promptCount).toBe(1);

    act(() => device.lifecycle.setState('active'));
    await screen.findByText(PRIMER_TITLE);
    expect(device.unlock.promptCount).toBe(2);
  });

  test('does not reopen a cancelled prompt', async () => {
    const device = await createSignedInDevice();
    device.unlock.result = 'cancelled';
    await renderApp(device);
    await waitFor(() => expect(device.unlock.promptCount).toBeGreaterThan(0));
    await screen.findByRole('button', { name: 'Unlock', busy: false });
    expect(device.unlock.promptCount).toBe(1);
  });

  test('dismisses the keyboard', async () => {
    const device = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await moveToBackground(device);
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
