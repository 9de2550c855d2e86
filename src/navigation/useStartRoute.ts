import { useEffect } from 'react';
import { useIsLeaver } from '../hooks/auth/useIsLeaver';
import { useNeedsPrimer } from '../hooks/auth/usePermissionsPrimer';
import { useProfile } from '../hooks/auth/useProfile';
import { navigationRef } from './navigation-ref';
import { getStartRouteName } from './start-route';

/** Returns the first screen, and opens the primer if it becomes due later. */
export function useStartRoute() {
  const profile = useProfile();
  const isLeaver = useIsLeaver();
  const needsPrimer = useNeedsPrimer() && !isLeaver;

  useEffect(() => {
    if (needsPrimer && navigationRef.isReady()) {
      navigationRef.navigate('PermissionsPrimer');
    }
  }, [needsPrimer]);

  if (isLeaver) {
    return 'Tabs';
  }
  return needsPrimer ? 'PermissionsPrimer' : getStartRouteName(profile);
}
