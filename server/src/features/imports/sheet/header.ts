import { getText, type Column, type Row, type Sheet } from './cells';
import { isAboutOtherPerson, stripFormatHint } from './heading-qualifiers';
import { createSynonymLookup, type Synonyms } from './synonyms';

const MAX_TITLE_ROW_COUNT = 30;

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
 * The header is the row near the top that names the most fields. Of a header in
 * two tiers, the tier with more headings is taken.
 */
function findHeader<Field extends string>(
  sheet: Sheet,
  findField: (heading: string) => Field | undefined,
): Header<Field> | undefined {
  function matchColumns(row: Row, previousRow: Row | undefined) {
    return row.cells.map(getText).flatMap((heading, index) => {
      const field = findField(heading) ?? findField(stripFormatHint(heading));
      return field && !isAboutOtherPerson(sheet, previousRow, index)
        ? [{ field, column: { index, heading } }]
        : [];
    });
  }

  return sheet.rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .map((row, index, rows) => ({
      sheet,
      row,
      matches: matchColumns(row, rows[index - 1]),
    }))
    .filter(candidate => candidate.matches.length > 0)
    .sort(
      (left, right) =>
        countFields(right) - countFields(left) ||
        countHeadings(right) - countHeadings(left),
    )[0];
}

/** Returns the header that names the most fields, or several if sheets tie. */
export function listBestHeaders<Field extends string>(
  sheets: Sheet[],
  headings: Synonyms<Field>,
): Header<Field>[] {
  const findField = createSynonymLookup(headings);
  const headers = sheets.flatMap(sheet => findHeader(sheet, findField) ?? []);
  const maxFieldCount = Math.max(...headers.map(countFields));
  return headers.filter(header => countFields(header) === maxFieldCount);
}
