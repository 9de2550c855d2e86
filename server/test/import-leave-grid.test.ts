import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  parseLines,
  readAnsweredRecords,
  readErrors,
  readRecords,
} from './support/import-sheets';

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

const balanceCases: [headings: string, values: string, hours: number[]][] = [
  ['Entitled days|Carried forward|Used', '12|3|1', [120, 8]],
  ['Opening|Credited (days)|Availed|Closing', '3|12|1|14', [120, 8]],
  ['Unit|Entitled|Used', 'Hours|12|1', [12, 1]],
  ['Entitled days|Balance', '12|10.5', [96, 12]],
  ['Used hours|Remaining hours', '8|36', [44, 8]],
];
for (const [headings, values, hours] of balanceCases) {
  test(`${headings} give an entitlement and its use`, () => {
    const [balance] = readRecords(
      'leave-balances',
      `code|year|type|${headings}`,
      `007|2027|Casual|${values}`,
    );
    assert.deepEqual([balance.entitled_hours, balance.prior_used_hours], hours);
  });
}

test('a remainder that the other columns contradict is an error', () => {
  assert.match(
    readErrors(
      'leave-balances',
      'code|year|type|entitled_days|used_days|Balance',
      '007|2027|Casual|12|2|13',
    ),
    /^2, Balance: .*leave 80 h, not 104 h/,
  );
});

test('two tiers of headings name the types, and the title the year', () => {
  assert.deepEqual(
    readRecords(
      'leave-balances',
      'Leave for 2027',
      'Code|Casual (days)||Sick (hours)',
      '|Entitled|Used|Entitled|Used',
      '007|12|1|60|4',
    ),
    readRecords(
      'leave-balances',
      'employee|year|type|entitled_hours|used_hours',
      '007|2027|Casual|96|8',
      '007|2027|Sick Leave|60|4',
    ),
  );
});

test('an answer names the type behind an abbreviation', () => {
  const [balance] = readAnsweredRecords(
    'leave-balances',
    'SL=Sick Leave entitled_days',
    'code|year|SL',
    '007|2027|7',
  );
  assert.deepEqual(
    [balance.leave_type_id, balance.entitled_hours],
    ['id-sick', 56],
  );
});

const USED_ONLY_HEADER = 'code|year|type|entitled_days|used_days';

test('a blank entitlement keeps a stored one', () => {
  const { records } = parseLines(
    'leave-balances',
    [USED_ONLY_HEADER, '007|2027|Casual||2'],
    { entitlementKeys: ['id-007,2027,id-casual'] },
  );
  assert.deepEqual(
    [records[0].entitled_hours, records[0].prior_used_hours],
    [undefined, 16],
  );
});

test('a type that accrues needs no entitlement', () => {
  assert.equal(
    readErrors('leave-balances', USED_ONLY_HEADER, '007|2027|Sick Leave||2'),
    '',
  );
});

const unclearHeadings: [string, string, RegExp][] = [
  [
    'an unknown leave type',
    'Casual entitled days|Study entitled days',
    /^1, Study entitled days: .*=Sick Leave entitled_days"/,
  ],
  [
    'a quantity without a unit',
    'Casual entitled days|Sick used',
    /^1, Sick used: .*used_days" or .*used_hours"/,
  ],
  [
    'one quantity with two values',
    'Casual used days|Casual days taken',
    /^2, Casual days taken: Another column has 96 h used/,
  ],
  [
    'leave types without a quantity',
    'Casual|Sick Leave',
    /^1, Casual: .*"Casual=Casual remaining_days"/,
  ],
];
for (const [description, headings, expected] of unclearHeadings) {
  test(`headings that name ${description} stop the import`, () => {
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
    /^3, .*Repeats the employee, year and leave type of row 2/,
  );
});
