import {
  readCommaNotation,
  readPointNotation,
} from '@muster/domain/money/typed-amount';
import { normalizeDigits } from '@muster/domain/text/digits';
import { CellError, quoteCell, type Cell } from '../sheet/cells';

/** The digits that a spreadsheet keeps. Any beyond them are binary noise. */
const SPREADSHEET_PRECISION = 15;

const plainFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 9,
});

const NOTATION_EXAMPLES = { point: '1,234.50', comma: '1.234,50' };

type Notation = keyof typeof NOTATION_EXAMPLES;

interface NumberOptions {
  /** Removes what may surround the digits, such as a currency symbol. */
  stripUnit?(text: string): string;
  /** Reads a text such as "1,250" when no other number settles the notation. */
  resolveAmbiguity?(text: string): string | undefined;
}

function readNumberText(text: string): Record<Notation, string | undefined> {
  const digits = normalizeDigits(text.normalize('NFKC'))
    .replace(/['’]/g, ' ')
    .replace(/^\+/, '')
    .trim();
  return { point: readPointNotation(digits), comma: readCommaNotation(digits) };
}

/** The notation of most numbers that are valid in one notation only. */
function inferNotation(texts: string[]): Notation | undefined {
  const counts = { point: 0, comma: 0 };
  for (const text of texts) {
    const { point, comma } = readNumberText(text);
    if (Boolean(point) !== Boolean(comma)) {
      counts[point ? 'point' : 'comma']++;
    }
  }
  if (counts.point + counts.comma === 0) {
    return undefined;
  }
  return counts.point >= counts.comma ? 'point' : 'comma';
}

function createNegativeError(cell: Cell): CellError {
  return new CellError(
    `${quoteCell(cell)} is negative. Only 0 or more is accepted.`,
  );
}

function parseNumberCell(cell: Exclude<Cell, string>): string {
  const decimal = plainFormat.format(
    Number(Math.abs(cell.value).toPrecision(SPREADSHEET_PRECISION)),
  );
  if (cell.value < 0 && decimal !== '0') {
    throw createNegativeError(cell);
  }
  if (cell.text.endsWith('%')) {
    throw new CellError(`${quoteCell(cell)} is a percentage, not a number.`);
  }
  return decimal;
}

/** Returns a parser to a decimal string for `cells`, which share one notation. */
export function createNumberParser(
  cells: Cell[],
  { stripUnit = text => text, resolveAmbiguity }: NumberOptions = {},
): (cell: Cell) => string {
  const notation = inferNotation(
    cells.filter(cell => typeof cell === 'string').map(stripUnit),
  );

  return cell => {
    if (typeof cell !== 'string') {
      return parseNumberCell(cell);
    }
    const text = stripUnit(cell);
    if (/^[-−(] ?\d|\d-$/.test(text)) {
      throw createNegativeError(cell);
    }
    const readings = readNumberText(text);
    const { point, comma } = readings;
    if (!point && !comma) {
      throw new CellError(`${quoteCell(cell)} is not a number.`);
    }
    if (point && point === comma) {
      return point;
    }
    const decimal = notation ? readings[notation] : resolveAmbiguity?.(text);
    if (!decimal) {
      throw new CellError(
        notation
          ? `${quoteCell(cell)} does not match the file's other numbers, which are written like ${NOTATION_EXAMPLES[notation]}.`
          : `${quoteCell(cell)} could be ${point} or ${comma}. Remove the thousands separator, or add a 0 to the decimals.`,
      );
    }
    return decimal;
  };
}
