import { MINUTE_MS } from '@muster/domain/time/calendar';
import { Platform } from 'react-native';
import {
  DesiredAccuracy,
  LocationFilterPolicy,
  LogLevel,
  NotificationPriority,
  PersistMode,
  type Config,
  type GeoConfig,
  type NotificationConfig,
} from 'react-native-background-geolocation';
import { displayName } from '../../../../app.json';
import type { TrackerPlan, TrackerRecording } from '../../tracker';
import {
  ANDROID_NOTIFICATION_COLOR,
  ANDROID_NOTIFICATION_ICON,
} from '../notification-style';

/** Has no effect in geofence-only mode, but the option needs a value. */
const IDLE_INTERVAL_MINUTES = 15;
const HEARTBEAT_DISABLED = -1;

/** Android honours the interval only with a distance filter of 0. */
function buildAndroidSampling(recording: TrackerRecording | null): GeoConfig {
  const intervalMs =
    (recording?.intervalMinutes ?? IDLE_INTERVAL_MINUTES) * MINUTE_MS;
  return {
    distanceFilter: 0,
    locationUpdateInterval: intervalMs,
    fastestLocationUpdateInterval: intervalMs,
    allowIdenticalLocations: true,
  };
}

/**
 * iOS has no time interval, and throttles the heartbeats of a phone that is
 * still. Updates therefore run throughout the duty, and are thinned by time.
 */
function buildIosSampling(recording: TrackerRecording | null): GeoConfig {
  return {
    distanceFilter: 0,
    disableElasticity: true,
    pausesLocationUpdatesAutomatically: recording === null,
    showsBackgroundLocationIndicator: recording !== null,
  };
}

/**
 * Android also shows this for a moment at a geofence event, when it must not
 * claim that tracking is on.
 */
function buildNotification(
  recording: TrackerRecording | null,
): NotificationConfig {
  return {
    sticky: recording !== null,
    title: recording?.notice.title ?? displayName,
    text: recording?.notice.body ?? '',
    channelName: recording?.notice.channelName ?? displayName,
    priority: NotificationPriority.Low,
    smallIcon: `drawable/${ANDROID_NOTIFICATION_ICON}`,
    color: ANDROID_NOTIFICATION_COLOR,
  };
}

/** Every plan sets the same keys, because the library merges configurations. */
export function buildTrackerConfig({
  recording,
  geofences,
}: TrackerPlan): Config {
  const isIos = Platform.OS === 'ios';
  const isRecording = recording !== null;
  const runsInBackground = recording?.runsInBackground ?? geofences.length > 0;
  return {
    geolocation: {
      ...(isIos
        ? buildIosSampling(recording)
        : buildAndroidSampling(recording)),
      desiredAccuracy: DesiredAccuracy.High,
      // The default policy drops the repeated fixes of a phone that is still.
      filter: { policy: LocationFilterPolicy.PassThrough },
      // This matches the grant, so that the library never prompts for location.
      locationAuthorizationRequest: runsInBackground ? 'Always' : 'WhenInUse',
      disableLocationAuthorizationAlert: true,
      // High-accuracy mode would keep location updates running off duty.
      geofenceModeHighAccuracy: false,
      // Being on site when the geofence is registered is not an arrival.
      geofenceInitialTriggerEntry: false,
    },
    activity: {
      // The library would otherwise turn location off after five still minutes.
      disableStopDetection: isRecording,
      // Only stop detection needs the motion sensor and its permission.
      disableMotionActivityUpdates: true,
    },
    app: {
      stopOnTerminate: !runsInBackground,
      startOnBoot: runsInBackground,
      enableHeadless: true,
      heartbeatInterval: recording
        ? recording.intervalMinutes * 60
        : HEARTBEAT_DISABLED,
      preventSuspend: isRecording,
      notification: buildNotification(recording),
    },
    // The outbox is the only store and the only uploader of positions.
    persistence: { persistMode: PersistMode.None, maxRecordsToPersist: 0 },
    http: { autoSync: false },
    logger: { debug: false, logLevel: LogLevel.Off },
  };
}
