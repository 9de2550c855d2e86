import type { Unsubscribe } from '../../device/types';
import type { Services } from '../types';

export function startTracking(_services: Services): Unsubscribe {
  return () => {};
}
