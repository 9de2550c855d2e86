import { isWeekdayHeading } from '../values/calendar-names';
import { resemblesDate } from '../values/dates';
import { findMergedRange, listTexts, type Sheet, type SheetRow } from './cells';
import { OTHER_PERSON_GROUP, stripFormatHint } from './heading-qualifiers';

const MAX_TITLE_ROW_COUNT = 30;

/** A row that spans the table outranks a title that names this many fields. */
const WIDE_ROW_SCORE = 3;

/** A code, number, date or address, as opposed to a heading such as "PF 12%". */
const DATA_VALUE = /^\S*[\d@]\S*$/;

export interface Column {
  index: number;
  /** Empty when the column has none. */
  heading: string;
  /** The heading of the tier above, such as "Earnings". May be empty. */
  group: string;
  /** Unique in its table. Reports and the `columns` option use it. */
  name: string;
  /** What the operator said that the column holds. It replaces the heading. */
  answer?: string;
  field?: string;
  /** The heading recurs under each date, as "In" and "Out" do in a rota. */
  isPerDate: boolean;
}

interface HeadingLookup {
  findField(heading: string): string | undefined;
  findAnswer(name: string): string | undefined;
  countFields(columns: Column[]): number;
}

export type Header = NonNullable<ReturnType<typeof findHeader>>;

/** True if `row` starts further right, and subdivides headings or adds weekdays to dates. */
function isLowerTier(row?: SheetRow, upperRow?: SheetRow): boolean {
  const upperTexts = listTexts(upperRow);
  const cells = listTexts(row)
    .map((text, index) => ({ text, index, above: upperTexts[index] ?? '' }))
    .filter(({ text, above }) => text && text !== above);
  const isIndented = (cells[0]?.index ?? -1) > upperTexts.findIndex(Boolean);
  const subdividesHeadings =
    cells.some(({ above }) => !above) &&
    (cells.every(({ text }) => !DATA_VALUE.test(text)) ||
      cells.every(({ text }) => /^\d\d?$/.test(text)));
  const pairsWeekdays = cells.every(
    ({ text, above }) => isWeekdayHeading(text) || isWeekdayHeading(above),
  );
  const isUnderTitle = upperTexts.filter(Boolean).length < 2;
  return isIndented && !isUnderTitle && (subdividesHeadings || pairsWeekdays);
}

/** A group heading extends to the end of its merged range, or else to the next one. */
function listGroups(row: SheetRow | undefined, columnCount: number): string[] {
  const texts = listTexts(row);
  const isTitle = !texts.slice(1).some(Boolean);
  return Array.from({ length: columnCount }, (_item, index) => {
    const startIndex = texts.slice(0, index + 1).findLastIndex(Boolean);
    const endIndex = findMergedRange(row, startIndex)?.lastIndex ?? index;
    return isTitle || index > endIndex ? '' : (texts[startIndex] ?? '');
  });
}

function buildColumns(
  headings: string[],
  groups: string[],
  { findField, findAnswer }: HeadingLookup,
): Column[] {
  const countsByName = new Map<string, number>();
  return groups.map((upperHeading, index) => {
    const heading = headings[index] ?? '';
    const group = heading && heading !== upperHeading ? upperHeading : '';
    const fullHeading = `${group} ${heading}`.trim();
    const isRepeated = headings.filter(other => other === heading).length > 1;
    const baseName =
      (isRepeated ? fullHeading : heading) || `Column ${toLetters(index)}`;
    const count = (countsByName.get(baseName.toLowerCase()) ?? 0) + 1;
    countsByName.set(baseName.toLowerCase(), count);
    const name = count > 1 ? `${baseName} (${count})` : baseName;

    const answer = findAnswer(name);
    const spellings = OTHER_PERSON_GROUP.test(group)
      ? []
      : [fullHeading, `${heading} ${group}`, heading, stripFormatHint(heading)];
    const field = (answer ? [answer] : spellings).map(findField).find(Boolean);
    const isPerDate = isRepeated && resemblesDate(group);
    return { index, heading, group, name, answer, field, isPerDate };
  });
}

function toLetters(index: number): string {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const prefix = letters.charAt(Math.floor(index / letters.length) - 1);
  return prefix + letters.charAt(index % letters.length);
}

/** The header is the row, or pair of rows, near the top that names the most fields. */
export function findHeader(sheet: Sheet, lookup: HeadingLookup) {
  const rows = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT + 2);
  const countFilled = (texts: string[]) => texts.filter(Boolean).length;
  const tableWidth = Math.max(...rows.map(listTexts).map(countFilled));
  const columnCount = sheet.rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    0,
  );

  const candidates = rows.flatMap((row, index) => {
    if (isLowerTier(rows[index + 1], row)) {
      return [];
    }
    const upperRow = rows[index - 1];
    const tiers = isLowerTier(row, upperRow) ? [row, upperRow] : [row];
    const [lower = [], upper = []] = tiers.map(listTexts);
    const groups = listGroups(upperRow, columnCount);
    const headings = groups.map(
      (_group, columnIndex) => lower[columnIndex] || upper[columnIndex] || '',
    );
    const columns = buildColumns(headings, groups, lookup);
    const fieldCount = lookup.countFields(columns);
    const isWide = 2 * countFilled(headings) >= tableWidth;
    const score = fieldCount + (isWide ? WIDE_ROW_SCORE : 0);
    return { sheet, row, tiers, columns, fieldCount, score };
  });
  return candidates.sort((left, right) => right.score - left.score).at(0);
}
