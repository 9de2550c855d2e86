import * as trackerEnums from '@transistorsoft/background-geolocation-types';
import type { Config, Geofence } from 'react-native-background-geolocation';

const { TrackingMode } = trackerEnums;

interface TrackerState {
  mode: 'off' | 'geofences' | 'location';
  isMoving: boolean;
  config: Config;
  geofences: Geofence[];
}

const INITIAL_STATE: TrackerState = {
  mode: 'off',
  isMoving: false,
  config: {},
  geofences: [],
};

export const trackerState = { ...INITIAL_STATE };

function updateState(changes: Partial<TrackerState>) {
  const { mode, isMoving } = Object.assign(trackerState, changes);
  return {
    enabled: mode !== 'off',
    isMoving,
    trackingMode:
      mode === 'geofences' ? TrackingMode.Geofences : TrackingMode.Location,
  };
}

export function resetTracker(): void {
  updateState(INITIAL_STATE);
}

/** Written from the library's types and documentation; its core is closed. */
export const trackerModule = {
  ...trackerEnums,
  __esModule: true,
  default: {
    ready: jest.fn(async (config: Config) => updateState({ config })),
    setConfig: jest.fn(async (config: Config) => updateState({ config })),
    start: jest.fn(async () =>
      updateState({ mode: 'location', isMoving: false }),
    ),
    startGeofences: jest.fn(async () => updateState({ mode: 'geofences' })),
    stop: jest.fn(async () => updateState({ mode: 'off', isMoving: false })),
    changePace: jest.fn(async (isMoving: boolean) => updateState({ isMoving })),
    getGeofences: async () => trackerState.geofences,
    addGeofence: jest.fn(async (geofence: Geofence) =>
      updateState({ geofences: [...trackerState.geofences, geofence] }),
    ),
    removeGeofence: async (identifier: string) =>
      updateState({
        geofences: trackerState.geofences.filter(
          geofence => geofence.identifier !== identifier,
        ),
      }),
    getCurrentPosition: jest.fn(),
    getProviderState: async () => ({ enabled: true }),
    isPowerSaveMode: jest.fn(async () => false),
    deviceSettings: {
      isIgnoringBatteryOptimizations: jest.fn(async () => true),
    },
    startBackgroundTask: jest.fn(async () => 1),
    stopBackgroundTask: jest.fn(),
    onLocation: jest.fn(),
    onGeofence: jest.fn(),
    onHeartbeat: jest.fn(),
    registerHeadlessTask: jest.fn(),
  },
};
