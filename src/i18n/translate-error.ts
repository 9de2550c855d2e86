import type { i18n as I18n } from 'i18next';
import { NAMESPACES } from './resources';

/**
 * Looks up `errors.<code>` in every namespace. An unknown or missing `code`
 * yields `fallback`, which defaults to a generic message.
 */
export function translateErrorCode(
  i18n: I18n,
  code: string | undefined,
  fallback: string = i18n.t('errors.unknown'),
): string {
  return code === undefined
    ? fallback
    : i18n.t(`errors.${code}`, { ns: NAMESPACES, defaultValue: fallback });
}
