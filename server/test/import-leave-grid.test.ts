import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseLines, readErrors, readRecords } from './support/import-sheets';

test('a grid gives the same balances as the list', () => {
  assert.deepEqual(
    readRecords(
      'leave-balances',
      'Emp Code|Year|Casual - Entitled (days)|CASUAL days taken|sick_leave_entitled_hours',
      '007|2027|12|1.5|60',
    ),
    readRecords(
      'leave-balances',
      'employee|year|type|entitled_hours|used_hours',
      '007|2027|Casual|96|12',
      '007|2027|Sick Leave|60|',
    ),
  );
});

test('a zero makes a balance, and a blank cell makes none', () => {
  const balances = readRecords(
    'leave-balances',
    'code|year|Casual entitled days|Sick Leave entitled days',
    '007|2027|0|-',
  );
  assert.deepEqual(
    balances.map(balance => [balance.leave_type_id, balance.entitled_hours]),
    [['id-casual', 0]],
  );
});

test('columns of remainders and totals are named as ignored', () => {
  const { summary } = parseLines('leave-balances', [
    'code|year|Casual entitled days|Casual balance|Total entitled days',
    '007|2027|12|10.5|12',
  ]);
  assert.deepEqual(summary.ignored_columns, [
    'Casual balance',
    'Total entitled days',
  ]);
});

const invalidHeadings: [string, string, RegExp][] = [
  [
    'an unknown leave type',
    'Casual entitled days|Study entitled days',
    /^1, Study entitled days: There is no leave type named "Study".*$/,
  ],
  [
    'a quantity without a unit',
    'Casual entitled days|Casual used',
    /^1, Casual used: .*"Casual used days" or "Casual used hours"\.$/,
  ],
  [
    'the same quantity twice',
    'Casual used days|Casual days taken',
    /^1, Casual days taken: .*both mean used_days.*$/,
  ],
  [
    'leave types without a quantity',
    'Casual|Sick Leave',
    /^1, null: .*like "Casual entitled days"\.$/,
  ],
];
for (const [description, headings, expected] of invalidHeadings) {
  test(`headings that name ${description} are an error`, () => {
    assert.match(
      readErrors('leave-balances', `code|year|${headings}`, '007|2027|12|6'),
      expected,
    );
  });
}

test('a repeated employee and year is an error', () => {
  assert.match(
    readErrors(
      'leave-balances',
      'code|year|Casual entitled days',
      '007|2027|12',
      '007|2027|10',
    ),
    /^3, year: Repeats the employee and year of row 2/,
  );
});
