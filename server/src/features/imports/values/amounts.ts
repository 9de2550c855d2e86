import { amountSchema } from '@muster/domain/money/amount';
import { fromMinorUnits } from '@muster/domain/money/arithmetic';
import { getDecimalCount } from '@muster/domain/money/currency';
import { formatMoney } from '@muster/domain/money/format';
import { parseTypedAmount } from '@muster/domain/money/typed-amount';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import type { CellParser } from '../sheet/table';
import { createNumberParser } from './numbers';
import { validateValue } from './text';

const EXACT_DECIMAL_COUNT = 9;

const CURRENCY_MARK = /[\p{L}\p{Sc}?]+[./]?/gu;
/** Narrower, because a number format can add other letters, such as "Dr". */
const FORMATTED_CURRENCY = /\p{Sc}|[A-Z]{3}/u;

export interface ImportedAmount {
  /** Rounded half-up to the currency's minor unit. */
  amount: string;
  /** Before rounding, scaled by 10 to the power of `EXACT_DECIMAL_COUNT`. */
  exactValue: bigint;
}

function toExactValue(decimal: string): bigint {
  const [integer, fraction = ''] = decimal.split('.');
  return BigInt(
    integer +
      fraction.padEnd(EXACT_DECIMAL_COUNT, '0').slice(0, EXACT_DECIMAL_COUNT),
  );
}

export function roundExactValue(exactValue: bigint, currency: string): string {
  const minorUnit = BigInt(
    10 ** (EXACT_DECIMAL_COUNT - getDecimalCount(currency)),
  );
  return fromMinorUnits((exactValue + minorUnit / 2n) / minorUnit, currency);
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

/** Returns the parser for `cells`, which share one currency and one notation. */
export function createAmountParser(
  cells: Cell[],
  currency: string,
): CellParser<ImportedAmount> {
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
    resolveAmbiguity: text =>
      parseTypedAmount(text, groupsWithComma ? '.' : ',', currency),
  });

  return cell => {
    const foreignMark =
      typeof cell === 'string' ? CURRENCY_MARK : FORMATTED_CURRENCY;
    if (stripUnit(getText(cell)).match(foreignMark)) {
      throw new CellError(
        `${quoteCell(cell)} is not an amount in ${currency}.`,
      );
    }
    const exactValue = toExactValue(parseNumber(cell));
    const amount = roundExactValue(exactValue, currency);
    return { amount: validateValue(amountSchema, amount), exactValue };
  };
}
