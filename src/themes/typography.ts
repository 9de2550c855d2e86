import { scaleSize } from './scale';

export type FontWeight = 'regular' | 'medium' | 'bold';

/** Each weight is its own family: adding `fontWeight` breaks it on Android. */
export type Fonts = Record<FontWeight, string>;

/** Limits system text scaling for text that has no room to wrap. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;
export const FONT_SCALE_LIMIT = 2;

const MIN_FONT_SIZE = 12;

export function getFonts(language: string): Fonts {
  const family = language === 'bn' ? 'NotoSansBengali' : 'NotoSans';
  return {
    regular: `${family}-Regular`,
    medium: `${family}-Medium`,
    bold: `${family}-Bold`,
  };
}

export function createTypography(language: string) {
  const fonts = getFonts(language);
  // Devanagari and Bengali stack vowel signs above and below the letters.
  const lineHeightRatio = language === 'hi' || language === 'bn' ? 1.55 : 1.4;

  function createStyle(designSize: number, weight: FontWeight) {
    const fontSize = Math.max(MIN_FONT_SIZE, scaleSize(designSize));
    return {
      fontFamily: fonts[weight],
      fontSize,
      lineHeight: Math.round(fontSize * lineHeightRatio),
    };
  }

  return {
    caption: createStyle(12, 'regular'),
    body: createStyle(15, 'regular'),
    input: createStyle(16, 'regular'),
    section: createStyle(17, 'bold'),
    button: createStyle(19, 'medium'),
    title: createStyle(22, 'bold'),
    welcome: createStyle(26, 'bold'),
    headline: createStyle(34, 'bold'),
  };
}

export type Typography = ReturnType<typeof createTypography>;
