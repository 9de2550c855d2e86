/** Each section is drawn from `top`, and returns the y coordinate below it. */

import { splitIntoBatches } from '../../../core/split-into-batches';
import type { LabelledValue, PayslipContent } from './content';
import {
  COLORS,
  CONTENT_BOTTOM,
  drawBand,
  drawRule,
  GAP,
  MARGIN,
  reserveHeight,
  STYLES,
  TEXT_LEFT,
  TEXT_RIGHT,
  TEXT_WIDTH,
} from './page';
import {
  drawLines,
  drawRightAlignedText,
  drawText,
  getLineHeight,
  wrapText,
} from './text';

const GRID_COLUMN_COUNT = 3;
const GRID_COLUMN_PITCH = (TEXT_WIDTH + GAP) / GRID_COLUMN_COUNT;
const PADDING = 8;

export function drawLetterhead(
  document: PDFKit.PDFDocument,
  { companyName, title }: PayslipContent,
  top: number,
): number {
  const nameLines = wrapText(document, companyName, STYLES.company, TEXT_WIDTH);
  let y = drawLines(document, nameLines, STYLES.company, TEXT_LEFT, top);
  y = drawLines(document, [title], STYLES.title, TEXT_LEFT, y) + PADDING;
  drawBand(document, y, 1.5, COLORS.accent);
  return y;
}

function measureGridCell(
  document: PDFKit.PDFDocument,
  { label, value }: LabelledValue,
) {
  const { caption, body } = STYLES;
  const width = GRID_COLUMN_PITCH - GAP;
  const labelLines = wrapText(document, label, caption, width);
  const valueLines = wrapText(document, value, body, width);
  const height =
    labelLines.length * getLineHeight(caption) +
    valueLines.length * getLineHeight(body);
  return { labelLines, valueLines, height };
}

export function drawGrid(
  document: PDFKit.PDFDocument,
  cells: LabelledValue[],
  top: number,
): number {
  let bottom = top - PADDING;
  for (const rowCells of splitIntoBatches(cells, GRID_COLUMN_COUNT)) {
    const row = rowCells.map(cell => measureGridCell(document, cell));
    const height = Math.max(...row.map(cell => cell.height));
    const rowTop = reserveHeight(document, bottom + PADDING, height);
    for (const [columnIndex, { labelLines, valueLines }] of row.entries()) {
      const left = TEXT_LEFT + columnIndex * GRID_COLUMN_PITCH;
      const y = drawLines(document, labelLines, STYLES.caption, left, rowTop);
      drawLines(document, valueLines, STYLES.body, left, y);
    }
    bottom = rowTop + height;
  }
  return bottom;
}

export function drawNetPay(
  document: PDFKit.PDFDocument,
  { netPay, netPayInWords }: PayslipContent,
  top: number,
): number {
  const { figure, body } = STYLES;
  const wordLines = wrapText(document, netPayInWords, body, TEXT_WIDTH);
  const height =
    getLineHeight(figure) +
    wordLines.length * getLineHeight(body) +
    2 * PADDING;
  const bandTop = reserveHeight(document, top, height);
  const textTop = bandTop + PADDING;

  drawBand(document, bandTop, height, COLORS.accentTint);
  const wordsTop = drawLines(
    document,
    [netPay.label],
    figure,
    TEXT_LEFT,
    textTop,
  );
  drawRightAlignedText(document, netPay.value, figure, TEXT_RIGHT, textTop);
  drawLines(document, wordLines, body, TEXT_LEFT, wordsTop);
  return bandTop + height;
}

export function drawYearToDate(
  document: PDFKit.PDFDocument,
  { yearToDateTitle, yearToDateTotals }: PayslipContent,
  top: number,
): number {
  const titleHeight = getLineHeight(STYLES.strong) + PADDING / 2;
  const gridHeight = getLineHeight(STYLES.caption) + getLineHeight(STYLES.body);
  const y = reserveHeight(document, top, titleHeight + gridHeight);
  drawText(document, yearToDateTitle, STYLES.strong, TEXT_LEFT, y);
  return drawGrid(document, yearToDateTotals, y + titleHeight);
}

/** Runs last, when the number of pages is known. */
export function drawHeadersAndFooters(
  document: PDFKit.PDFDocument,
  { title, employeeName, footnote }: PayslipContent,
): void {
  const { caption } = STYLES;
  const pageCount = document.bufferedPageRange().count;
  const headerLines = wrapText(
    document,
    `${title} · ${employeeName}`,
    caption,
    TEXT_WIDTH,
  );
  const footerTop = CONTENT_BOTTOM + GAP + PADDING;

  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    if (index > 0) {
      drawLines(document, headerLines, caption, TEXT_LEFT, MARGIN - PADDING);
    }
    const pageLabel = `Page ${index + 1} of ${pageCount}`;
    drawRule(document, footerTop - PADDING);
    drawText(document, footnote, caption, TEXT_LEFT, footerTop);
    drawRightAlignedText(document, pageLabel, caption, TEXT_RIGHT, footerTop);
  }
}
