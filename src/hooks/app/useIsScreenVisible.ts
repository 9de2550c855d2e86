import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';
import { useStoreSelector } from './useStoreSelector';

/** False under another screen, under the lock and in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLocked = useStoreSelector(state => state.auth.isLocked);
  return isFocused && isForeground && !isLocked;
}
