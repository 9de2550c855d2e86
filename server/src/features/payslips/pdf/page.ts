import type { TextStyle } from './text';

// A4, in points.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 68;
/** The edges of text, which is inset from the rules and shaded boxes. */
export const TEXT_LEFT = MARGIN + 10;
export const TEXT_RIGHT = PAGE_WIDTH - TEXT_LEFT;
export const TEXT_WIDTH = TEXT_RIGHT - TEXT_LEFT;
export const GAP = 16;
/** Leaves room for the running header of the pages after the first. */
const CONTINUATION_TOP = 72;

export const COLORS = {
  text: '#111111',
  muted: '#5F5F5F',
  accent: '#256B29',
  accentTint: '#EAF6EB',
  shade: '#F1F1F1',
  rule: '#DADADA',
};

export const STYLES = {
  company: { size: 18, weight: 'Bold', color: COLORS.text },
  title: { size: 12, weight: 'Bold', color: COLORS.accent },
  figure: { size: 16, weight: 'Bold', color: COLORS.text },
  strong: { size: 10, weight: 'Bold', color: COLORS.text },
  body: { size: 10, weight: 'Regular', color: COLORS.text },
  caption: { size: 8, weight: 'Regular', color: COLORS.muted },
} satisfies Record<string, TextStyle>;

/** Returns the y coordinate at which the new page's content starts. */
export function startPage(document: PDFKit.PDFDocument): number {
  document.addPage();
  return CONTINUATION_TOP;
}

/** Returns `top`, or the top of a new page when `height` does not fit below it. */
export function reserveHeight(
  document: PDFKit.PDFDocument,
  top: number,
  height: number,
): number {
  return top + height > CONTENT_BOTTOM ? startPage(document) : top;
}

export function drawBand(
  document: PDFKit.PDFDocument,
  top: number,
  height: number,
  color: string,
): void {
  document.rect(MARGIN, top, CONTENT_WIDTH, height).fill(color);
}

export function drawRule(document: PDFKit.PDFDocument, top: number): void {
  drawBand(document, top, 0.5, COLORS.rule);
}
