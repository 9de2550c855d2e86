import type { Position, PositionObserver } from '../../../src/device/position';
import {
  hasLocationPermission,
  type PhoneState,
} from '../simulator/phone-state';
import type { PhoneStore } from '../simulator/phone-store';

const FIX_INTERVAL_MS = 400;
const APPROXIMATE_ACCURACY_METERS = 2000;

function reportPosition(state: PhoneState, observer: PositionObserver): void {
  const { gps, permissions, position } = state;
  if (!hasLocationPermission(state)) {
    observer.onFailure('permission_denied');
  } else if (gps === 'on') {
    observer.onFix(
      permissions.location === 'approximate'
        ? { ...position, accuracyMeters: APPROXIMATE_ACCURACY_METERS }
        : position,
    );
  } else if (gps !== 'searching') {
    observer.onFailure(gps);
  }
}

export function createPosition(store: PhoneStore): Position {
  return {
    watchPosition(observer) {
      const timer = setInterval(
        () => reportPosition(store.getState(), observer),
        FIX_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
