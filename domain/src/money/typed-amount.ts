import { normalizeDigits } from '../text/digits';
import { getDecimalCount } from './currency';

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
  const text = normalizeSeparators(normalizeDigits(typedText.trim()));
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
