import type { LocationStatus } from '../../hooks/punch/useLocationCheck';
import type { SelfieStatus } from '../../hooks/punch/useSelfieCheck';

export type CheckState =
  'idle' | 'busy' | 'passed' | 'warning' | 'retrying' | 'failed';

export const SELFIE_CHECK_STATES: Record<SelfieStatus, CheckState> = {
  starting: 'busy',
  ready: 'idle',
  capturing: 'busy',
  expired: 'warning',
  accepted: 'passed',
  no_face: 'failed',
  multiple_faces: 'failed',
  denied: 'failed',
  camera_error: 'failed',
};

export const LOCATION_CHECK_STATES: Record<LocationStatus, CheckState> = {
  searching: 'busy',
  accepted: 'passed',
  inaccurate: 'retrying',
  unavailable: 'failed',
  services_disabled: 'failed',
  approximate: 'failed',
  permission_denied: 'failed',
};

export function isBlocking(state: CheckState): boolean {
  return state === 'failed' || state === 'retrying';
}
