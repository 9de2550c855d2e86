import { normalizeDigits } from '../text/digits';
import { removeInvisibleMarks } from '../text/invisible-marks';
import { getDecimalCount } from './currency';
import { getCurrencySymbol } from './format';

const GROUP_SIZE = 3;

// Digits that are ungrouped, or grouped in thousands or lakhs, then decimals.
const POINT_NOTATION =
  /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:[, ]\d{2})+[, ]\d{3})(?:\.(\d*))?$/;

function normalizeSeparators(text: string): string {
  return text
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[\s'’٬]/g, ' ');
}

/** Another currency's mark stays, so that the amount is refused. */
function removeCurrencyMark(text: string, currency: string): string {
  for (const mark of [currency, getCurrencySymbol(currency)]) {
    if (text.startsWith(mark) || text.endsWith(mark)) {
      return text.replace(mark, '').trim();
    }
  }
  return text;
}

export function readPointNotation(text: string): string | undefined {
  const [, integer, fraction] = POINT_NOTATION.exec(text) ?? [];
  if (!integer && !fraction) {
    return undefined;
  }
  const digits = integer?.replace(/\D/g, '') || '0';
  return fraction ? `${digits}.${fraction}` : digits;
}

export function readCommaNotation(text: string): string | undefined {
  return readPointNotation(
    text.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.')),
  );
}

/**
 * Converts typed text to a decimal string. Returns undefined when the text is
 * not a number, or when it could mean either of two amounts.
 */
export function parseTypedAmount(
  typedText: string,
  decimalSeparator: string,
  currency: string,
): string | undefined {
  const numberText = removeCurrencyMark(
    removeInvisibleMarks(typedText).trim(),
    currency,
  );
  const text = normalizeSeparators(normalizeDigits(numberText));
  const pointReading = readPointNotation(text);
  const commaReading = readCommaNotation(text);
  if (!pointReading || !commaReading || pointReading === commaReading) {
    return pointReading ?? commaReading;
  }

  // "1,250" is valid in both notations. The phone's notation decides, provided
  // that the currency's number of decimals supports the same reading.
  const reading = decimalSeparator === ',' ? commaReading : pointReading;
  const isFractionExpected = getDecimalCount(currency) === GROUP_SIZE;
  return reading.includes('.') === isFractionExpected ? reading : undefined;
}
