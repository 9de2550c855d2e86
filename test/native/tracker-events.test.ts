import './support/mock-libraries';
import BackgroundGeolocation, {
  type HeadlessEvent,
  type Location,
} from 'react-native-background-geolocation';
import { createTrackerEvents } from '../../src/device/native/tracker/events';
import { FakeClock } from '../stand-ins/fake-clock';
import {
  flushPromises,
  getLastArguments,
  setPlatform,
} from './support/mock-controls';

const TIMESTAMP = '2027-02-08T04:00:00.000Z';
const LOCATION: Location = {
  timestamp: TIMESTAMP,
  recorded_at: TIMESTAMP,
  coords: { latitude: 12.97, longitude: 77.59, accuracy: 8 },
  activity: { type: 'walking', confidence: 100 },
  battery: { level: 0.5, is_charging: false },
  age: 0,
  is_moving: true,
  odometer: 0,
  odometer_error: 0,
  uuid: 'uuid',
};
const EXPECTED_EVENT = {
  type: 'location',
  location: {
    lat: 12.97,
    lng: 77.59,
    accuracyMeters: 8,
    isMocked: false,
  },
};

const clock = new FakeClock();
const listener = jest.fn(async () => {});

/** Makes the next call of `listener` pending, and returns its resolver. */
function deferListener(): () => void {
  let resolveListener = () => {};
  listener.mockReturnValueOnce(
    new Promise(resolve => {
      resolveListener = resolve;
    }),
  );
  return resolveListener;
}

describe('while the app runs', () => {
  setPlatform('ios');

  function emitLocation(location: Location) {
    getLastArguments(BackgroundGeolocation.onLocation)[0](location);
    return flushPromises();
  }

  beforeEach(() => {
    createTrackerEvents(clock).subscribe(listener);
  });

  it("reports a location without the fix's own time", async () => {
    await emitLocation(LOCATION);

    expect(listener.mock.calls).toEqual([[EXPECTED_EVENT]]);
  });

  it('keeps the mock flag', async () => {
    await emitLocation({ ...LOCATION, mock: true });

    expect(listener.mock.calls).toMatchObject([
      [{ location: { isMocked: true } }],
    ]);
  });

  it('thins a location a second to one in 30 seconds', async () => {
    for (let second = 0; second < 75; second++) {
      await emitLocation(LOCATION);
      clock.advanceTime(1000);
    }

    expect(listener).toHaveBeenCalledTimes(3);
  });

  it('drops sample fixes', async () => {
    await emitLocation({ ...LOCATION, sample: true });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a location error as a heartbeat', () => {
    getLastArguments(BackgroundGeolocation.onLocation)[1]?.(408);

    expect(listener.mock.calls).toEqual([[{ type: 'heartbeat' }]]);
  });

  it('holds a background task until the listener settles', async () => {
    const resolveListener = deferListener();

    await emitLocation(LOCATION);
    expect(BackgroundGeolocation.stopBackgroundTask).not.toHaveBeenCalled();
    resolveListener();
    await flushPromises();
    expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledTimes(1);
  });

  it('ends the background task when the listener rejects', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    listener.mockRejectedValueOnce(new Error('Upload failed'));

    await emitLocation(LOCATION);

    expect(warn).toHaveBeenCalledTimes(1);
    expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledTimes(1);
  });

  it('requests a new fix at a heartbeat instead of reporting the last one', () => {
    getLastArguments(BackgroundGeolocation.onHeartbeat)[0]({
      location: LOCATION,
    });

    expect(BackgroundGeolocation.getCurrentPosition).toHaveBeenCalledWith(
      expect.objectContaining({ samples: 3 }),
    );
    expect(listener.mock.calls).toEqual([[{ type: 'heartbeat' }]]);
  });
});

describe('in a headless task', () => {
  setPlatform('android');

  function runHeadlessTask(event: HeadlessEvent) {
    const events = createTrackerEvents(clock);
    events.registerHeadlessTask(async () => {
      await flushPromises();
      events.subscribe(listener);
    });
    return getLastArguments(BackgroundGeolocation.registerHeadlessTask)[0](
      event,
    );
  }

  it('delivers a location after the listeners have loaded', async () => {
    await runHeadlessTask({ name: 'location', params: LOCATION });

    expect(listener.mock.calls).toEqual([[EXPECTED_EVENT]]);
  });

  it('delivers a geofence entry, and not an exit', async () => {
    await runHeadlessTask({
      name: 'geofence',
      params: { identifier: 'site', action: 'EXIT' },
    });
    await runHeadlessTask({
      name: 'geofence',
      params: { identifier: 'site', action: 'ENTER' },
    });

    expect(listener.mock.calls).toEqual([
      [{ type: 'geofence_enter', geofenceId: 'site' }],
    ]);
  });

  it.each(['boot', 'connectivitychange', 'locationerror'] as const)(
    'reports %s as a heartbeat',
    async name => {
      await runHeadlessTask({ name, params: {} });

      expect(listener.mock.calls).toEqual([[{ type: 'heartbeat' }]]);
    },
  );

  it('finishes only after the listener', async () => {
    const resolveListener = deferListener();
    const onFinished = jest.fn();

    const task = runHeadlessTask({ name: 'location', params: LOCATION }).then(
      onFinished,
    );
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(onFinished).not.toHaveBeenCalled();
    resolveListener();
    await task;
  });
});
