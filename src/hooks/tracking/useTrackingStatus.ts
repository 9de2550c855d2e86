import type { TrackingStatus } from '@muster/domain/tracking/status';
import { useStoreSelector } from '../app/useStoreSelector';

/** Null for non-field staff, and for a moment after the app starts. */
export function useTrackingStatus(): TrackingStatus | null {
  return useStoreSelector(state => state.tracking.status);
}
