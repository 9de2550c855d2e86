import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '../../types/navigation';

/** Mounted while an employee is signed in, also under the lock. */
export function useNotificationNavigation(
  _navigationRef: NavigationContainerRef<RootStackParamList>,
): void {}
