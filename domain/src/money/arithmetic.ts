/** Exact arithmetic on decimal strings, through `bigint` minor units. */

import { getDecimalCount, MAX_DECIMAL_COUNT } from './currency';

function scaleToInteger(amount: string, decimalCount: number): bigint {
  const [integer, fraction = ''] = amount.split('.');
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) {
    throw new RangeError(`amount has more than ${decimalCount} decimals.`);
  }
  return BigInt(`${integer}${significantFraction.padEnd(decimalCount, '0')}`);
}

/** Throws, and never rounds, when `amount` fails `checkDecimals`. */
function toMinorUnits(amount: string, currency: string): bigint {
  return scaleToInteger(amount, getDecimalCount(currency));
}

/** The result has exactly the currency's number of decimals. */
export function fromMinorUnits(minorUnits: bigint, currency: string): string {
  if (minorUnits < 0n) {
    return `-${fromMinorUnits(-minorUnits, currency)}`;
  }
  const decimalCount = getDecimalCount(currency);
  const digits = minorUnits.toString().padStart(decimalCount + 1, '0');
  return decimalCount === 0
    ? digits
    : `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** The stored form of an amount: "1250.5" in INR becomes "1250.50". */
export function normalizeAmount(amount: string, currency: string): string {
  return fromMinorUnits(toMinorUnits(amount, currency), currency);
}

export function sumAmounts(amounts: string[], currency: string): string {
  const total = amounts.reduce(
    (sum, amount) => sum + toMinorUnits(amount, currency),
    0n,
  );
  return fromMinorUnits(total, currency);
}

export function subtractAmounts(
  minuend: string,
  subtrahend: string,
  currency: string,
): string {
  return fromMinorUnits(
    toMinorUnits(minuend, currency) - toMinorUnits(subtrahend, currency),
    currency,
  );
}

/** -1, 0 or 1, as `left` is less than, equal to or greater than `right`. */
export function compareAmounts(left: string, right: string): number {
  const difference =
    scaleToInteger(left, MAX_DECIMAL_COUNT) -
    scaleToInteger(right, MAX_DECIMAL_COUNT);
  return Math.sign(Number(difference));
}

/** Equal instalments that sum to `amount`; the last one takes the remainder. */
export function splitIntoInstalments(
  amount: string,
  instalmentCount: number,
  currency: string,
): string[] {
  const total = toMinorUnits(amount, currency);
  const regular = total / BigInt(instalmentCount);
  const last = total - regular * BigInt(instalmentCount - 1);
  return Array.from({ length: instalmentCount }, (_item, index) =>
    fromMinorUnits(index === instalmentCount - 1 ? last : regular, currency),
  );
}
