import { useDevice } from './useDevice';

/** App Store guideline 5.1.1: a message before a permission prompt must always lead to it. */
export function useCanSkipPrompt(): boolean {
  return useDevice().system.platform !== 'ios';
}
