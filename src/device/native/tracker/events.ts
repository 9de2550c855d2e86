import { Platform } from 'react-native';
import BackgroundGeolocation, {
  Event,
  GeofenceAction,
  type HeadlessEvent,
} from 'react-native-background-geolocation';
import { z } from 'zod';
import type { Clock } from '../../clock';
import type { Tracker, TrackerEvent, TrackerListener } from '../../tracker';
import { keepRunningUntil } from '../background';
import { settleOperations } from '../settle-operations';

/** An iOS background task lasts about 30 seconds, and the upload follows. */
const HEARTBEAT_FIX_TIMEOUT_SECONDS = 15;
/** A single sample can be the cached fix. */
const HEARTBEAT_SAMPLE_COUNT = 3;
/** iOS reports about one location a second. */
const MIN_LOCATION_INTERVAL_MS = 30_000;

const HEARTBEAT: TrackerEvent = { type: 'heartbeat' };

// The payloads of headless events are untyped, so they are parsed.
const locationSchema = z.object({
  mock: z.boolean().optional(),
  sample: z.boolean().optional(),
  coords: z.object({
    latitude: z.number(),
    longitude: z.number(),
    accuracy: z.number(),
  }),
});
const geofenceSchema = z.object({ identifier: z.string(), action: z.string() });

interface TrackerEvents {
  subscribe: Tracker['subscribe'];
  registerHeadlessTask(loadListeners: () => Promise<unknown>): void;
}

/** Returns null for the provisional samples that precede a requested fix. */
function parseLocationEvent(payload: unknown): TrackerEvent | null {
  const { mock = false, sample, coords } = locationSchema.parse(payload);
  if (sample) {
    return null;
  }
  return {
    type: 'location',
    location: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
      isMocked: mock,
    },
  };
}

function parseGeofenceEvent(payload: unknown): TrackerEvent | null {
  const { identifier, action } = geofenceSchema.parse(payload);
  return action === GeofenceAction.Enter
    ? { type: 'geofence_enter', geofenceId: identifier }
    : null;
}

function parseHeadlessEvent({
  name,
  params,
}: HeadlessEvent): TrackerEvent | null {
  switch (name) {
    case Event.Location:
      return parseLocationEvent(params);
    case Event.Geofence:
      return parseGeofenceEvent(params);
    // Timers do not run in the background, so these events prompt the listeners
    // to upload and to review the plan.
    case Event.Heartbeat:
    case Event.Boot:
    case Event.ConnectivityChange:
    case 'locationerror':
      return HEARTBEAT;
    default:
      return null;
  }
}

/**
 * A heartbeat carries only the last fix, and iOS may have paused its updates.
 * The new fix arrives through onLocation, as does a failure.
 */
async function requestFix(): Promise<void> {
  await BackgroundGeolocation.getCurrentPosition({
    samples: HEARTBEAT_SAMPLE_COUNT,
    persist: false,
    timeout: HEARTBEAT_FIX_TIMEOUT_SECONDS,
  });
}

function runBackgroundTask(...operations: Promise<void>[]): Promise<void> {
  return keepRunningUntil(settleOperations('A tracker task', operations));
}

export function createTrackerEvents(clock: Clock): TrackerEvents {
  const listeners = new Set<TrackerListener>();
  let lastLocationUptimeMs = -Infinity;

  async function emitEvent(event: TrackerEvent | null): Promise<void> {
    if (event) {
      await settleOperations(
        'Handling a tracker event',
        [...listeners].map(listener => listener(event)),
      );
    }
  }

  async function handleEvent(event: TrackerEvent | null): Promise<void> {
    if (event) {
      await runBackgroundTask(emitEvent(event));
    }
  }

  async function handleLocation(payload: unknown): Promise<void> {
    const event = parseLocationEvent(payload);
    const { uptimeMs } = clock.takeReading();
    if (event && uptimeMs - lastLocationUptimeMs >= MIN_LOCATION_INTERVAL_MS) {
      lastLocationUptimeMs = uptimeMs;
      await handleEvent(event);
    }
  }

  // Without the second callback, the library passes its errors to the first.
  BackgroundGeolocation.onLocation(handleLocation, () =>
    handleEvent(HEARTBEAT),
  );
  BackgroundGeolocation.onGeofence(event =>
    handleEvent(parseGeofenceEvent(event)),
  );
  BackgroundGeolocation.onHeartbeat(() =>
    Platform.OS === 'ios'
      ? runBackgroundTask(requestFix(), emitEvent(HEARTBEAT))
      : handleEvent(HEARTBEAT),
  );

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    registerHeadlessTask(loadListeners) {
      BackgroundGeolocation.registerHeadlessTask(async headlessEvent => {
        await loadListeners();
        await emitEvent(parseHeadlessEvent(headlessEvent));
      });
    },
  };
}
