import { yearQuerySchema } from '@muster/domain/api/fields';
import {
  readCommaNotation,
  readPointNotation,
} from '@muster/domain/money/typed-amount';
import { normalizeDigits } from '@muster/domain/text/digits';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { createNotationParser, type Readings } from './notation';

/** The digits that a spreadsheet keeps. Any beyond them are binary noise. */
const SPREADSHEET_PRECISION = 15;

const NEGATIVE_NUMBER = /^[-−](.+)|^\((.+)\)$|^(.+)-$/;

/** A number with at most a unit beside it, or a formula's error. Not a phone or ID number. */
export const QUANTITY_TEXT =
  /^#|^(?!\p{L}\d|\+\d\d? |\+?\d{10}|\d{4,} \d)[^\p{N} ]{0,3} ?[-(]?\p{N}[\p{N}.,'’ ]*\P{N}{0,5}$/u;

const CLOCK_DURATION = /^(\d+):([0-5]\d)(?::00)?$/;
const WORDED_DURATION =
  /^(\d+) ?(?:h|hrs?|hours?)(?: ?([0-5]?\d) ?(?:m|mins?)?)?$/i;

const plainFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 9,
});

interface NumberOptions {
  /** Removes what may surround the digits, such as a currency symbol. */
  stripUnit?(text: string): string;
  /** Reads a text such as "1,250" when no other number settles the notation. */
  readAmbiguousText?(text: string): string | undefined;
}

function readNumberText(text: string): Readings {
  const sign = NEGATIVE_NUMBER.test(text) ? '-' : '';
  const digits = normalizeDigits(text.normalize('NFKC'))
    .replace(NEGATIVE_NUMBER, '$1$2$3')
    .replace(/['’]|^\+/g, ' ')
    .trim();
  const point = readPointNotation(digits);
  const comma = readCommaNotation(digits);
  return { point: point && sign + point, comma: comma && sign + comma };
}

/** Returns a parser to a signed decimal string for `cells`, which share one notation. */
export function createNumberParser(
  cells: Cell[],
  { stripUnit = text => text, readAmbiguousText }: NumberOptions = {},
): (cell: Cell) => string {
  const texts = cells.filter(cell => typeof cell === 'string');
  const parseText = createNotationParser([...new Set(texts)].map(stripUnit), {
    descriptions: {
      point: 'numbers, which are written like 1,234.50',
      comma: 'numbers, which are written like 1.234,50',
    },
    readText: readNumberText,
    resolveAmbiguity(text, reason) {
      const decimal = readAmbiguousText?.(text);
      if (!decimal) {
        throw new CellError(
          `${reason} Remove the thousands separator, or add a 0 to the decimals.`,
        );
      }
      return decimal;
    },
  });

  return cell => {
    const decimal =
      typeof cell === 'string'
        ? parseText(stripUnit(cell))
        : plainFormat.format(+cell.value.toPrecision(SPREADSHEET_PRECISION));
    if (!decimal || getText(cell).endsWith('%')) {
      throw new CellError(`${quoteCell(cell)} is not a number.`);
    }
    return decimal;
  };
}

/** Reads "6:40" or "6h 40m" as 6.67. Two decimals identify every minute. */
export function findDurationHours(cell: Cell): number | undefined {
  const text = normalizeDigits(getText(cell));
  const [, hours, minutes = 0] =
    CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text) ?? [];
  const duration = Number(hours) + Number(minutes) / 60;
  return hours ? Number(duration.toFixed(2)) : undefined;
}

export function parseYear(cell: Cell): number {
  const value = typeof cell === 'string' ? normalizeDigits(cell) : cell.value;
  const year = yearQuerySchema.safeParse(value).data;
  if (!year) {
    throw new CellError(`${quoteCell(cell)} is not a year such as 2027.`);
  }
  return year;
}
