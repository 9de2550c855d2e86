import { getText, type Row } from './cells';

const TOTAL_LABEL =
  /^((grand|sub)[ -]?)?(totals?|sum)( (general|employees|staff|rows|records))?[\s:\d]*(\(.*\))?$/i;

/** An amount with its currency, a count such as "12 employees", or nothing. */
const TOTAL_VALUE = /^([^\d\s]{0,4}\s?\d[\d.,' ]*\D{0,10}|[-–—]?)$/;

export function isTotalRow({ cells }: Row): boolean {
  const texts = cells.map(getText);
  return (
    texts.some(text => TOTAL_LABEL.test(text)) &&
    texts.every(text => TOTAL_LABEL.test(text) || TOTAL_VALUE.test(text))
  );
}

/** Paged reports, and files that were joined, repeat their header. */
export function isRepeatedHeader(row: Row, header: Row): boolean {
  return header.cells.every(
    (cell, index) => getText(cell) === getText(row.cells[index] ?? ''),
  );
}
