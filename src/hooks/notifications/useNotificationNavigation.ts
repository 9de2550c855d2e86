import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  pressDataSchema,
  type PressData,
} from '../../services/notifications/notification-data';
import type { RootStackParamList } from '../../types/navigation';
import { useDevice } from '../app/useDevice';
import { useStoreSelector } from '../app/useStoreSelector';
import { getPressRoute } from './notification-routes';

/** Opens the screen of a pressed notification, once the app is unlocked. */
export function useNotificationNavigation(
  navigationRef: NavigationContainerRef<RootStackParamList>,
): void {
  const { notifications } = useDevice();
  const isLocked = useStoreSelector(state => state.auth.isLocked);
  const [pendingPress, setPendingPress] = useState<PressData>();

  useEffect(
    () =>
      notifications.onPress(data =>
        setPendingPress(pressDataSchema.safeParse(data).data),
      ),
    [notifications],
  );

  useEffect(() => {
    if (!pendingPress || isLocked) {
      return;
    }
    setPendingPress(undefined);
    const { name, params } = getPressRoute(pendingPress);
    const currentRoute = navigationRef.getCurrentRoute();
    const isOpen =
      currentRoute?.name === name && shallowEqual(currentRoute.params, params);
    // `navigate` would reuse an open screen, with its typed text, for another record.
    if (!isOpen) {
      navigationRef.dispatch(StackActions.push(name, params));
    }
  }, [pendingPress, isLocked, navigationRef]);
}
