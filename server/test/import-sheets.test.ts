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
});

describe('employment dates', () => {
  test('a blank among joining dates is an error for a new employee', () => {
    assert.equal(
      readErrors(
        'employees',
        'code|joined_on|name',
        'N1|2022-03-21',
        'N2||Test Two',
        '007|',
      ),
      '3, joined_on: A new employee needs a joining date.',
    );
  });

  test('a list without joining dates says once that they are today', () => {
    const { issues } = parseLines('employees', [
      'email',
      'a@example.com',
      'b@example.com',
    ]);
    assert.deepEqual(issues.notices, [
      {
        row: 2,
        other_rows: [3],
        column: null,
        message: 'No joining date is given, so it is 2027-02-08.',
      },
    ]);
  });

  test('a leaver without a last day gets a notice of the one taken', () => {
    const { issues } = parseLines('employees', ['code|status', '007|Resigned']);
    assert.match(issues.notices[0].message, /No last day.*2027-02-08/);
  });
});

describe('holidays', () => {
  const readDates = (...lines: string[]) =>
    readRecords('holidays', ...lines).map(holiday => holiday.date);

  test("dates without a year take the title's", () => {
    assert.deepEqual(
      readDates(
        'Holidays 2027|Issued on 15 Dec 2026',
        'date|name',
        '26 Jan|A',
        '15/08|B',
      ),
      ['2027-01-26', '2027-08-15'],
    );
  });

  test('dates without a year that run into the next are an error', () => {
    assert.match(
      readErrors(
        'holidays',
        'Holidays 2027',
        'date|name',
        '25 Dec|A',
        '1 Jan|B',
      ),
      /^4, date: .*another year/,
    );
  });

  test('a fiscal year gives no date its year', () => {
    assert.match(
      readErrors('holidays', 'Holidays 2027-28', 'date|name', '26 Jan|A'),
      /no such date/,
    );
  });

  test("dates that are all outside the title's year are an error", () => {
    assert.match(
      readErrors('holidays', 'Holidays 2027', 'date|name', '2026-01-26|A'),
      /title says 2027/,
    );
  });

  test('a number of days extends a holiday', () => {
    assert.deepEqual(readDates('date|name|No. of days', '2027-10-29|A|2'), [
      '2027-10-29',
      '2027-10-30',
    ]);
  });

  test('an observed date replaces the date', () => {
    assert.deepEqual(
      readDates(
        'date|name|Observed Date',
        '2027-07-04|A|2027-07-05',
        '2027-09-06|B|',
      ),
      ['2027-07-05', '2027-09-06'],
    );
  });

  test('an end before the start is an error', () => {
    assert.match(
      readErrors('holidays', 'date|end|name', '2027-08-09|2027-08-08|A'),
      /^2, end:/,
    );
  });

  test('a name that says half day is an error', () => {
    assert.match(
      readErrors('holidays', 'date|name', '2027-12-24|Eve (half day)'),
      /not a whole day/,
    );
  });
});

describe('employee references', () => {
  test('a name that two employees share is an error', () => {
    assert.match(
      readErrors('roster', 'Guard|2027-02-12', 'Sample Eight|WO'),
      /several employees/,
    );
  });

  test('two columns of names raise the question of which is the employee', () => {
    assert.match(
      readErrors(
        'roster',
        'Guard|Lead|2027-02-12',
        'Sample Seven|Sample Eight|WO',
      ),
      /"Guard=employee" or "Lead=employee"/,
    );
  });

  test('numbers under an unknown heading are not taken for codes', () => {
    assert.match(
      readErrors('roster', 'Line|2027-02-12', '7|WO'),
      /"Line=employee"/,
    );
  });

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
  test('day numbers take the months of the tier above them', () => {
    const shifts = readRecords(
      'roster',
      'Emp Code|March 2027||April 2027',
      '|30|31|1',
      '007|WO|work|work',
    );
    assert.deepEqual(
      shifts.map(shift => shift.date),
      ['2027-03-30', '2027-03-31', '2027-04-01'],
    );
  });

  test("In and Out columns under a date give that date's shift", () => {
    assert.deepEqual(
      readRecords(
        'roster',
        'Code|12 Feb 2027||13 Feb 2027',
        '|In|Out|In|Out',
        '007|09:00|17:00|OFF',
      ),
      readRecords(
        'roster',
        'Code|12 Feb 2027|13 Feb 2027',
        '007|09:00-17:00|WO',
      ),
    );
  });

  test('a missing column is sought among those with fitting values', () => {
    assert.match(
      readErrors(
        'roster',
        'code|date|Team|Opens|Closes',
        '007|2027-02-12|Red|09:00|17:00',
      ),
      /option to "Opens=start" or "Closes=start"\.$/,
    );
  });

  test('a short time that its own column does not explain is an error', () => {
    assert.match(
      readErrors('roster', 'code|date|start|end', '007|2027-02-12|1600|15'),
      /^2, end: .*hours or minutes/,
    );
  });

  for (const times of ['900|18', '10|1800']) {
    test(`${times} among times such as 930 is not taken for minutes`, () => {
      assert.match(
        readErrors(
          'roster',
          'code|date|start|end',
          `007|2027-02-12|${times}`,
          '007|2027-02-13|930|1730',
        ),
        /^2, end: /,
      );
    });
  }

  test('9.50 has minutes in a column that writes 9.30', () => {
    const [shift] = readRecords(
      'roster',
      'code|date|start|end',
      '007|2027-02-12|9.50|18.00',
      '007|2027-02-13|9.30|18.00',
    );
    assert.equal(shift.start_time, '09:50');
  });

  test("one holiday's work makes one notice, with every row", () => {
    const { issues } = parseLines(
      'roster',
      ['code|2027-02-12', '007|work', '08|WO', '008|work'],
      { holidays: [{ date: '2027-02-12', name: 'Fair', site_ids: [] }] },
    );
    assert.deepEqual(
      issues.notices.map(notice => [notice.row, notice.other_rows]),
      [[2, [4]]],
    );
  });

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
  test("a section's caption does not become an employee", () => {
    assert.match(
      readErrors('employees', 'Code|Name', 'Stores', 'N1|Test One'),
      /^2, Code: .*caption/,
    );
  });

  for (const footnote of [
    'Note: WO = weekly off',
    '* On probation',
    '=====|=====',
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
  const { issues } = parseLines('holidays', ['date|name', ...lines]);
  assert.equal(issues.error_count, MAX_ISSUE_COUNT);
  assert.match(issues.notices[0]?.message ?? '', /was not checked/);
});
