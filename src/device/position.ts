export interface PositionFix {
  lat: number;
  lng: number;
  accuracyMeters: number;
  isMocked: boolean;
}

export type PositionFailure =
  'permission_denied' | 'services_disabled' | 'unavailable';

export interface PositionObserver {
  onFix(fix: PositionFix): void;
  onFailure(failure: PositionFailure): void;
}

export interface Position {
  /**
   * Reports fresh high-accuracy fixes until the returned function is called.
   * The first fix can be inaccurate, so the caller decides when one suffices
   * and when to time out.
   */
  watchPosition(observer: PositionObserver): () => void;
}
