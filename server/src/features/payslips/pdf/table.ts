import { sumBy } from '@muster/domain/collections/sum-by';
import type { LabelledValue, Table } from './content';
import {
  COLORS,
  CONTENT_BOTTOM,
  drawBand,
  drawRule,
  GAP,
  reserveHeight,
  startPage,
  STYLES,
  TEXT_LEFT,
  TEXT_RIGHT,
  TEXT_WIDTH,
} from './page';
import {
  drawLines,
  drawRightAlignedText,
  getLineHeight,
  measureText,
  wrapText,
  type TextStyle,
} from './text';

const ROW_PADDING = 3.5;
const HEADING_HEIGHT = getLineHeight(STYLES.strong) + 2 * ROW_PADDING;

type MeasuredRow = ReturnType<typeof measureRow>;

function measureRow(
  document: PDFKit.PDFDocument,
  { label, value }: LabelledValue,
  style: TextStyle,
) {
  const labelWidth = TEXT_WIDTH - measureText(document, value, style) - 2 * GAP;
  const labelLines = wrapText(document, label, style, labelWidth);
  const height = labelLines.length * getLineHeight(style) + 2 * ROW_PADDING;
  return { labelLines, value, style, height };
}

function drawRow(
  document: PDFKit.PDFDocument,
  { labelLines, value, style, height }: MeasuredRow,
  top: number,
): number {
  drawLines(document, labelLines, style, TEXT_LEFT, top + ROW_PADDING);
  drawRightAlignedText(document, value, style, TEXT_RIGHT, top + ROW_PADDING);
  return top + height;
}

function drawHeading(
  document: PDFKit.PDFDocument,
  label: string,
  top: number,
): number {
  const row = measureRow(document, { label, value: 'Amount' }, STYLES.strong);
  drawBand(document, top, row.height, COLORS.shade);
  return drawRow(document, row, top);
}

/** Repeats the heading on each page, and keeps the total with the last row. */
export function drawTable(
  document: PDFKit.PDFDocument,
  table: Table,
  top: number,
): number {
  const rows = table.rows.map(row => measureRow(document, row, STYLES.body));
  const totalRow = measureRow(document, table.total, STYLES.strong);
  const unbreakableGroups = [
    ...rows.slice(0, -1).map(row => [row]),
    [...rows.slice(-1), totalRow],
  ];

  let y = top;
  for (const [index, group] of unbreakableGroups.entries()) {
    const height = sumBy(group, row => row.height);
    if (index === 0) {
      y = reserveHeight(document, y, HEADING_HEIGHT + height);
      y = drawHeading(document, table.title, y);
    } else if (y + height > CONTENT_BOTTOM) {
      y = startPage(document);
      y = drawHeading(document, `${table.title} (continued)`, y);
    }
    for (const row of group) {
      y = drawRow(document, row, y);
      drawRule(document, y);
    }
  }
  return y;
}
