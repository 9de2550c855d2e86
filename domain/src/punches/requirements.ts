import type { AttendanceMode } from '../company/schemas';
import type { PunchRecord, PunchRejectionCode } from './schemas';

export const MAX_ACCURACY_M = 100;

export function requiresSelfie(mode: AttendanceMode): boolean {
  return mode !== 'location';
}

export function requiresLocation(mode: AttendanceMode): boolean {
  return mode !== 'selfie';
}

export function isFaceCountValid(faceCount: number): boolean {
  return faceCount === 1;
}

export function isAccuracySufficient(accuracyMeters: number): boolean {
  return accuracyMeters <= MAX_ACCURACY_M;
}

/** What a punch lacks for `mode`, or null when it meets the mode. */
export function findUnmetRequirement(
  punch: Pick<
    PunchRecord,
    'selfie_path' | 'selfie_pending' | 'lat' | 'accuracy_m'
  >,
  mode: AttendanceMode,
): PunchRejectionCode | null {
  if (requiresSelfie(mode) && !punch.selfie_path && !punch.selfie_pending) {
    return 'selfie_required';
  }
  if (!requiresLocation(mode)) {
    return null;
  }
  if (typeof punch.lat !== 'number') {
    return 'location_required';
  }
  return isAccuracySufficient(punch.accuracy_m ?? Infinity)
    ? null
    : 'location_inaccurate';
}
