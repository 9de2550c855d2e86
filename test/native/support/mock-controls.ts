import { Platform } from 'react-native';

/** Sets `Platform.OS` for the tests of the enclosing block. */
export function setPlatform(platform: 'android' | 'ios'): void {
  let replacement: jest.ReplaceProperty<string>;
  beforeEach(() => {
    replacement = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacement.restore());
}

/** Returns the arguments of the latest call of a mocked function. */
export function getLastArguments<Arguments extends unknown[]>(
  mockedFunction: (...parameters: Arguments) => unknown,
): Arguments {
  const { lastCall } = jest.mocked(mockedFunction).mock;
  if (!lastCall) {
    throw new Error('The mocked function was not called.');
  }
  return lastCall as Arguments;
}

/** Resolves once every promise that does not wait for I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
