/** A workbook's numeric cell: its exact value, and the text that it shows. */
interface NumberCell {
  value: number;
  text: string;
}

/** Trimmed text or a number. A date or time cell arrives as ISO 8601 text. */
export type Cell = string | NumberCell;

export interface Row {
  /** Starts at 1, as in a spreadsheet. */
  number: number;
  cells: Cell[];
}

export interface Column {
  index: number;
  /** Empty when the column has none. */
  heading: string;
}

/** Both ends are inclusive. */
export interface MergedRange {
  firstRowNumber: number;
  lastRowNumber: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  isHidden: boolean;
  /** Only the rows that hold something. */
  rows: Row[];
  /** A workbook's. `rows` repeat a merged cell down its first column. */
  mergedRanges?: MergedRange[];
  /** The CSV row at which an unbalanced quote made the rest unreadable. */
  misquotedRowNumber?: number;
  /** Set when a CSV file's bytes do not determine its encoding. */
  assumedEncoding?: string;
}

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED_FORMULA = '#UNCALCULATED!';

const PLACEHOLDER = /^(|[-–—]+|n\/a|n\.a\.?|null|nil|none)$/i;

/** Thrown by a value's parser. The message is shown beside the row and column. */
export class CellError extends Error {}

export function getCell(row: Row, column: Column | undefined): Cell {
  return (column && row.cells[column.index]) ?? '';
}

export function getText(cell: Cell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

/** "NA" must be upper case, because "Na" is a surname. */
export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && (cell === 'NA' || PLACEHOLDER.test(cell));
}

export function quoteCell(cell: Cell): string {
  const maxLength = 60;
  const text = getText(cell);
  return `"${text.slice(0, maxLength)}${text.length > maxLength ? '…' : ''}"`;
}

function toColumnLetters(index: number): string {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const prefixIndex = Math.floor(index / letters.length) - 1;
  const prefix = prefixIndex < 0 ? '' : toColumnLetters(prefixIndex);
  return prefix + letters.charAt(index % letters.length);
}

export function getColumnName({ heading, index }: Column): string {
  return heading || `Column ${toColumnLetters(index)}`;
}

/** Drops case, spacing, punctuation and Latin accents: "E-mail " is "email". */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}
