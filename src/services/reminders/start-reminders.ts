import type { Unsubscribe } from '../../device/types';
import type { Services } from '../types';

export function startReminders(_services: Services): Unsubscribe {
  return () => {};
}
