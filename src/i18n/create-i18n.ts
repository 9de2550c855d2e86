// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { DEFAULT_LANGUAGE, type Language } from './languages';
import { NAMESPACES, RESOURCES } from './resources';

/** The returned instance is ready at once, since all resources are bundled. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // Native text views do not parse markup.
    interpolation: { escapeValue: false },
  });
  // Spanish writes a month in lower case inside a sentence.
  i18n.services.formatter?.add('lowercase', (value: string) =>
    value.toLowerCase(),
  );
  return i18n;
}
