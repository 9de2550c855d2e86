import Config from 'react-native-config';

const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;
const PAGE_URL_PATTERN = /^https?:\/\/[^\s/?#]\S*$/;

/** react-native-config only warns about a missing .env file, so this throws. */
function readUrlSetting(name: string, pattern: RegExp): string {
  const url = Config[name]?.trim() ?? '';
  if (!pattern.test(url)) {
    throw new Error(
      `${name} must be an HTTP or HTTPS URL, but is "${url}". Set it in the .env file of this build (see .env.example) and rebuild.`,
    );
  }
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(
      `${name} must use HTTPS in a release build, but is "${url}".`,
    );
  }
  return url;
}

export function getServerUrl(): string {
  return readUrlSetting('SERVER_URL', BASE_URL_PATTERN).replace(/\/+$/, '');
}

/** Optional in a debug build. */
export function getPrivacyPolicyUrl(): string | null {
  return __DEV__ && !Config.PRIVACY_POLICY_URL
    ? null
    : readUrlSetting('PRIVACY_POLICY_URL', PAGE_URL_PATTERN);
}
