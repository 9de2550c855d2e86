import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listQuestionedColumns,
  readAnsweredRecords,
  readErrors,
} from './support/import-sheets';
import { formatLine } from './support/test-imports';

function buildRegister(headings: string, ...rows: string[]): string[] {
  const codes = ['007', '008'];
  return [
    `Code|Month|${headings}`,
    ...rows.map((values, index) => `${codes[index]}|2026-12|${values}`),
  ];
}

function readLines(answers: string, lines: string[]): string {
  const [payslip] = readAnsweredRecords('payslips', answers, ...lines);
  return payslip.lines.map(formatLine).join(', ');
}

test('net pay that is rounded up gets a line for the difference', () => {
  assert.equal(
    readLines('', buildRegister('Basic|Gross|PF|Net', '900.60|900.60|100|801')),
    'Basic +900.60, PF -100.00, Round off +0.40',
  );
});

test('net pay that is a whole unit off is an error', () => {
  assert.match(
    readErrors(
      'payslips',
      ...buildRegister('Basic|Gross|PF|Net', '900|900|100|801'),
    ),
    /^2, Net: .*make 800.00, not 801.00/,
  );
});

test('one wrong row is an error in that row, not a question', () => {
  assert.match(
    readErrors(
      'payslips',
      ...buildRegister('Basic|HRA|Gross', '900|100|1000', '800|100|950'),
    ),
    /^3, Gross: .*$/,
  );
});

test('an amount that Gross leaves out raises a question', () => {
  assert.deepEqual(
    listQuestionedColumns(
      'payslips',
      ...buildRegister('Basic|Bonus|Gross|Net', '900|500|900|900'),
    ),
    ['Bonus'],
  );
});

test('two splits that fit the totals raise questions', () => {
  assert.deepEqual(
    listQuestionedColumns(
      'payslips',
      ...buildRegister('Net|Gross|Basic|Meals|Tax', '900|1000|900|100|100'),
    ),
    ['Meals', 'Tax'],
  );
});

test('deductions without a total to check them raise questions', () => {
  assert.deepEqual(
    listQuestionedColumns(
      'payslips',
      ...buildRegister('Basic|Gross|PF|Amount Paid', '900|900|100|800'),
    ),
    ['PF', 'Amount Paid'],
  );
});

test('a negative adjustment outside the totals is a deduction', () => {
  assert.equal(
    readLines(
      'Adjustment=earning',
      buildRegister('Basic|Gross|PF|Adjustment|Net', '900|900|100|(50)|750'),
    ),
    'Basic +900.00, PF -100.00, Adjustment -50.00',
  );
});

test('a negative amount within Gross is an error', () => {
  assert.match(
    readErrors(
      'payslips',
      ...buildRegister('Basic|Arrears|Gross', '900|-50|850'),
    ),
    /^2, Arrears: .*negative/,
  );
});

for (const [value, gross, expected] of [
  ['50', '950', 'Basic +900.00, Mobile +50.00'],
  ['9800000001', '900', 'Basic +900.00'],
]) {
  test(`a Mobile column of ${value} is judged by its values`, () => {
    assert.equal(
      readLines(
        '',
        buildRegister('Basic|Mobile|Gross', `900|${value}|${gross}`),
      ),
      expected,
    );
  });
}

const twoTierRegisters = {
  'with totals': [
    'Code|Month|Earnings|||Deductions||Net Pay',
    '||Basic|HRA|Total|PF|Total',
    '007|2026-12|900|100|1000|100|100|900',
  ],
  'without totals': [
    'Code|Month|Earnings||Deductions|Net Pay',
    '||Basic|HRA|PF',
    '007|2026-12|900|100|100|900',
  ],
};
for (const [description, lines] of Object.entries(twoTierRegisters)) {
  test(`two tiers of headings ${description} give each line its kind`, () => {
    assert.equal(
      readLines('', lines),
      'Basic +900.00, HRA +100.00, PF -100.00',
    );
  });
}
