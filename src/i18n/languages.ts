export const LANGUAGES = ['en', 'hi', 'bn', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  es: 'Español',
};

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported language among BCP 47 `languageTags`. */
export function pickLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map(tag => tag.toLowerCase().split('-')[0]);
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
