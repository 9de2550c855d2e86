import assert from 'node:assert/strict';
import type { ImportContext } from '../../src/features/imports/kinds/definition';
import { parseSheets } from '../../src/features/imports/parse-sheets';
import type { ImportKind } from '@muster/domain/imports/schemas';

const CONTEXT: ImportContext = {
  today: '2027-02-08',
  currency: 'INR',
  employees: ['007', '08', '008'].map(code => ({
    id: `id-${code}`,
    code,
    email: `e${code}@example.com`,
    site_id: null,
    active: true,
    joined_on: '2026-01-01',
    left_on: null,
    earlier_periods: [],
  })),
  sites: [{ id: 'id-depot', name: 'Depot' }],
  leaveTypes: [
    { id: 'id-casual', name: 'Casual' },
    { id: 'id-sick', name: 'Sick Leave' },
  ],
  holidays: [],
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
  const { records, log } = parseLines(kind, lines);
  assert.deepEqual(log.errors, []);
  return records;
}

/** One "row, column: message" line for each error. */
export function readErrors(kind: ImportKind, ...lines: string[]): string {
  return parseLines(kind, lines)
    .log.errors.map(
      ({ row, column, message }) => `${row}, ${column}: ${message}`,
    )
    .join('\n');
}
