import { currencySchema } from '../../money/currency';
import { getText, type Row } from './cells';

const TRAILING_BRACKET = /\(([^()]*)\)$/;

/** How to fill in a column, as opposed to whose or which value it holds. */
const FORMAT_HINTS = [
  /^(?=.*mm)[dmyhs\W]+$/i,
  /^(optional|required|mandatory|if any|work|official)$/i,
  /^(y\/n|yes\/no|true\/false|am\/pm|active\/inactive|earning\/deduction)$/i,
  /^\d+ ?(digits?|h|hrs?|hours?)$/i,
  /^as (per|in|on) /i,
  /^(in )?(rs\.?|rupees|\p{Sc})$/iu,
  // A register's own arithmetic, as in "Net Pay (A-B)".
  /^[A-Z]( ?[-+=] ?[A-Z])*$/,
];

const OTHER_PERSON =
  /emergency|nominee|next of kin|guardian|spouse|father|mother|dependent|reference|manager|supervisor|reporting/i;

function isFormatHint(hint: string): boolean {
  return (
    FORMAT_HINTS.some(pattern => pattern.test(hint)) ||
    currencySchema.safeParse(hint.replace(/^in /i, '')).success
  );
}

/** Shortens "Date (dd/mm/yyyy)" to "Date", but leaves "Name (Nominee)" whole. */
export function stripFormatHint(heading: string): string {
  return heading.replace(TRAILING_BRACKET, (bracket, hint: string) =>
    isFormatHint(hint.trim()) ? '' : bracket,
  );
}

/** True for a heading in `row` under a group heading such as "Emergency contact". */
export function isAboutOtherPerson(
  row: Row,
  columnIndex: number,
  previousRow: Row | undefined,
): boolean {
  if (previousRow?.number !== row.number - 1) {
    return false;
  }
  // Text over the first heading, or with a colon ("Manager: …"), belongs to a title.
  const groupHeading = previousRow.cells
    .slice(row.cells.findIndex(Boolean) + 1, columnIndex + 1)
    .findLast(Boolean);
  const text = getText(groupHeading ?? '');
  return OTHER_PERSON.test(text) && !text.includes(':');
}
