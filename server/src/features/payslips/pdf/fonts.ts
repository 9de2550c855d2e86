import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create as parseFont } from 'fontkit';
import { SERVER_DIRECTORY } from '../../../paths';

export type FontWeight = 'Regular' | 'Bold';

interface TextRun {
  text: string;
  fontName: string;
  /** Shaping reorders such a run's glyphs, so they no longer spell `text`. */
  isIndic: boolean;
}

const FONT_DIRECTORY = join(SERVER_DIRECTORY, '../assets/fonts');

// Parsed once for each thread: parsing costs more than rendering a payslip.
const FONTS = [
  'NotoSans-Regular',
  'NotoSans-Bold',
  'NotoSansBengali-Regular',
  'NotoSansBengali-Bold',
].map(name => ({
  name,
  font: parseFont(readFileSync(join(FONT_DIRECTORY, `${name}.ttf`))),
}));

const SCRIPT_RUN =
  /(?<bengali>(?:\p{sc=Bengali}[\p{Join_Control} ]*)+)|(?<devanagari>(?:\p{sc=Devanagari}[\p{Join_Control} ]*)+)|[^\p{sc=Bengali}\p{sc=Devanagari}]+/gu;

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const { name, font } of FONTS) {
    // @ts-expect-error pdfkit accepts a fontkit font, but @types/pdfkit omits it.
    document.registerFont(name, font);
  }
}

/**
 * pdfkit has no font fallback, and shapes each word by the rules of its first
 * script, so mixed text is drawn one script at a time.
 */
export function splitIntoRuns(text: string, weight: FontWeight): TextRun[] {
  return [...text.matchAll(SCRIPT_RUN)].map(match => {
    const { bengali, devanagari } = match.groups ?? {};
    return {
      text: match[0],
      fontName: `${bengali ? 'NotoSansBengali' : 'NotoSans'}-${weight}`,
      isIndic: Boolean(bengali ?? devanagari),
    };
  });
}
