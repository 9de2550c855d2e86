import { amountSchema } from '@muster/domain/money/amount';
import { fromMinorUnits } from '@muster/domain/money/arithmetic';
import { getDecimalCount } from '@muster/domain/money/currency';
import { formatMoney } from '@muster/domain/money/format';
import { parseTypedAmount } from '@muster/domain/money/typed-amount';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { createNumberParser } from './numbers';
import { validateValue } from './text';

const EXACT_DECIMAL_COUNT = 9;

/** One rupee, dollar or the like as an exact value, which keeps a formula's long decimals. */
export const MAJOR_UNIT = BigInt(10 ** EXACT_DECIMAL_COUNT);

const CURRENCY_MARK = /[\p{L}\p{Sc}?]+[./]?/gu;
/** Narrower, because a number format can add other letters, such as "Dr". */
const FORMATTED_CURRENCY = /\p{Sc}|[A-Z]{3}/u;

function toExactValue(decimal: string): bigint {
  const [integer, fraction = ''] = decimal.split('.');
  const decimals = fraction.padEnd(EXACT_DECIMAL_COUNT, '0');
  return BigInt(integer + decimals.slice(0, EXACT_DECIMAL_COUNT));
}

/** Rounds half away from zero. */
export function toMinorUnits(exactValue: bigint, currency: string): bigint {
  const minorUnit = MAJOR_UNIT / BigInt(10 ** getDecimalCount(currency));
  const half = exactValue < 0n ? -minorUnit / 2n : minorUnit / 2n;
  return (exactValue + half) / minorUnit;
}

/** Throws a `CellError` unless the result can be a payslip's line. */
export function toAmount(exactValue: bigint, currency: string): string {
  const amount = fromMinorUnits(toMinorUnits(exactValue, currency), currency);
  if (amount.startsWith('-')) {
    throw new CellError(`${amount} is negative. Only 0 or more is accepted.`);
  }
  return validateValue(amountSchema, amount);
}

function toMarkKey(mark: string): string {
  return mark.toUpperCase().replace(/[^\p{L}\p{Sc}?]/gu, '');
}

function listCurrencyMarks(currency: string): string[] {
  const narrowFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return [
    currency,
    formatMoney('0', currency),
    narrowFormat.format(0),
    // What a spreadsheet saves for a symbol that Windows-1252 lacks.
    '?',
    ...(currency === 'INR' ? ['Rs', '₨'] : []),
  ].map(toMarkKey);
}

/** Returns the parser to exact values for `cells`, which share one currency and notation. */
export function createAmountParser(cells: Cell[], currency: string) {
  const marks = listCurrencyMarks(currency);
  const groupsWithComma = formatMoney('1000', currency).includes('1,000');
  const stripUnit = (text: string) =>
    text
      .replace(/\/-$/, '')
      .replace(CURRENCY_MARK, mark =>
        marks.includes(toMarkKey(mark)) ? ' ' : mark,
      )
      .trim()
      // An accounting format shows zero as a dash after the symbol.
      .replace(/^-$/, '0');
  const parseNumber = createNumberParser(cells, {
    stripUnit,
    readAmbiguousText: text =>
      parseTypedAmount(text, groupsWithComma ? '.' : ',', currency),
  });

  return (cell: Cell): bigint => {
    const foreignMark =
      typeof cell === 'string' ? CURRENCY_MARK : FORMATTED_CURRENCY;
    if (stripUnit(getText(cell)).match(foreignMark)) {
      throw new CellError(
        `${quoteCell(cell)} is not an amount in ${currency}.`,
      );
    }
    return toExactValue(parseNumber(cell));
  };
}
