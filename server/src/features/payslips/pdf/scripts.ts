import { BASE_FAMILY } from './fonts';

/** Each is both a Unicode script and, after "Noto Sans", a font family. */
const SCRIPTS_WITH_OWN_FAMILY = [
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Meetei Mayek',
  'Ol Chiki',
  'Oriya',
  'Tamil',
  'Telugu',
  'Arabic',
  'Thai',
];

/** A family also has the punctuation that its script uses. */
const FAMILY_PATTERNS = SCRIPTS_WITH_OWN_FAMILY.map(script => ({
  family: `${BASE_FAMILY} ${script}`,
  pattern: new RegExp(
    `\\p{Script_Extensions=${script.replace(' ', '_')}}`,
    'u',
  ),
}));

/** The blocks from Devanagari to Thai, and Meetei Mayek. */
export const BRAHMIC_CHARACTER = /[\u0900-\u0e7f\uabc0-\uabff]/;

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;

/** The three languages draw some Han characters differently, and `text` hints at its own. */
function listCjkRegions(text: string): string[] {
  if (KANA.test(text)) {
    return ['JP', 'SC', 'KR'];
  }
  return HANGUL.test(text) ? ['KR', 'SC', 'JP'] : ['SC', 'JP', 'KR'];
}

/**
 * The families to try, in order, for a `character` of `text` that `BASE_FAMILY`
 * lacks. The CJK families also have the full-width forms and common symbols.
 */
export function listFallbackFamilies(
  character: string,
  text: string,
): string[] {
  return [
    ...FAMILY_PATTERNS.filter(({ pattern }) => pattern.test(character)).map(
      ({ family }) => family,
    ),
    ...listCjkRegions(text).map(region => `${BASE_FAMILY} ${region}`),
  ];
}
