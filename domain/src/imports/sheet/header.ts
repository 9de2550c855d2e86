import { getText, type Column, type Row, type Sheet } from './cells';
import { createSynonymLookup, type Synonyms } from './synonyms';

const MAX_TITLE_ROW_COUNT = 30;

/** A hint at the end of a heading, as in "Date (dd/mm/yyyy)". */
const HEADING_HINT = /\([^()]*\)$/;

export interface Header<Field extends string> {
  sheet: Sheet;
  row: Row;
  /** The columns whose heading names a field. */
  matches: { field: Field; column: Column }[];
}

function countFields({ matches }: Header<string>): number {
  return new Set(matches.map(match => match.field)).size;
}

function countHeadings({ row }: Header<string>): number {
  return row.cells.filter(Boolean).length;
}

/**
 * The header is the row near the top of a visible sheet that names the most
 * fields. Of a header in two tiers, the tier with more headings is taken.
 */
export function findHeader<Field extends string>(
  sheets: Sheet[],
  headings: Synonyms<Field>,
): Header<Field> | undefined {
  const findField = createSynonymLookup(headings);

  function matchColumns(row: Row) {
    return row.cells.map(getText).flatMap((heading, index) => {
      const field =
        findField(heading) ?? findField(heading.replace(HEADING_HINT, ''));
      return field ? [{ field, column: { index, heading } }] : [];
    });
  }

  return sheets
    .filter(sheet => !sheet.isHidden)
    .flatMap(sheet =>
      sheet.rows
        .slice(0, MAX_TITLE_ROW_COUNT + 1)
        .map(row => ({ sheet, row, matches: matchColumns(row) })),
    )
    .filter(candidate => candidate.matches.length > 0)
    .sort(
      (left, right) =>
        countFields(right) - countFields(left) ||
        countHeadings(right) - countHeadings(left),
    )[0];
}
