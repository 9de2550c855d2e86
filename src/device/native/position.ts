import { Platform } from 'react-native';
import { isLocationEnabledSync } from 'react-native-device-info';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { Position, PositionFailure } from '../position';

const UPDATE_INTERVAL_MS = 1000;
const MAX_FIX_AGE_MS = 10_000;

/**
 * iOS starts with its last known fix, whatever its age. Android is exempt:
 * its timestamps can be satellite time, which a wrong phone clock would reject.
 */
function isCachedFix({ timestamp }: GeoPosition): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
}

function toFailure({ code }: GeoError): PositionFailure {
  // The code for disabled location services differs by platform and provider.
  if (
    code === PositionError.SETTINGS_NOT_SATISFIED ||
    !isLocationEnabledSync()
  ) {
    return 'services_disabled';
  }
  return code === PositionError.PERMISSION_DENIED
    ? 'permission_denied'
    : 'unavailable';
}

export const position: Position = {
  watchPosition(observer) {
    const watchId = Geolocation.watchPosition(
      fix => {
        if (!isCachedFix(fix)) {
          observer.onFix({
            lat: fix.coords.latitude,
            lng: fix.coords.longitude,
            accuracyMeters: fix.coords.accuracy,
            isMocked: fix.mocked ?? false,
          });
        }
      },
      error => observer.onFailure(toFailure(error)),
      {
        accuracy: { android: 'high', ios: 'best' },
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
        fastestInterval: UPDATE_INTERVAL_MS,
        forceRequestLocation: true,
        // Android's dialog would background the app, and so lock it.
        showLocationDialog: false,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
