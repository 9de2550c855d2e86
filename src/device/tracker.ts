import type { Unsubscribe } from './types';

export interface TrackerRecording {
  intervalMinutes: number;
  /** False when only the when-in-use location permission is granted. */
  runsInBackground: boolean;
  /** Text of the one persistent notification. */
  notice: { title: string; body: string; channelName: string };
}

export interface TrackerGeofence {
  id: string;
  lat: number;
  lng: number;
  radiusMeters: number;
}

/** The complete desired state. With no recording and no geofence, the tracker is off. */
export interface TrackerPlan {
  recording: TrackerRecording | null;
  geofences: TrackerGeofence[];
}

/** The current position. It has no time, because a fix's own can be on the GPS clock. */
export interface TrackerLocation {
  lat: number;
  lng: number;
  accuracyMeters: number;
  isMocked: boolean;
}

/** Locations can arrive more often than `intervalMinutes`, notably on iOS. */
export type TrackerEvent =
  | { type: 'location'; location: TrackerLocation }
  | { type: 'geofence_enter'; geofenceId: string }
  | { type: 'heartbeat' };

/** The app is kept running until the returned promise settles. */
export type TrackerListener = (event: TrackerEvent) => Promise<void>;

export interface TrackerHealth {
  isLocationServiceOn: boolean;
  isBatteryRestricted: boolean;
}

export interface Tracker {
  /** Idempotent; calls are applied in order. */
  applyPlan(plan: TrackerPlan): Promise<void>;
  subscribe(listener: TrackerListener): Unsubscribe;
  getHealth(): Promise<TrackerHealth>;
  openBatterySettings(): Promise<void>;
}
