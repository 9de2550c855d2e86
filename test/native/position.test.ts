import './support/mock-libraries';
import { HOUR_MS } from '@muster/domain/time/calendar';
import { isLocationEnabledSync } from 'react-native-device-info';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { position } from '../../src/device/native/position';
import { getLastArguments, setPlatform } from './support/mock-controls';

const WATCH_ID = 7;

const observer = { onFix: jest.fn(), onFailure: jest.fn() };
let stopWatching: () => void;

function emitFix(fix: Omit<GeoPosition, 'coords'>) {
  getLastArguments(Geolocation.watchPosition)[0]({
    ...fix,
    coords: {
      latitude: 12.97,
      longitude: 77.59,
      accuracy: 8,
      altitude: null,
      heading: null,
      speed: null,
    },
  });
}

function emitError(code: number) {
  getLastArguments(Geolocation.watchPosition)[1]?.({ code, message: '' });
}

beforeEach(() => {
  jest.mocked(isLocationEnabledSync).mockReturnValue(true);
  jest.mocked(Geolocation.watchPosition).mockReturnValue(WATCH_ID);
  stopWatching = position.watchPosition(observer);
});

it('keeps requesting fixes while the phone is still', () => {
  expect(getLastArguments(Geolocation.watchPosition)[2]).toMatchObject({
    distanceFilter: 0,
    forceRequestLocation: true,
  });
});

it('clears its watch when stopped', () => {
  stopWatching();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

it.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'services_disabled'],
  [-1, 'unavailable'],
])('reports error %i as %s', (code, expectedFailure) => {
  emitError(code);

  expect(observer.onFailure).toHaveBeenCalledWith(expectedFailure);
});

it.each([1, 2])(
  'reports error %i as services_disabled when location is off',
  code => {
    jest.mocked(isLocationEnabledSync).mockReturnValue(false);

    emitError(code);

    expect(observer.onFailure).toHaveBeenCalledWith('services_disabled');
  },
);

describe('on Android', () => {
  setPlatform('android');

  it('reports a mocked fix', () => {
    emitFix({ timestamp: Date.now(), mocked: true });

    expect(observer.onFix).toHaveBeenCalledWith({
      lat: 12.97,
      lng: 77.59,
      accuracyMeters: 8,
      isMocked: true,
    });
  });

  it("accepts a satellite timestamp that differs from the phone's clock", () => {
    emitFix({ timestamp: Date.now() - HOUR_MS });

    expect(observer.onFix).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  setPlatform('ios');
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  it('skips the cached fix that precedes a fresh one', () => {
    emitFix({ timestamp: Date.now() - HOUR_MS });
    emitFix({ timestamp: Date.now() });

    expect(observer.onFix.mock.calls).toMatchObject([[{ isMocked: false }]]);
  });
});
