import './support/mock-libraries';
import notifee from '@notifee/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import BackgroundGeolocation, {
  LocationFilterPolicy,
  PersistMode,
} from 'react-native-background-geolocation';
import { check } from 'react-native-permissions';
import { lifecycle } from '../../src/device/native/app-lifecycle';
import { permissions } from '../../src/device/native/permissions';
import { createTracker } from '../../src/device/native/tracker/tracker';
import type { Tracker } from '../../src/device/tracker';
import { trackerState } from './support/memory-tracker';
import {
  flushPromises,
  getLastArguments,
  setPlatform,
} from './support/mock-controls';

const recording = {
  intervalMinutes: 2,
  runsInBackground: true,
  notice: { title: 'Tracking is on', body: 'Body', channelName: 'Tracking' },
};
const geofence = { id: 'site', lat: 12.97, lng: 77.59, radiusMeters: 300 };

const OFF_PLAN = { recording: null, geofences: [] };
const RECORDING_PLAN = { recording, geofences: [geofence] };
const GEOFENCE_PLAN = { recording: null, geofences: [geofence] };
const FOREGROUND_PLAN = {
  recording: { ...recording, runsInBackground: false },
  geofences: [],
};

let tracker: Tracker;

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  getLastArguments(AppState.addEventListener)[1](state);
  await flushPromises();
}

beforeEach(() => {
  AppState.currentState = 'active';
  tracker = createTracker({ lifecycle, permissions, subscribe: jest.fn() });
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  setPlatform(platform);

  it('starts recording in the moving state', async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState).toMatchObject({ mode: 'location', isMoving: true });
  });

  it('keeps recording through termination and a reboot', async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.config.app).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it("disables the library's filter, database and uploader", async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.config).toMatchObject({
      geolocation: { filter: { policy: LocationFilterPolicy.PassThrough } },
      persistence: { persistMode: PersistMode.None },
      http: { autoSync: false },
    });
  });

  it('does not restart or register again for the same plan', async () => {
    await tracker.applyPlan(RECORDING_PLAN);
    await tracker.applyPlan(RECORDING_PLAN);

    expect(BackgroundGeolocation.start).toHaveBeenCalledTimes(1);
    expect(BackgroundGeolocation.addGeofence).toHaveBeenCalledTimes(1);
  });

  it('keeps monitoring the geofence when recording ends', async () => {
    await tracker.applyPlan(RECORDING_PLAN);
    await tracker.applyPlan(GEOFENCE_PLAN);

    expect(trackerState).toMatchObject({
      mode: 'geofences',
      geofences: [{ identifier: 'site' }],
    });
  });

  it('returns to the moving state after a reboot left it stationary', async () => {
    trackerState.mode = 'location';

    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.isMoving).toBe(true);
  });

  it('leaves the moving state when recording ends', async () => {
    await tracker.applyPlan(RECORDING_PLAN);
    await tracker.applyPlan(GEOFENCE_PLAN);

    expect(trackerState.isMoving).toBe(false);
  });

  it('never uses the motion sensor', async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.config.activity?.disableMotionActivityUpdates).toBe(
      true,
    );
  });

  it('changes only the geofences that differ', async () => {
    const applyGeofences = (...ids: string[]) =>
      tracker.applyPlan({
        recording: null,
        geofences: ids.map(id => ({ ...geofence, id })),
      });

    await applyGeofences('office', 'depot');
    await applyGeofences('office', 'plant');

    expect(trackerState.geofences).toMatchObject([
      { identifier: 'office' },
      { identifier: 'plant' },
    ]);
    expect(BackgroundGeolocation.addGeofence).toHaveBeenCalledTimes(3);
  });

  it('applies concurrent plans in order', async () => {
    await Promise.all([
      tracker.applyPlan(RECORDING_PLAN),
      tracker.applyPlan(OFF_PLAN),
    ]);

    expect(trackerState).toMatchObject({ mode: 'off', geofences: [] });
  });

  it('applies a plan after the previous one failed', async () => {
    jest
      .mocked(BackgroundGeolocation.start)
      .mockRejectedValueOnce(new Error('Permission denied'));
    await expect(tracker.applyPlan(RECORDING_PLAN)).rejects.toThrow(
      'Permission denied',
    );

    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.mode).toBe('location');
  });

  it('replaces a changed geofence, at no less than 200 m', async () => {
    await tracker.applyPlan(GEOFENCE_PLAN);
    await tracker.applyPlan({
      recording: null,
      geofences: [{ ...geofence, radiusMeters: 50 }],
    });

    expect(trackerState.geofences).toMatchObject([{ radius: 200 }]);
  });

  it('matches a when-in-use grant, so that the library does not prompt', async () => {
    await tracker.applyPlan(FOREGROUND_PLAN);

    expect(trackerState.config.geolocation).toMatchObject({
      locationAuthorizationRequest: 'WhenInUse',
      disableLocationAuthorizationAlert: true,
    });
  });

  it('pauses a when-in-use recording in the background', async () => {
    await tracker.applyPlan(FOREGROUND_PLAN);

    await changeAppState('background');
    expect(trackerState.mode).toBe('off');
    await changeAppState('active');
    expect(trackerState.mode).toBe('location');
  });

  it('leaves a running tracker alone until it has a plan', async () => {
    trackerState.mode = 'location';

    await changeAppState('active');

    expect(BackgroundGeolocation.ready).not.toHaveBeenCalled();
    expect(trackerState.mode).toBe('location');
  });
});

describe('on Android only', () => {
  setPlatform('android');

  it('records by time, also while the phone is still', async () => {
    await tracker.applyPlan({
      geofences: [geofence],
      recording: { ...recording, intervalMinutes: 10 },
    });

    expect(trackerState.config).toMatchObject({
      geolocation: {
        distanceFilter: 0,
        locationUpdateInterval: 600_000,
        fastestLocationUpdateInterval: 600_000,
        allowIdenticalLocations: true,
      },
      activity: { disableStopDetection: true },
    });
  });

  it("uses the service's notification as the only notice", async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.config.app?.notification).toMatchObject({
      sticky: true,
      title: 'Tracking is on',
    });
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('withdraws the text of the notice in geofence-only mode', async () => {
    await tracker.applyPlan(GEOFENCE_PLAN);

    expect(trackerState.config.app?.notification).toMatchObject({
      sticky: false,
      title: 'Muster',
    });
  });

  it('calls ready() when an activity opens, and not in a headless task', async () => {
    AppState.currentState = 'background';
    await tracker.applyPlan(RECORDING_PLAN);
    expect(BackgroundGeolocation.ready).not.toHaveBeenCalled();

    await changeAppState('active');
    expect(BackgroundGeolocation.ready).toHaveBeenCalledTimes(1);
  });

  it('registers no geofence without the background permission', async () => {
    jest.mocked(check).mockResolvedValueOnce('denied');

    await tracker.applyPlan(GEOFENCE_PLAN);

    expect(trackerState).toMatchObject({ mode: 'off', geofences: [] });
  });

  it('reports battery optimisation as a restriction', async () => {
    jest
      .mocked(
        BackgroundGeolocation.deviceSettings.isIgnoringBatteryOptimizations,
      )
      .mockResolvedValueOnce(false);

    expect((await tracker.getHealth()).isBatteryRestricted).toBe(true);
  });
});

describe('on iOS only', () => {
  setPlatform('ios');

  it('keeps location updates running while the phone is still', async () => {
    await tracker.applyPlan(RECORDING_PLAN);

    expect(trackerState.config).toMatchObject({
      geolocation: {
        distanceFilter: 0,
        pausesLocationUpdatesAutomatically: false,
      },
      activity: { disableStopDetection: true },
    });
  });

  it('lets location updates pause off duty', async () => {
    await tracker.applyPlan(GEOFENCE_PLAN);

    expect(trackerState.config).toMatchObject({
      geolocation: { pausesLocationUpdatesAutomatically: true },
      activity: { disableStopDetection: false },
    });
  });

  it('shows a notice for as long as it records', async () => {
    await tracker.applyPlan(RECORDING_PLAN);
    const [notice] = getLastArguments(notifee.displayNotification);
    expect(notice.title).toBe('Tracking is on');

    await tracker.applyPlan(GEOFENCE_PLAN);
    expect(notifee.cancelNotification).toHaveBeenCalledWith(notice.id);
  });

  it('reports Low Power Mode as a restriction', async () => {
    jest
      .mocked(BackgroundGeolocation.isPowerSaveMode)
      .mockResolvedValueOnce(true);

    expect((await tracker.getHealth()).isBatteryRestricted).toBe(true);
  });
});
