import type { z } from 'zod';
import { CellError, getText, type Cell } from '../sheet/cells';

/** A spreadsheet keeps 15 significant digits, and replaces the rest with zeros. */
const SMALLEST_ROUNDED_NUMBER = 1e15;

/** "1.23457E+14" or "1E+14", but not a code such as "12E4". */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;

export function validateValue<Value>(schema: z.ZodType<Value>, value: unknown) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new CellError(result.error.issues[0]?.message);
  }
  return result.data;
}

export function createTextParser<Value>(schema: z.ZodType<Value>) {
  return (cell: Cell) => validateValue(schema, getText(cell));
}

/** Reads a code, a phone number or an account number as the cell shows it. */
export function parseIdentifier(cell: Cell): string {
  // '007 and ="007" are how a CSV file makes a spreadsheet keep leading zeros.
  const text = getText(cell).replace(/^'|^="(.*)"$/, '$1');
  const isRounded =
    SCIENTIFIC_NOTATION.test(text) ||
    (typeof cell !== 'string' && cell.value >= SMALLEST_ROUNDED_NUMBER);
  if (isRounded) {
    throw new CellError(
      'A spreadsheet has rounded this number, so digits are lost. Format the column as text and type the number again.',
    );
  }
  return text;
}

export function createIdentifierParser<Value>(schema: z.ZodType<Value>) {
  return (cell: Cell) => validateValue(schema, parseIdentifier(cell));
}

/** What is left of an identifier that a spreadsheet took for a number. */
export function stripLeadingZeros(identifier: string): string {
  return identifier.replace(/^\+?0*(?=\d+$)/, '');
}

export function hasLostLeadingZeros(imported: string, stored: string): boolean {
  return imported !== stored && imported === stripLeadingZeros(stored);
}
