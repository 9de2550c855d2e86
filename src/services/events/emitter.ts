import type { Unsubscribe } from '../../device/types';

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event: Event): void {
      [...listeners].forEach(listener => listener(event));
    },
  };
}
