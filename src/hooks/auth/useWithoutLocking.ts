import { useServices } from '../app/useServices';

/**
 * Returns a wrapper for the app's own pickers and system prompts, which would
 * otherwise lock the app: `runWithoutLocking(() => pickers.takePhoto())`.
 */
export function useWithoutLocking() {
  return useServices().lock.runWithoutLocking;
}
