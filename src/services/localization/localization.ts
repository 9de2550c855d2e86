import type { Device } from '../../device/device';
import { createI18n } from '../../i18n/create-i18n';
import { pickLanguage } from '../../i18n/languages';
import { watchStore, type Store } from '../../redux/store';
import { combineSubscriptions, onForeground } from '../events/subscriptions';

/** Keeps i18next on the preferred language, or on the phone's without one. */
export function createLocalization(device: Device, store: Store) {
  const getLanguage = () =>
    store.getState().preferences.language ??
    pickLanguage(device.system.getLanguageTags());
  const i18n = createI18n(getLanguage());

  function applyLanguage(): void {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  }

  return {
    i18n,
    start: () =>
      combineSubscriptions([
        watchStore(store, state => state.preferences.language, applyLanguage),
        onForeground(device, applyLanguage),
      ]),
  };
}
