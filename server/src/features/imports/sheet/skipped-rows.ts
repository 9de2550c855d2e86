import { getText, type Row } from './cells';
import type { Header } from './header';

const TOTAL_LABEL =
  /^((grand|sub)[ -]?)?(totals?|sum)( (general|employees|staff|rows|records))?( ?:( ?\d+)?)? ?(\(.*\))?$/i;

/** An amount with its currency, a count such as "12 employees", or nothing. */
const TOTAL_VALUE = /^([^\d\s]{0,4}\s?\d[\d.,' ]*\D{0,10}|[-–—]?)$/;

const FOOTNOTE =
  /^((notes?|legend) ?:|(prepared|checked|verified|approved) by\b|authori[sz]ed signatory)/i;

/** Fields in which "Total" cannot be a real value. */
const KEY_FIELDS = ['employee', 'code', 'email', 'date'];

export function isTotalRow(
  { cells }: Row,
  { matches }: Header<string>,
): boolean {
  const texts = cells.map(getText);
  const labelIndex = texts.findIndex(text => TOTAL_LABEL.test(text));
  if (labelIndex < 0) {
    return false;
  }
  return (
    matches.some(
      ({ field, column }) =>
        column.index === labelIndex && KEY_FIELDS.includes(field),
    ) ||
    texts.every((text, index) => index === labelIndex || TOTAL_VALUE.test(text))
  );
}

/** A remark or a line for signatures, as printed under a table. */
export function isFootnoteRow({ cells }: Row): boolean {
  return cells.every(cell => !cell || FOOTNOTE.test(getText(cell)));
}

/** Paged reports, and files that were joined, repeat their header. */
export function isRepeatedHeader(row: Row, header: Row): boolean {
  return header.cells.every(
    (cell, index) => getText(cell) === getText(row.cells[index] ?? ''),
  );
}
