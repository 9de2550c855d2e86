import { currencySchema } from '@muster/domain/money/currency';

const TRAILING_BRACKET = /\(([^()]*)\)$/;

/** How to fill in a column, as opposed to whose or which value it holds. */
const FORMAT_HINTS = [
  /^(?=.*mm)[dmyhs\W]+$/i,
  /^(optional|required|mandatory|if any|work|official|legal|rounded)$/i,
  /^(y\/n|yes\/no|true\/false|am\/pm|active\/inactive|earning\/deduction)$/i,
  /^\d+ ?(digits?|h|hrs?|hours?)$/i,
  /^as (per|in|on) |^in (block |full|capital)|^with(out)? country code$/i,
  /^(in )?(rs\.?|rupees|\p{Sc})$/iu,
  // A register's own arithmetic, as in "Net Pay (A-B)".
  /^[A-Z]( ?[-+=] ?[A-Z])*$/,
];

/** The columns under such a heading do not describe the employee. */
export const OTHER_PERSON_GROUP =
  /^(emergency|nominee|next of kin|guardian|spouse|father|mother|dependent|reference|(reporting )?(manager|supervisor))('?s)?( (contacts?|details|info|information))*$/i;

function isFormatHint(hint: string): boolean {
  const currency = currencySchema.safeParse(hint.replace(/^in /i, ''));
  return currency.success || FORMAT_HINTS.some(pattern => pattern.test(hint));
}

/** Shortens "Date (dd/mm/yyyy)" to "Date", but leaves "Name (Nominee)" whole. */
export function stripFormatHint(heading: string): string {
  return heading.replace(TRAILING_BRACKET, (bracket, hint: string) =>
    isFormatHint(hint.trim()) ? '' : bracket,
  );
}
