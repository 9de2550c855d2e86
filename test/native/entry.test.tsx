import './support/mock-libraries';
import notifee, { EventType } from '@notifee/react-native';
import {
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import BootSplash from 'react-native-bootsplash';
import { getGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';
import * as nativeDevice from '../../src/device/native/native-device';
import { stopServices } from '../../src/services/services';
import { getLastArguments } from './support/mock-controls';

configure({ asyncUtilTimeout: 30_000 });

const createNativeDevice = jest.spyOn(nativeDevice, 'createNativeDevice');
jest.spyOn(AppRegistry, 'registerComponent');

require('../../index');

const device = createNativeDevice.mock.results[0]?.value;
const [componentName, getRootComponent] = getLastArguments(
  AppRegistry.registerComponent,
);
const [runHeadlessTask] = getLastArguments(
  BackgroundGeolocation.registerHeadlessTask,
);
const [, runPeriodicTask] = getLastArguments(BackgroundFetch.configure);
const [runHeadlessPeriodicTask] = getLastArguments(
  BackgroundFetch.registerHeadlessTask,
);
const [handleNotificationEvent] = getLastArguments(notifee.onBackgroundEvent);
const Root = getRootComponent();

afterEach(() => stopServices(device));

it("turns zod's code generation off", () => {
  expect(z.config().jitless).toBe(true);
});

describe('index.js with a screen', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  it('registers the component that the native projects start', () => {
    expect(componentName).toBe('Muster');
  });

  it('replaces the splash with the sign-in screen', async () => {
    render(<Root />);

    expect(await screen.findByText('Welcome to Muster')).toBeOnTheScreen();
    await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  });

  it('replaces the splash with a retry when the keychain is unavailable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .mocked(getGenericPassword)
      .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    render(<Root />);

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
    await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  });
});

describe('index.js without a screen', () => {
  const stateStore = expect.objectContaining({ id: 'state' });

  beforeEach(() => {
    AppState.currentState = 'background';
  });

  it('loads the services for a tracker event', async () => {
    await runHeadlessTask({ name: 'boot', params: {} });

    expect(createMMKV).toHaveBeenCalledWith(stateStore);
  });

  describe.each([
    ["iOS's", () => runPeriodicTask('task-id')],
    [
      "Android's",
      () => runHeadlessPeriodicTask({ taskId: 'task-id', timeout: false }),
    ],
  ])('%s periodic task', (_platform, runTask) => {
    it('loads the services, and finishes', async () => {
      await runTask();

      expect(createMMKV).toHaveBeenCalledWith(stateStore);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
    });

    it('finishes while the keychain is locked after a reboot', async () => {
      const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      jest
        .mocked(getGenericPassword)
        .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

      await runTask();

      expect(warn).toHaveBeenCalledTimes(1);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
    });
  });

  it('loads the services for a notification event', async () => {
    await handleNotificationEvent({ type: EventType.DELIVERED, detail: {} });

    expect(createMMKV).toHaveBeenCalledWith(stateStore);
  });
});
