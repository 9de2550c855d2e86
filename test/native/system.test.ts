import './support/mock-libraries';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AccessibilityInfo, Appearance } from 'react-native';
import Biometrics from 'react-native-biometrics';
import Config from 'react-native-config';
import { getBatteryLevel } from 'react-native-device-info';
import { createClock } from '../../src/device/native/clock';
import { createNetwork } from '../../src/device/native/network';
import {
  getPrivacyPolicyUrl,
  getServerUrl,
} from '../../src/device/native/settings';
import NativeBootClock from '../../src/device/native/specs/NativeBootClock';
import { system } from '../../src/device/native/system';
import { unlock } from '../../src/device/native/unlock';
import { flushPromises, getLastArguments } from './support/mock-controls';

const SERVER_URL = 'https://muster.example.com';

describe('build settings', () => {
  function setDebugBuild(isDebugBuild: boolean) {
    Object.assign(globalThis, { __DEV__: isDebugBuild });
  }

  afterEach(() => setDebugBuild(true));

  it('removes surrounding spaces and a trailing slash', () => {
    Config.SERVER_URL = ` ${SERVER_URL}/ `;

    expect(getServerUrl()).toBe(SERVER_URL);
  });

  it.each([
    undefined,
    'muster.example.com',
    'https://',
    'ftp://muster.example.com',
  ])('throws for %p', value => {
    Config.SERVER_URL = value;

    expect(getServerUrl).toThrow('SERVER_URL must be an HTTP or HTTPS URL');
  });

  it('accepts HTTP only in a debug build', () => {
    Config.SERVER_URL = 'http://localhost:8080';
    expect(getServerUrl()).toBe('http://localhost:8080');

    setDebugBuild(false);
    expect(getServerUrl).toThrow('must use HTTPS');
  });

  it("keeps the query and fragment of the privacy policy's address", () => {
    Config.PRIVACY_POLICY_URL = 'https://example.com/legal?lang=en#privacy';

    expect(getPrivacyPolicyUrl()).toBe(Config.PRIVACY_POLICY_URL);
  });

  it('requires a privacy policy only in a release build', () => {
    Config.PRIVACY_POLICY_URL = '';
    expect(getPrivacyPolicyUrl()).toBeNull();

    setDebugBuild(false);
    expect(getPrivacyPolicyUrl).toThrow('PRIVACY_POLICY_URL must be');
  });
});

describe('clock', () => {
  it('reads the since-boot clock from the native module', () => {
    expect(createClock().takeReading()).toMatchObject({
      bootId: '7',
      uptimeMs: 1000,
    });
  });

  it('gives each process its own boot id when the system tells none', () => {
    jest
      .mocked(NativeBootClock.getBootId)
      .mockReturnValueOnce('')
      .mockReturnValueOnce('');

    expect(createClock().takeReading().bootId).not.toBe(
      createClock().takeReading().bootId,
    );
  });
});

describe('network', () => {
  function emitState(
    isConnected: boolean | null,
    isInternetReachable: boolean | null,
  ) {
    const [listener] = getLastArguments(NetInfo.addEventListener);
    listener({ isConnected, isInternetReachable } as NetInfoState);
  }

  it('turns the reachability probe off before it subscribes', () => {
    jest.mocked(NetInfo.configure).mockImplementationOnce(() => {
      expect(NetInfo.addEventListener).not.toHaveBeenCalled();
    });

    createNetwork();

    const [{ reachabilityShouldRun }] = getLastArguments(NetInfo.configure);
    expect(reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [null, null, true],
    [true, null, true],
    [true, false, true],
    [false, null, false],
  ])(
    'with connected %p and reachable %p, isOnline is %p',
    (isConnected, isReachable, expected) => {
      const network = createNetwork();

      emitState(isConnected, isReachable);

      expect(network.isOnline()).toBe(expected);
    },
  );

  it('notifies listeners of changes only', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    emitState(false, false);
    emitState(true, null);
    emitState(true, true);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('unlock', () => {
  const labels = { title: 'Unlock Muster', cancel: 'Cancel' };
  const simplePrompt = jest.spyOn(Biometrics.prototype, 'simplePrompt');

  it('accepts the device passcode', async () => {
    simplePrompt.mockResolvedValueOnce({ success: true });

    expect(await unlock.requestUnlock(labels)).toBe('unlocked');
    expect(simplePrompt.mock.contexts).toMatchObject([
      { allowDeviceCredentials: true },
    ]);
  });

  it('reports a cancelled prompt', async () => {
    simplePrompt.mockResolvedValueOnce({ success: false });

    expect(await unlock.requestUnlock(labels)).toBe('cancelled');
  });

  it('reports a lockout as a failure', async () => {
    simplePrompt.mockRejectedValueOnce(new Error('Too many attempts'));

    expect(await unlock.requestUnlock(labels)).toBe('failed');
  });

  it('is unavailable on a phone without a usable lock', async () => {
    jest
      .spyOn(Biometrics.prototype, 'isSensorAvailable')
      .mockResolvedValueOnce({ available: false });

    expect(await unlock.isAvailable()).toBe(false);
  });
});

describe('getBatteryPercent', () => {
  it.each([
    [0.19, 19],
    [1, 100],
    [0, null],
    [-1, null],
  ])('converts level %p to %p', async (level, expectedPercent) => {
    jest.mocked(getBatteryLevel).mockResolvedValueOnce(level);

    expect(await system.getBatteryPercent()).toBe(expectedPercent);
  });
});

it('reports a screen reader that was running before the app started', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);
  const listener = jest.fn();

  system.watchScreenReader(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(true);
});

it('removes the colour scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
