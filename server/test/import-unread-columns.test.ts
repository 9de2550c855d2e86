import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { parseLines } from './support/import-sheets';

const VALID_SHEETS: Record<ImportKind, [header: string, row: string]> = {
  employees: ['Code|First Name', '007|Test'],
  roster: ['Code|2027-03-21', '007|09:00-14:00'],
  holidays: ['Date|Holiday', '2027-07-04|Test Day'],
  'leave-balances': ['Code|Year|Type|Entitled days', '007|2027|Casual|12'],
  payslips: [
    'Code|Month|Basic|Gross|PF|Total Deductions',
    '007|2026-12|900|900|100|100',
  ],
};

type ExtraColumn = [kind: ImportKind, heading: string, value: string];

function parseWithColumn([kind, heading, value]: ExtraColumn) {
  const [header, row] = VALID_SHEETS[kind];
  return parseLines(kind, [`${header}|${heading}`, `${row}|${value}`]);
}

const refusedColumns: ExtraColumn[] = [
  ['employees', 'Surname in capitals', 'EMPLOYEE'],
  ['employees', 'Relieving Date', '2026-12-31'],
  ['roster', '22 (Holi)', '09:00-18:00'],
  ['roster', 'In 2', '16:00'],
  ['roster', '', '16:00-19:00'],
  ['roster', 'End Date', '2027-03-25'],
  ['roster', 'Status', 'Weekly Off'],
  ['holidays', 'Observed Date', '2027-07-05'],
  ['leave-balances', 'Carried Forward', '5'],
  ['payslips', 'Net Take Home', '700'],
];
for (const column of refusedColumns) {
  test(`${column[0]}: a column "${column[1]}" with ${column[2]} is an error`, () => {
    const { log } = parseWithColumn(column);
    assert.match(log.errors[0]?.message ?? '', /does not matter, remove it/);
  });
}

const ignoredColumns: ExtraColumn[] = [
  ['employees', "Father's last name", 'Example'],
  ['roster', 'Week 1 hours', '40'],
  ['roster', 'Status', 'Published'],
  ['holidays', 'Observed Date', '-'],
  ['leave-balances', 'Unused days', '10'],
  ['payslips', 'Net Taxable', '700'],
];
for (const column of ignoredColumns) {
  test(`${column[0]}: a column "${column[1]}" with ${column[2]} is ignored`, () => {
    const { log, summary } = parseWithColumn(column);
    assert.deepEqual([log.errors, summary.ignored_columns], [[], [column[1]]]);
  });
}

test('used leave without a column of entitlements gets a notice', () => {
  const { log } = parseLines('leave-balances', [
    'Code|Year|Casual|Casual used days',
    '007|2027|12|2',
  ]);
  assert.match(log.notices[0]?.message ?? '', /entitled to nothing/);
});
