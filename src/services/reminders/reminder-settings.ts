import { getCompanyDate } from '@muster/domain/company/zone-history';
import { hasLeft } from '@muster/domain/employees/employment';
import type { Unsubscribe } from '../../device/types';
import { watchStore } from '../../redux/store';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';

/** A leaver, or an employee who is not approved, cannot punch and gets no reminders. */
export function areRemindersEnabled(services: Services): boolean {
  const { clock, store } = services;
  const profile = services.offlineStore.getProfile();
  return (
    store.getState().preferences.areNotificationsEnabled &&
    profile?.onboarding_status === 'approved' &&
    !hasLeft(profile.left_on, getCompanyDate(profile.company, clock.now()))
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
