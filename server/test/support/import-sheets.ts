import assert from 'node:assert/strict';
import type { ImportContext } from '../../src/features/imports/import-context';
import { parseSheets } from '../../src/features/imports/parse-sheets';
import { answersSchema } from '../../src/features/imports/sheet/answers';
import type { ImportKind } from '@muster/domain/imports/schemas';

const CONTEXT: ImportContext = {
  today: '2027-02-08',
  currency: 'INR',
  employees: ['007', '08', '008'].map(code => ({
    id: `id-${code}`,
    code,
    email: `e${code}@example.com`,
    full_name: code === '007' ? 'Sample Seven' : 'Sample Eight',
    site_id: null,
    active: true,
    joined_on: '2026-01-01',
    left_on: null,
    earlier_periods: [],
  })),
  sites: [{ id: 'id-depot', name: 'Depot' }],
  leaveTypes: [
    { id: 'id-casual', name: 'Casual', needs_entitlement: true },
    { id: 'id-sick', name: 'Sick Leave', needs_entitlement: false },
  ],
  entitlementKeys: [],
  holidays: [],
  rememberedAnswers: [],
};

export function parseLines<Kind extends ImportKind>(
  kind: Kind,
  lines: string[],
  context: Partial<ImportContext> = {},
) {
  const rows = lines.map((line, index) => ({
    number: index + 1,
    cells: line.split('|'),
  }));
  return parseSheets(kind, [{ name: 'Sheet1', isHidden: false, rows }], {
    ...CONTEXT,
    ...context,
  });
}

export function readRecords<Kind extends ImportKind>(
  kind: Kind,
  ...lines: string[]
) {
  const { records, issues } = parseLines(kind, lines);
  assert.deepEqual(issues.errors, []);
  return records;
}

/** `answers` is the `columns` option. */
export function readAnsweredRecords<Kind extends ImportKind>(
  kind: Kind,
  answers: string,
  ...lines: string[]
) {
  const columns = answersSchema.parse(answers);
  const { records, issues } = parseLines(kind, lines, { columns });
  assert.deepEqual(issues.errors, []);
  return records;
}

export function listQuestionedColumns(kind: ImportKind, ...lines: string[]) {
  return parseLines(kind, lines)
    .issues.errors.filter(error => error.question)
    .map(error => error.column);
}

/** One "row, column: message" line for each error. */
export function readErrors(kind: ImportKind, ...lines: string[]): string {
  return parseLines(kind, lines)
    .issues.errors.map(
      ({ row, column, message }) => `${row}, ${column}: ${message}`,
    )
    .join('\n');
}
