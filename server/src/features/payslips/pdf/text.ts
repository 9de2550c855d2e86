import { sumBy } from '@muster/domain/collections/sum-by';
import { splitIntoRuns, type FontWeight } from './fonts';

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

export function measureText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
): number {
  return sumBy(splitIntoRuns(text, style.weight), run =>
    document.font(run.fontName, style.size).widthOfString(run.text),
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
      document.font(run.fontName, style.size).text(run.text, x, baseline, {
        baseline: 'alphabetic',
        lineBreak: false,
      });
    if (run.isIndic) {
      markActualText(document, run.text, drawRun);
    } else {
      drawRun();
    }
    x += document.widthOfString(run.text);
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
