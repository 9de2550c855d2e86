import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Clock } from '../../../src/device/clock';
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

/** A clock that is set in whole intervals arrives with some latency jitter. */
const INTERVAL_TOLERANCE_MS = 3000;

interface SimulatedTracker extends Tracker {
  emitDueLocation(): Promise<void>;
  enterGeofence(): Promise<boolean>;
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
  clock: Clock,
): SimulatedTracker {
  const listeners = new Set<TrackerListener>();
  let lastRecordedAt = -Infinity;

  async function emitEvent(event: TrackerEvent) {
    await Promise.all([...listeners].map(listener => listener(event)));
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
      const recordedAt = clock.now();
      if (!isLocationDue(state, Math.abs(recordedAt - lastRecordedAt))) {
        return;
      }
      lastRecordedAt = recordedAt;
      const { lat, lng, accuracyMeters } = state.position;
      await emitEvent({
        type: 'location',
        location: { recordedAt, lat, lng, accuracyMeters },
      });
    },
    async enterGeofence() {
      const { position, trackerPlan } = store.getState();
      if (!trackerPlan.geofence) {
        return false;
      }
      const { id, lat, lng } = trackerPlan.geofence;
      store.setState({ position: { ...position, lat, lng }, isWalking: false });
      await emitEvent({ type: 'geofence_enter', geofenceId: id });
      return true;
    },
  };
}
