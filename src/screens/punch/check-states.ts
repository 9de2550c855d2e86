import type { LocationStatus } from '../../hooks/punch/useLocationCheck';
import type { PunchFlow } from '../../hooks/punch/usePunchFlow';
import type { SelfieStatus } from '../../hooks/punch/useSelfieCheck';

export type CheckName = 'selfie' | 'location';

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

/** Of two blocking checks, the one that `NextStepButton` acts on. */
export function findBlockingCheck(flow: PunchFlow): CheckName | null {
  const selfieState =
    flow.needsSelfie && SELFIE_CHECK_STATES[flow.selfieCheck.status];
  const locationState =
    flow.needsLocation && LOCATION_CHECK_STATES[flow.locationCheck.status];
  if (locationState === 'failed') {
    return 'location';
  }
  if (selfieState === 'failed') {
    return 'selfie';
  }
  return locationState === 'retrying' ? 'location' : null;
}
