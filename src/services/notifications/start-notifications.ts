import type { Unsubscribe } from '../../device/types';
import type { Services } from '../types';

export function startNotifications(_services: Services): Unsubscribe {
  return () => {};
}
