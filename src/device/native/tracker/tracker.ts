import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import BackgroundGeolocation, {
  TrackingMode,
  type Geofence,
  type State,
} from 'react-native-background-geolocation';
import type { AppLifecycle } from '../../app-lifecycle';
import type { Permissions } from '../../permissions';
import type { Tracker, TrackerGeofence, TrackerPlan } from '../../tracker';
import { buildTrackerConfig } from './config';
import { updateNotice } from './notice';

/** Neither platform reports a smaller geofence reliably. */
const MIN_GEOFENCE_RADIUS_METERS = 200;

interface TrackerDependencies {
  lifecycle: AppLifecycle;
  permissions: Permissions;
  subscribe: Tracker['subscribe'];
}

function toLibraryGeofence(geofence: TrackerGeofence): Geofence {
  return {
    identifier: geofence.id,
    latitude: geofence.lat,
    longitude: geofence.lng,
    radius: Math.max(geofence.radiusMeters, MIN_GEOFENCE_RADIUS_METERS),
    notifyOnEntry: true,
    // The library tracks entry state, which only an exit resets.
    notifyOnExit: true,
  };
}

function isSameGeofence(first: Geofence, second: Geofence): boolean {
  return (
    first.identifier === second.identifier &&
    first.latitude === second.latitude &&
    first.longitude === second.longitude &&
    first.radius === second.radius
  );
}

async function updateGeofence(geofence: TrackerGeofence | null): Promise<void> {
  const expected = geofence && toLibraryGeofence(geofence);
  const [registered] = await BackgroundGeolocation.getGeofences();
  if (expected && registered && isSameGeofence(expected, registered)) {
    return;
  }
  if (registered) {
    await BackgroundGeolocation.removeGeofences();
  }
  if (expected) {
    await BackgroundGeolocation.addGeofence(expected);
  }
}

async function startRecording(state: State): Promise<void> {
  const isStarted =
    state.enabled && state.trackingMode === TrackingMode.Location;
  if (!isStarted) {
    await BackgroundGeolocation.start();
  }
  // The tracker starts stationary, with location updates off. iOS later changes
  // pace by its motion sensor; Android has to stay in the moving state.
  if (!isStarted || (Platform.OS === 'android' && !state.isMoving)) {
    // Not awaited: the promise waits for a fix, and rejects if there is none.
    BackgroundGeolocation.changePace(true).catch((error: unknown) =>
      console.warn('changePace failed:', error),
    );
  }
}

async function updateMode(plan: TrackerPlan, state: State): Promise<void> {
  if (plan.recording) {
    await startRecording(state);
  } else if (plan.geofence) {
    // stop() would also end geofence monitoring.
    if (!state.enabled || state.trackingMode !== TrackingMode.Geofences) {
      await BackgroundGeolocation.startGeofences();
    }
  } else if (state.enabled) {
    await BackgroundGeolocation.stop();
  }
}

async function isBatteryRestricted(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return BackgroundGeolocation.isPowerSaveMode();
  }
  const { deviceSettings } = BackgroundGeolocation;
  return !(await deviceSettings.isIgnoringBatteryOptimizations());
}

export function createTracker({
  lifecycle,
  permissions,
  subscribe,
}: TrackerDependencies): Tracker {
  const mutex = new Mutex();
  let requestedPlan: TrackerPlan | null = null;

  const isInBackground = () => lifecycle.getState() === 'background';

  /** Removes the parts of a plan that the location grant does not cover now. */
  async function restrictPlan(plan: TrackerPlan): Promise<TrackerPlan> {
    const status = await permissions.checkPermission('backgroundLocation');
    const canRecord = plan.recording?.runsInBackground || !isInBackground();
    return {
      recording: canRecord ? plan.recording : null,
      geofence: status === 'granted' ? plan.geofence : null,
    };
  }

  /**
   * ready() attaches the native listeners, which Android removes with its
   * activity, and otherwise acts as setConfig(). A headless task must not call it.
   */
  function configureLibrary(plan: TrackerPlan): Promise<State> {
    const config = buildTrackerConfig(plan);
    return Platform.OS === 'android' && isInBackground()
      ? BackgroundGeolocation.setConfig(config)
      : BackgroundGeolocation.ready(config);
  }

  function applyPlan(plan: TrackerPlan): Promise<void> {
    requestedPlan = plan;
    return mutex.runExclusive(async () => {
      const permittedPlan = await restrictPlan(plan);
      const state = await configureLibrary(permittedPlan);
      await updateMode(permittedPlan, state);
      await Promise.all([
        updateNotice(permittedPlan.recording),
        updateGeofence(permittedPlan.geofence),
      ]);
    });
  }

  // restrictPlan and configureLibrary both depend on the lifecycle state.
  lifecycle.subscribe(state => {
    if (requestedPlan && state !== 'inactive') {
      applyPlan(requestedPlan).catch((error: unknown) =>
        console.warn(`applyPlan failed in state "${state}":`, error),
      );
    }
  });

  return {
    applyPlan,
    subscribe,

    getHealth: async () => ({
      isLocationServiceOn: (await BackgroundGeolocation.getProviderState())
        .enabled,
      isBatteryRestricted: await isBatteryRestricted(),
    }),

    async openBatterySettings() {
      if (Platform.OS === 'ios') {
        // iOS has no public link to its battery settings.
        await permissions.openSettings();
        return;
      }
      const { deviceSettings } = BackgroundGeolocation;
      await deviceSettings.show(
        await deviceSettings.showIgnoreBatteryOptimizations(),
      );
    },
  };
}
