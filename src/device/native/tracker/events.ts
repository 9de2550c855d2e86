import { Platform } from 'react-native';
import BackgroundGeolocation, {
  Event,
  GeofenceAction,
  type HeadlessEvent,
} from 'react-native-background-geolocation';
import { z } from 'zod';
import type { Tracker, TrackerEvent, TrackerListener } from '../../tracker';

/** An iOS background task lasts about 30 seconds, and the upload follows. */
const HEARTBEAT_FIX_TIMEOUT_SECONDS = 15;

const HEARTBEAT: TrackerEvent = { type: 'heartbeat' };

// The payloads of headless events are untyped, so they are parsed.
const locationSchema = z.object({
  timestamp: z.coerce.date(),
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
  const { timestamp, sample, coords } = locationSchema.parse(payload);
  if (sample) {
    return null;
  }
  return {
    type: 'location',
    location: {
      recordedAt: timestamp.getTime(),
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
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
 * An iPhone that is still has location updates off, and its heartbeat carries
 * only the last fix. The new fix arrives through onLocation, as does a failure.
 */
async function requestFix(): Promise<void> {
  await BackgroundGeolocation.getCurrentPosition({
    samples: 1,
    persist: false,
    timeout: HEARTBEAT_FIX_TIMEOUT_SECONDS,
  });
}

/** Keeps the system from suspending the app until `operations` have settled. */
async function runBackgroundTask(
  ...operations: Promise<void>[]
): Promise<void> {
  const completion = settleOperations(operations);
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  await completion;
  await BackgroundGeolocation.stopBackgroundTask(taskId);
}

async function settleOperations(operations: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(operations)) {
    if (result.status === 'rejected') {
      console.warn('Handling a tracker event failed:', result.reason);
    }
  }
}

export function createTrackerEvents(): TrackerEvents {
  const listeners = new Set<TrackerListener>();

  async function emitEvent(event: TrackerEvent | null): Promise<void> {
    if (event) {
      await settleOperations([...listeners].map(listener => listener(event)));
    }
  }

  async function handleEvent(event: TrackerEvent | null): Promise<void> {
    if (event) {
      await runBackgroundTask(emitEvent(event));
    }
  }

  // Without the second callback, the library passes its errors to the first.
  BackgroundGeolocation.onLocation(
    location => handleEvent(parseLocationEvent(location)),
    () => handleEvent(HEARTBEAT),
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
