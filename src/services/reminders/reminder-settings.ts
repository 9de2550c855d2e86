import type { Unsubscribe } from '../../device/types';
import { watchStore } from '../../redux/store';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';

/** An employee who is not approved cannot punch, and so gets no reminders. */
export function areRemindersEnabled({ profile, store }: Services): boolean {
  return (
    store.getState().preferences.areNotificationsEnabled &&
    profile.getProfile()?.onboarding_status === 'approved'
  );
}

/** Reports changes of the notification toggle and of the language. */
export function onNotificationSettingsChange(
  { i18n, store }: Services,
  listener: () => void,
): Unsubscribe {
  i18n.on('languageChanged', listener);
  return combineSubscriptions([
    () => i18n.off('languageChanged', listener),
    watchStore(
      store,
      state => state.preferences.areNotificationsEnabled,
      listener,
    ),
  ]);
}
