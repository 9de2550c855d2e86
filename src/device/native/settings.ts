import Config from 'react-native-config';

const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** react-native-config only warns about a missing .env file, so this throws. */
export function getServerUrl(): string {
  const url = Config.SERVER_URL?.trim() ?? '';
  if (!HTTP_URL_PATTERN.test(url)) {
    throw new Error(
      `SERVER_URL must be an HTTP or HTTPS URL, but is "${url}". Set it in the .env file of this build (see .env.example) and rebuild.`,
    );
  }
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(
      `SERVER_URL must use HTTPS in a release build, but is "${url}".`,
    );
  }
  return url.replace(/\/+$/, '');
}
