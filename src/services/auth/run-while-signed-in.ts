import type { Unsubscribe } from '../../device/types';
import { watchStore, type Store } from '../../redux/store';

/**
 * Calls `startWork` for the current session and each later one, and the
 * function that it returns when that session ends.
 */
export function runWhileSignedIn(
  store: Store,
  startWork: (employeeId: string) => Unsubscribe,
): Unsubscribe {
  let stopWork: Unsubscribe | undefined;

  function switchEmployee(employeeId: string | null) {
    stopWork?.();
    stopWork = employeeId ? startWork(employeeId) : undefined;
  }

  const stopWatching = watchStore(
    store,
    state => state.auth.employeeId,
    switchEmployee,
  );
  switchEmployee(store.getState().auth.employeeId);
  return () => {
    stopWatching();
    switchEmployee(null);
  };
}
