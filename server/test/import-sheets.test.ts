import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import { parseLines, readErrors, readRecords } from './support/import-sheets';

function readLabels(...lines: string[]) {
  return readRecords('payslips', ...lines).flatMap(payslip =>
    payslip.lines.map(line => line.label),
  );
}

describe('headings', () => {
  test('two columns with one meaning are an error', () => {
    assert.match(
      readErrors('employees', 'Email|Mobile|Contact No', 'a@example.com||'),
      /^1, Contact No: .*both mean phone/,
    );
  });

  test("a field's own name wins over a synonym", () => {
    const [employee] = readRecords(
      'employees',
      'Email|Location|Site',
      'a@example.com|Pune|Depot',
    );
    assert.equal(employee?.fields.site_id, 'id-depot');
  });

  test('a missing column is named', () => {
    assert.match(
      readErrors('holidays', 'date|remark', '2027-01-26|x'),
      /"name" is required/,
    );
  });

  test('a repeated header is skipped', () => {
    assert.equal(
      readRecords(
        'holidays',
        'date|name',
        '2027-01-01|A',
        'date|name',
        '2027-01-26|B',
      ).length,
      2,
    );
  });

  test('a name that starts with Total is not a row of totals', () => {
    assert.equal(
      readRecords('holidays', 'name|date', 'Total Defence Day|2027-02-15')
        .length,
      1,
    );
  });

  test('a code such as SUM001 is not a row of totals', () => {
    assert.equal(
      readRecords('employees', 'code|email', 'SUM001|a@example.com').length,
      1,
    );
  });

  test('a row of totals with a remark is skipped', () => {
    assert.equal(
      readRecords(
        'employees',
        'code|email|remark',
        '100|a@example.com|',
        'Total|1|checked',
      ).length,
      1,
    );
  });

  test('first and last names are joined', () => {
    const [employee] = readRecords(
      'employees',
      'Surname|First Name|Email',
      'Employee|Test|a@example.com',
    );
    assert.equal(employee?.fields.full_name, 'Test Employee');
  });

  test('a leave column without a unit is an error', () => {
    assert.match(
      readErrors(
        'leave-balances',
        'employee|year|type|Entitled (days)|Used',
        '007|2027|Casual|8|2',
      ),
      /^1, Used: .*days or hours/,
    );
  });
});

describe('employee references', () => {
  test('a code without its leading zeros finds its one employee', () => {
    const [shift] = readRecords(
      'roster',
      'employee|date|kind',
      '7|2027-02-12|WO',
    );
    assert.equal(shift?.employee_id, 'id-007');
  });

  test('a code without its leading zeros that fits two employees is an error', () => {
    assert.match(
      readErrors('roster', 'employee|date|kind', '8|2027-02-12|WO'),
      /several employees \(08, 008\)/,
    );
  });

  test("a code without its leading zeros cannot change an employee's address", () => {
    assert.match(
      readErrors('employees', 'code|email', '7|new@example.com'),
      /looks like 007/,
    );
  });

  test('a code and an address of different employees are an error', () => {
    assert.match(
      readErrors(
        'roster',
        'code|email|date|kind',
        '007|e08@example.com|2027-02-12|WO',
      ),
      /different employees/,
    );
  });
});

describe('roster', () => {
  test("a grid's day numbers take the title's month", () => {
    const shifts = readRecords(
      'roster',
      'Roster for March 2027',
      'Emp Code|1|2|3',
      '|Mon|Tue|Wed',
      '007|WO||H',
    );
    assert.deepEqual(
      shifts.map(shift => shift.date),
      ['2027-03-01', '2027-03-03'],
    );
  });

  test("a grid's day numbers that run into another month are an error", () => {
    assert.match(
      readErrors(
        'roster',
        'Roster for March 2027',
        'Emp Code|27|28|1',
        '007|WO|WO|WO',
      ),
      /^2, 1: The days run into another month.*$/,
    );
  });

  test("a grid's empty columns past the month's end are skipped", () => {
    const shifts = readRecords(
      'roster',
      'Roster for February 2027',
      'Emp Code|27|28|29|30',
      '|S|S',
      '007|WO|WO',
    );
    assert.equal(shifts.length, 2);
  });

  test("an empty column's date settles a grid's date order", () => {
    const [shift] = readRecords(
      'roster',
      'Emp Code|12/02/2027|13/02/2027',
      '007|WO',
    );
    assert.equal(shift?.date, '2027-02-12');
  });

  test('a grid heading without a year is an error', () => {
    assert.match(
      readErrors('roster', 'Emp Code|12-Feb', '007|WO'),
      /^1, 12-Feb:/,
    );
  });

  test('a week-off with times is an error', () => {
    assert.match(
      readErrors(
        'roster',
        'employee|date|start|end|kind',
        '007|2027-02-12|09:00|18:00|WO',
      ),
      /^2, kind: .*both/,
    );
  });

  test('two shifts on one date are an error', () => {
    assert.match(
      readErrors(
        'roster',
        'employee|date|shift',
        '007|2027-02-12|WO',
        'e007@example.com|12 Feb 2027|9-18',
      ),
      /^3, date: .*of row 2/,
    );
  });
});

describe('payslips', () => {
  test("a register's counts, identifiers and text are not pay", () => {
    assert.deepEqual(
      readLabels(
        'S.No|Emp Code|Team|Paid Days|UAN|Month|Basic|Gross|PF|Net Pay|Employer PF',
        '1|007|Line 2|31|100200300400|Dec-26|900|900|100|800|100',
      ),
      ['Basic', 'PF'],
    );
  });

  test("a register without a month column takes the title's month", () => {
    const [payslip] = readRecords(
      'payslips',
      'Register for December 2026, printed 5 Jan 2027',
      'Emp Code|Basic|Gross',
      '007|900|900',
    );
    assert.equal(payslip?.month, '2026-12');
  });

  for (const title of [
    'Salary for March 2026-27',
    'Salary for Nov-Dec 2026',
    'Salary for Dec-26, payable in January 2027',
  ]) {
    test(`the title "${title}" names no month`, () => {
      assert.match(
        readErrors('payslips', title, 'Emp Code|Basic|Gross', '007|900|900'),
        /"month" is required/,
      );
    });
  }

  test('deductions without a total to check them are an error', () => {
    assert.match(
      readErrors(
        'payslips',
        'Emp Code|Month|Basic|Gross|PF|Amount Paid',
        '007|2026-12|900|900|100|800',
      ),
      /^1, null: A column named "Net Pay" or "Total Deductions" is required/,
    );
  });

  test("the employer's share and a bare Total are not deductions", () => {
    assert.deepEqual(
      readLabels(
        'Emp Code|Month|Basic|Gross|PF|PF Employer|Total|In Hand',
        '007|2026-12|900|900|100|110|100|800',
      ),
      ['Basic', 'PF'],
    );
  });

  const wrongTotals = {
    Gross: '901|100|100|800',
    'Total Deductions': '900|100|101|800',
    Net: '900|100|100|800.01',
  };
  for (const [heading, values] of Object.entries(wrongTotals)) {
    test(`a wrong ${heading} is an error`, () => {
      assert.match(
        readErrors(
          'payslips',
          'Emp Code|Month|Basic|Gross|PF|Total Deductions|Net',
          `007|2026-12|900|${values}`,
        ),
        new RegExp(`^2, ${heading}: .* make .*$`),
      );
    });
  }

  test('a line that holds a total is an error', () => {
    assert.match(
      readErrors(
        'payslips',
        'employee|month|kind|label|amount',
        '007|2026-12|earning|Gross Pay|900',
      ),
      /counted twice/,
    );
  });

  test('a repeated line is an error', () => {
    const line = '007|2026-12|earning|Basic|900';
    assert.match(
      readErrors('payslips', 'employee|month|kind|label|amount', line, line),
      /^3, label: .*of row 2/,
    );
  });
});

describe('printed sheets', () => {
  for (const footnote of [
    'Note: WO = weekly off',
    'Prepared by HR|Approved by',
  ]) {
    test(`the footnote "${footnote}" is skipped`, () => {
      const records = readRecords(
        'employees',
        'Code|Email',
        'E1|a@example.com',
        footnote,
      );
      assert.equal(records.length, 1);
    });
  }

  test('a row with a remark beside its data is read', () => {
    const records = readRecords(
      'employees',
      'Email|Remarks',
      'a@example.com|Approved by HR',
    );
    assert.equal(records.length, 1);
  });

  test("a title's Dec'26 is the month", () => {
    const [payslip] = readRecords(
      'payslips',
      "Salary for Dec'26",
      'Code|Basic|Gross',
      '007|100|100',
    );
    assert.equal(payslip?.month, '2026-12');
  });

  test('LOP before Gross counts days and makes no line', () => {
    assert.deepEqual(
      readLabels('Code|Month|LOP|Basic|Gross', '007|2026-12|2|100|100'),
      ['Basic'],
    );
  });

  test('LOP after Gross is a deduction', () => {
    assert.deepEqual(
      readLabels('Code|Month|Basic|Gross|LOP|Net', '007|2026-12|100|100|2|98'),
      ['Basic', 'LOP'],
    );
  });
});

test('reading stops at the limit on errors', () => {
  const lines = Array.from({ length: 2 * MAX_ISSUE_COUNT }, () => 'junk|junk');
  const { log } = parseLines('holidays', ['date|name', ...lines]);
  assert.equal(log.error_count, MAX_ISSUE_COUNT);
  assert.match(log.notices[0]?.message ?? '', /was not checked/);
});
