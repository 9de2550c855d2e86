import { containsDate } from '../values/dates';
import { containsTime } from '../values/times';
import { quoteCell } from './cells';
import type { Column } from './header';
import { StopReadingError } from './issue-log';
import type { Row } from './row';
import type { Table } from './table';

const VALUE_TESTS: Record<string, (text: string) => boolean> = {
  date: containsDate,
  start: containsTime,
  end: containsTime,
};

const SAMPLE_VALUE_COUNT = 3;
const MAX_CANDIDATE_COUNT = 8;

/** Describes values that must not be left unread without a question. */
export interface ValueRule<Field extends string> {
  description: string;
  isMatch(text: string, column: Column): unknown;
  /** The fields that such values could supply. With them, the rule lapses once all have a column. */
  fields?: Field[];
  /** The rows to examine, if not all. */
  rows?: Row<Field>[];
}

function quoteSamples(values: string[]): string {
  return values.slice(0, SAMPLE_VALUE_COUNT).map(quoteCell).join(', ');
}

/** Asks which of `answers` applies to a column, or whether to ignore it. */
export function askAboutColumn(
  table: Table,
  column: Column,
  description: string,
  answers: string[],
  values = table.listValues(column),
): void {
  table.markAsRead([column]);
  table.addHeaderError(
    column,
    `"${column.name}" holds ${description}: ${quoteSamples(values)}.`,
    [...answers, 'ignore'].map(answer => `${column.name}=${answer}`),
  );
}

/** Asks about each column that is still unread and has a value that a rule matches. */
export function askAboutUnreadColumns<Field extends string>(
  table: Table<Field>,
  rules: ValueRule<NoInfer<Field>>[],
): void {
  for (const { description, isMatch, fields, rows } of rules) {
    const missingFields = fields?.filter(field => !table.columns[field]) ?? [];
    if (fields && missingFields.length === 0) {
      continue;
    }
    for (const column of table.listUnreadColumns()) {
      const values = table
        .listValues(column, rows)
        .filter(text => isMatch(text, column));
      if (values.length > 0 && column.answer !== 'ignore') {
        askAboutColumn(table, column, description, missingFields, values);
      }
    }
  }
}

/** Ends the reading with the question of which column holds `field`. */
export function askForField(
  table: Table,
  field: string,
  isMatch: (text: string) => unknown = VALUE_TESTS[field] ?? Boolean,
): never {
  const matches = table.listColumnsWith(isMatch);
  const columns = matches[0] ? matches : table.listColumnsWith(Boolean);
  const candidates = columns.slice(0, MAX_CANDIDATE_COUNT);
  const samples = candidates.map(
    item => ` "${item.name}" holds ${quoteSamples(table.listValues(item))}.`,
  );
  table.addHeaderError(
    null,
    `A column named "${field}" is required.${samples.join('')}`,
    candidates.map(column => `${column.name}=${field}`),
  );
  throw new StopReadingError();
}

export function requireFields(table: Table, ...fields: string[]): void {
  const missingField = fields.find(field => !table.columns[field]);
  if (missingField) {
    askForField(table, missingField);
  }
}
