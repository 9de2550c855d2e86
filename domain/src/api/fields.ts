import { z } from 'zod';
import { countDaysBetween } from '../time/calendar';
import { describeIssue } from './errors';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;
export const MAX_RANGE_DAYS = 366;
/** The longest list that any request may hold. */
export const MAX_LIST_LENGTH = 50_000;

// PostgreSQL stores neither a NUL character nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function hasSupportedYear(isoText: string): boolean {
  return isSupportedYear(Number(isoText.slice(0, 4)));
}

/** An instant is stored and answered in UTC, where its year can differ. */
function hasSupportedUtcYear(instant: string): boolean {
  return isSupportedYear(new Date(instant).getUTCFullYear());
}

const unsupportedYearIssue = describeIssue({
  code: 'year_out_of_range',
  message: `The year must be between ${MIN_YEAR} and ${MAX_YEAR}.`,
});

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(hasSupportedYear, unsupportedYearIssue);

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { error: 'Expected YYYY-MM.', abort: true })
  .refine(hasSupportedYear, unsupportedYearIssue);

export const timeSchema = z.iso.time({ precision: -1 });

/** Accepts any offset; compare instants with `Date.parse`, not as text. */
export const instantSchema = z
  .union(
    [
      z.iso.datetime({ offset: true, abort: true }),
      // Java, for one, leaves out seconds that are zero.
      z.iso.datetime({ offset: true, abort: true, precision: -1 }),
    ],
    'Expected an ISO 8601 instant with an offset, such as 2027-02-08T09:00:00+05:30.',
  )
  .refine(hasSupportedUtcYear, unsupportedYearIssue);

export const yearSchema = z.number().int().min(MIN_YEAR).max(MAX_YEAR);

export const yearQuerySchema = z.coerce.number<number>().pipe(yearSchema);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed free text, required unless `minLength` is 0. */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      describeIssue({
        code: 'invalid_character',
        message: 'The text contains a NUL character or an unpaired surrogate.',
      }),
    );
}

export const reviewerNoteSchema = createTextSchema(1000, 0);

/** Inclusive `from` and `to` dates of a bounded range. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS,
    describeIssue({
      code: 'invalid_range',
      message: `The range must span 1 to ${MAX_RANGE_DAYS} days.`,
      field: 'to',
    }),
  );

export type DateRange = z.infer<typeof dateRangeSchema>;
