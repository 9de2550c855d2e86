import type { ImportQuestion } from '@muster/domain/imports/schemas';

/** Trimmed text, or a number with the text that it shows. Dates and times are ISO 8601 text. */
export type Cell = string | { value: number; text: string };

export interface SheetRow {
  /** Starts at 1, as in a spreadsheet. */
  number: number;
  /** A merged cell is repeated in each of its rows, in its first column. */
  cells: Cell[];
  mergedRanges?: { firstIndex: number; lastIndex: number; rowCount: number }[];
}

export interface Sheet {
  /** Null unless the file is a workbook. */
  name: string | null;
  isHidden?: boolean;
  /** Only the rows that hold something. */
  rows: SheetRow[];
}

/** Throws a `CellError` for a cell that it cannot read. */
export type CellParser<Value> = (cell: Cell) => Value;

/** The message is shown beside the row and column. */
export class CellError extends Error {
  constructor(
    message?: string,
    readonly question?: ImportQuestion,
  ) {
    super(message);
  }
}

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED_FORMULA = '#UNCALCULATED!';

const PLACEHOLDER = /^(|[-–—]+|n\/a|n\.a\.?|null|nil|none)$/i;

/** Returns undefined if `parse` throws a `CellError`. */
export function tryParse<Value>(
  parse: () => Value,
  onError?: (error: CellError) => void,
): Value | undefined {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof CellError)) {
      throw error;
    }
    onError?.(error);
    return undefined;
  }
}

export function getText(cell: Cell = ''): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function listTexts(row: SheetRow | undefined): string[] {
  return [...(row?.cells ?? [])].map(getText);
}

/** "NA" must be upper case, because "Na" is a surname. */
export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && (cell === 'NA' || PLACEHOLDER.test(cell));
}

export function findMergedRange(row: SheetRow | undefined, index: number) {
  return row?.mergedRanges?.find(
    range => range.firstIndex <= index && index <= range.lastIndex,
  );
}

export function quoteCell(cell: Cell): string {
  const maxLength = 60;
  const text = getText(cell);
  return `"${text.slice(0, maxLength)}${text.length > maxLength ? '…' : ''}"`;
}
