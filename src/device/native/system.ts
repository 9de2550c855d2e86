import { AccessibilityInfo, Appearance, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  getBatteryLevel,
  getBrand,
  getModel,
  getVersion,
} from 'react-native-device-info';
import { getLocales, getNumberFormatSettings } from 'react-native-localize';
import type { System } from '../system';

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  modelName: `${getBrand()} ${getModel()}`,

  getLanguageTags: () => getLocales().map(locale => locale.languageTag),

  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,

  async getBatteryPercent() {
    // An unknown level is -1 on iOS and can be 0 on Android.
    const level = await getBatteryLevel();
    return level > 0 ? Math.round(level * 100) : null;
  },

  watchScreenReader(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  openUrl: url => Linking.openURL(url),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
