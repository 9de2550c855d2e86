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

/** Leaves an unchanged geofence alone, because adding it again resets its entry state. */
async function updateGeofences(geofences: TrackerGeofence[]): Promise<void> {
  const expected = geofences.map(toLibraryGeofence);
  const registered = await BackgroundGeolocation.getGeofences();
  for (const geofence of registered) {
    if (!expected.some(other => isSameGeofence(geofence, other))) {
      await BackgroundGeolocation.removeGeofence(geofence.identifier);
    }
  }
  for (const geofence of expected) {
    if (!registered.some(other => isSameGeofence(geofence, other))) {
      await BackgroundGeolocation.addGeofence(geofence);
    }
  }
}

function isRecording(state: State): boolean {
  return state.enabled && state.trackingMode === TrackingMode.Location;
}

async function startRecording(state: State): Promise<void> {
  if (!isRecording(state)) {
    await BackgroundGeolocation.start();
  }
  // The tracker starts stationary, with location updates off.
  if (!isRecording(state) || !state.isMoving) {
    // Not awaited: the promise waits for a fix, and rejects if there is none.
    BackgroundGeolocation.changePace(true).catch((error: unknown) =>
      console.warn('changePace failed:', error),
    );
  }
}

async function updateMode(plan: TrackerPlan, state: State): Promise<void> {
  if (plan.recording) {
    await startRecording(state);
    return;
  }
  const hasGeofences = plan.geofences.length > 0;
  if (hasGeofences && state.enabled && !isRecording(state)) {
    return;
  }
  // Without stop detection, location updates last until stop(), which also
  // ends geofence monitoring.
  if (state.enabled) {
    await BackgroundGeolocation.stop();
  }
  if (hasGeofences) {
    await BackgroundGeolocation.startGeofences();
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
      geofences: status === 'granted' ? plan.geofences : [],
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
        updateGeofences(permittedPlan.geofences),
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
