import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { create as parseFont, type Font } from 'fontkit';
import { SERVER_DIRECTORY } from '../../../paths';

export type FontWeight = 'Regular' | 'Bold';

/** Has Latin, Greek, Cyrillic and Devanagari. */
export const BASE_FAMILY = 'Noto Sans';

/** The app bundles these. Every other family is a package of the server alone. */
const APP_FAMILIES = [BASE_FAMILY, 'Noto Sans Bengali'];
const APP_FONT_DIRECTORY = join(SERVER_DIRECTORY, '../assets/fonts');
const PACKAGE_WEIGHTS = { Regular: '400Regular', Bold: '700Bold' };

// Parsed once for each thread, on first use: parsing costs more than rendering
// a payslip, and a Chinese font takes 10 MB.
const fontsByName = new Map<string, Font>();

function getFontPath(family: string, weight: FontWeight): string {
  const fileStem = family.replaceAll(' ', '');
  if (APP_FAMILIES.includes(family)) {
    return join(APP_FONT_DIRECTORY, `${fileStem}-${weight}.ttf`);
  }
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const style = PACKAGE_WEIGHTS[weight];
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${packageName}/${style}/${fileStem}_${style}.ttf`,
  );
}

function loadFont(family: string, weight: FontWeight): Font {
  const name = `${family} ${weight}`;
  const font =
    fontsByName.get(name) ??
    (parseFont(readFileSync(getFontPath(family, weight))) as Font);
  fontsByName.set(name, font);
  return font;
}

export function hasGlyph(
  family: string,
  weight: FontWeight,
  character: string,
): boolean {
  return loadFont(family, weight).hasGlyphForCodePoint(
    character.codePointAt(0) ?? 0,
  );
}

export function applyFont(
  document: PDFKit.PDFDocument,
  family: string,
  { weight, size }: { weight: FontWeight; size: number },
): PDFKit.PDFDocument {
  const name = `${family} ${weight}`;
  // @ts-expect-error pdfkit accepts a fontkit font, but @types/pdfkit omits it.
  document.registerFont(name, loadFont(family, weight));
  return document.font(name, size);
}
