import { MINUTE_MS } from '@muster/domain/time/calendar';
import type {
  Tracker,
  TrackerEvent,
  TrackerListener,
} from '../../../src/device/tracker';
import {
  hasLocationPermission,
  type PhoneState,
} from '../simulator/phone-state';
import type { PhoneStore } from '../simulator/phone-store';
import type { SimulatedClock } from './clock';

/** A clock that is set in whole intervals arrives with some latency jitter. */
const INTERVAL_TOLERANCE_MS = 3000;

interface SimulatedTracker extends Tracker {
  emitDueLocation(): Promise<void>;
  enterGeofence(geofenceId?: string): Promise<boolean>;
}

function isLocationDue(state: PhoneState, elapsedMs: number): boolean {
  const { recording } = state.trackerPlan;
  if (!recording || state.gps !== 'on' || !hasLocationPermission(state)) {
    return false;
  }
  const canRunInBackground =
    recording.runsInBackground &&
    state.permissions.backgroundLocation === 'granted';
  return (
    (state.lifecycle !== 'background' || canRunInBackground) &&
    elapsedMs >= recording.intervalMinutes * MINUTE_MS - INTERVAL_TOLERANCE_MS
  );
}

export function createTracker(
  store: PhoneStore,
  clock: SimulatedClock,
  runInApp: (task: () => Promise<unknown>) => Promise<void>,
): SimulatedTracker {
  const listeners = new Set<TrackerListener>();
  let lastRecordedAt = -Infinity;

  function emitEvent(event: TrackerEvent) {
    return runInApp(() =>
      Promise.all([...listeners].map(listener => listener(event))),
    );
  }

  return {
    async applyPlan(trackerPlan) {
      if (!trackerPlan.recording) {
        lastRecordedAt = -Infinity;
      }
      store.setState({ trackerPlan });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async getHealth() {
      const { gps, isBatteryRestricted } = store.getState();
      return {
        isLocationServiceOn: gps !== 'services_disabled',
        isBatteryRestricted,
      };
    },
    async openBatterySettings() {
      store.setState({ openedSettings: 'battery', lifecycle: 'background' });
    },
    async emitDueLocation() {
      const state = store.getState();
      const recordedAt = clock.getTrueTime();
      if (!isLocationDue(state, Math.abs(recordedAt - lastRecordedAt))) {
        return;
      }
      lastRecordedAt = recordedAt;
      await emitEvent({ type: 'location', location: state.position });
    },
    async enterGeofence(geofenceId) {
      const { position, trackerPlan } = store.getState();
      const geofence = trackerPlan.geofences.find(
        ({ id }) => !geofenceId || id === geofenceId,
      );
      if (!geofence) {
        return false;
      }
      const { id, lat, lng } = geofence;
      store.setState({ position: { ...position, lat, lng }, isWalking: false });
      await emitEvent({ type: 'geofence_enter', geofenceId: id });
      return true;
    },
  };
}
