import { usePermission } from '../app/usePermission';
import { usePreferences } from '../app/usePreferences';
import { useWatchedSites } from './useWatchedSites';

export type ArrivalReminderState =
  | 'on'
  | 'no_site'
  | 'notifications_off'
  | 'notifications_denied'
  | 'no_background';

/** Undefined until the permissions are checked. */
export function useArrivalReminderState(): ArrivalReminderState | undefined {
  const sites = useWatchedSites();
  const { preferences } = usePreferences();
  const notifications = usePermission('notifications');
  const backgroundLocation = usePermission('backgroundLocation');

  if (!notifications.status || !backgroundLocation.status) {
    return undefined;
  }
  if (sites.length === 0) {
    return 'no_site';
  }
  if (!preferences.areNotificationsEnabled) {
    return 'notifications_off';
  }
  if (notifications.status !== 'granted') {
    return 'notifications_denied';
  }
  return backgroundLocation.status === 'granted' ? 'on' : 'no_background';
}
