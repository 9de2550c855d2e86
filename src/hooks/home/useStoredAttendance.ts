import { useSyncExternalStore } from 'react';
import { useServices } from '../app/useServices';

/** Undefined until Home has loaded once, before which the punch state is unknown. */
export function useStoredAttendance() {
  const { subscribe, getAttendance } = useServices().offlineStore;
  return useSyncExternalStore(subscribe, getAttendance);
}
