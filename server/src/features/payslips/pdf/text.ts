import { sumBy } from '@muster/domain/collections/sum-by';
import { applyFont, type FontWeight } from './fonts';
import { splitIntoRuns, type TextRun } from './text-runs';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

const LINE_HEIGHT_RATIO = 1.5;
const BASELINE_RATIO = 1.1;

const graphemeSegmenter = new Intl.Segmenter('en');

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_RATIO;
}

/** Without `features`, pdfkit caches each word's layout and places the words from the left. */
function getLayoutOptions({ bidiLevel }: TextRun): PDFKit.Mixins.TextOptions {
  return bidiLevel > 0 ? { features: [] } : {};
}

export function measureText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
): number {
  return sumBy(splitIntoRuns(text, style.weight), run =>
    applyFont(document, run.family, style).widthOfString(
      run.layoutText,
      getLayoutOptions(run),
    ),
  );
}

/** Breaks between words, and between graphemes in a word wider than `maxWidth`. */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const isTooWide = (candidate: string) =>
    measureText(document, candidate.trimEnd(), style) > maxWidth;
  const fragments = text
    .replace(/[\p{Cc}\p{Zl}\p{Zp} ]+/gu, ' ')
    .split(/(?<= )/)
    .flatMap(word =>
      isTooWide(word)
        ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
        : word,
    );

  const lines: string[] = [];
  let line = '';
  for (const fragment of fragments) {
    if (line && isTooWide(line + fragment)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += fragment;
  }
  return [...lines, line];
}

/**
 * Gives search, copy and screen readers `text` in its logical order. Poppler
 * positions the span with the matrix at its end, so it ends with the y axis
 * flipped, as it is while pdfkit writes glyphs.
 */
function markActualText(
  document: PDFKit.PDFDocument,
  text: string,
  drawGlyphs: () => void,
): void {
  const flipYAxis = () =>
    document.transform(1, 0, 0, -1, 0, document.page.height);
  document.markContent('Span', { actual: text });
  drawGlyphs();
  flipYAxis();
  document.endMarkedContent();
  flipYAxis();
}

export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  left: number,
  top: number,
): void {
  const baseline = top + style.size * BASELINE_RATIO;
  let x = left;
  document.fillColor(style.color);
  for (const run of splitIntoRuns(text, style.weight)) {
    const drawRun = () =>
      applyFont(document, run.family, style).text(run.layoutText, x, baseline, {
        ...getLayoutOptions(run),
        baseline: 'alphabetic',
        lineBreak: false,
      });
    if (run.isBrahmic) {
      markActualText(document, run.text, drawRun);
    } else {
      drawRun();
    }
    x += document.widthOfString(run.layoutText, getLayoutOptions(run));
  }
}

export function drawRightAlignedText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  right: number,
  top: number,
): void {
  const left = right - measureText(document, text, style);
  drawText(document, text, style, left, top);
}

/** Returns the y coordinate below the last line. */
export function drawLines(
  document: PDFKit.PDFDocument,
  lines: string[],
  style: TextStyle,
  left: number,
  top: number,
): number {
  const lineHeight = getLineHeight(style);
  lines.forEach((line, index) =>
    drawText(document, line, style, left, top + index * lineHeight),
  );
  return top + lines.length * lineHeight;
}
