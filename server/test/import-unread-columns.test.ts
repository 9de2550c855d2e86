import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { ImportKind } from '@muster/domain/imports/schemas';
import fc from 'fast-check';
import { answersSchema } from '../src/features/imports/sheet/answers';
import {
  listQuestionedColumns,
  parseLines,
  readErrors,
  readRecords,
} from './support/import-sheets';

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

function addColumn(...[kind, heading, value]: ExtraColumn): string[] {
  const [header, row] = VALID_SHEETS[kind];
  return [`${header}|${heading}`, `${row}|${value}`];
}

const questionedColumns: ExtraColumn[] = [
  ['employees', 'Surname in capitals', 'EMPLOYEE'],
  ['employees', 'Relieving', '2026-12-31'],
  ['employees', 'Since', 'March 2022'],
  ['employees', 'Standing', 'Voluntarily terminated'],
  ['employees', 'Posting', 'Depot'],
  ['roster', '22 (Holi)', '09:00-18:00'],
  ['roster', 'In 2', '1600'],
  ['roster', 'Status', 'Weekly Off'],
  ['holidays', 'In lieu', '2027-07-05'],
  ['holidays', 'Category', 'Restricted'],
  ['holidays', 'Length', '3 days'],
  ['holidays', 'Remarks', 'Depot only'],
  ['holidays', 'Depot', 'Yes'],
  ['leave-balances', 'Encashed', '5'],
  ['payslips', 'Net Take Home', '700'],
  ['payslips', 'Tea', '20'],
  ['payslips', 'Paid in', 'USD'],
];
for (const [kind, heading, value] of questionedColumns) {
  test(`${kind}: a column "${heading}" with ${value} raises a question`, () => {
    assert.deepEqual(
      listQuestionedColumns(kind, ...addColumn(kind, heading, value)),
      [heading],
    );
  });
}

const harmlessColumns: ExtraColumn[] = [
  ['employees', 'Department', 'Sales'],
  ['employees', 'Blood group', 'O+'],
  ['employees', 'Salary', '25,000.00'],
  ['roster', 'Week 1 hours', '40'],
  ['roster', 'Status', 'Published'],
  ['holidays', 'In lieu', '-'],
  ['holidays', 'S.No', '2'],
  ['leave-balances', 'Sr. No.', '1'],
  ['payslips', 'Account No', '001234567890'],
];
for (const [kind, heading, value] of harmlessColumns) {
  test(`${kind}: a column "${heading}" with ${value} is ignored`, () => {
    const { issues, summary } = parseLines(
      kind,
      addColumn(kind, heading, value),
    );
    assert.deepEqual([issues.errors, summary.ignored_columns], [[], [heading]]);
  });
}

test('dates raise no question once every date field has a column', () => {
  assert.equal(
    readErrors(
      'employees',
      'code|joined_on|left_on|dob|Review',
      '007||||2027-04-01',
    ),
    '',
  );
});

test('a question shows values, and each exact answer', () => {
  assert.equal(
    readErrors('employees', 'code|dob|Hired', 'N1||2022-03-21'),
    '1, Hired: "Hired" holds dates: "2022-03-21". Set the columns option to "Hired=joined_on" or "Hired=left_on" or "Hired=ignore".',
  );
});

describe('the columns option', () => {
  const parseWithAnswers = (answers: string) =>
    parseLines('employees', ['code|Hired, on|', 'N1|2022-03-21|1990-01-31'], {
      columns: answersSchema.parse(answers),
    });
  const ANSWERS = 'hired, on = joined_on, Column C=date_of_birth';

  test('names a heading that holds a comma, and a column without one', () => {
    const [{ fields }] = parseWithAnswers(ANSWERS).records;
    assert.deepEqual(
      [fields.joined_on, fields.date_of_birth],
      ['2022-03-21', '1990-01-31'],
    );
  });

  test('is remembered only for columns with a heading', () => {
    assert.deepEqual(parseWithAnswers(ANSWERS).answers, [
      { heading: 'hired, on', answer: 'joined_on' },
    ]);
  });

  for (const [description, answers, expected] of [
    ['heading', `${ANSWERS},Hierd=ignore`, /names "hierd"/],
    ['field', `${ANSWERS},code=cdoe`, /"code" is required/],
  ] as const) {
    test(`with a misspelt ${description} stops the import`, () => {
      assert.match(
        parseWithAnswers(answers).issues.errors[0].message,
        expected,
      );
    });
  }
});

describe('a heading that is renamed to nonsense', () => {
  /** A star marks the columns of dates, times, amounts or sites, and the keys. */
  const GOOD_FILES: [kind: ImportKind, ...lines: string[]][] = [
    [
      'employees',
      'code|*email|name|*site|*joined_on|*left_on|*dob',
      'N1|n1@example.com|Test One|Depot|23/11/2020||1 Feb 1990',
      'N2|n2@example.com|Test Two||03/04/2021|2026-06-30|',
    ],
    [
      'roster',
      '*employee|*date|*start|*end|*kind|*site',
      '007|2027-02-12|09:00|18:00|work|Depot',
      '007|2027-02-13|||WO|',
    ],
    ['roster', '*code|*date|*shift|*kind', '007|2027-02-12|9-18|work'],
    [
      'roster',
      '*code|*site|*12/02/2027|*13/02/2027|*14/02/2027',
      '007|Depot|9 AM - 6 PM|WO|0900-1800',
    ],
    [
      'holidays',
      '*date|*end|*observed on|*name|*sites',
      '2027-08-09|2027-08-11||Shutdown|Depot',
      '2027-07-04||2027-07-05|Fair|All',
    ],
    [
      'leave-balances',
      '*employee|*year|*type|*entitled_days|*carried_days|*used_days',
      '007|2027|Casual|12|3|1.5',
    ],
    [
      'leave-balances',
      '*code|*year|*Casual entitled days|*Sick used hours',
      '007|2027|12|4',
    ],
    [
      'payslips',
      '*employee|*month|*kind|*label|*amount|*currency',
      '007|2026-12|earning|Basic|900|USD',
    ],
    [
      'payslips',
      '*code|*month|*Basic|*Tea|*Gross|*PF|*LWF|*Total Deductions|*Net',
      '007|2026-12|900|20|920|100|5|105|815',
      '008|2026-12|700||700|80||80|620',
    ],
    [
      'payslips',
      '*code|*year|*month|*Net|*Gross|*Basic|*Tax',
      '007|2026|11|900|1000|1000|100',
    ],
  ];
  const nonsense = fc.stringMatching(/^[qxz][a-z]{3,8}( [qxz][a-z]{2,5})?$/);

  for (const [kind, header, ...rows] of GOOD_FILES) {
    const headings = header.replaceAll('*', '').split('|');
    const indexes = header
      .split('|')
      .flatMap((text, index) => (text.startsWith('*') ? index : []));

    test(`gives the same records or a question: ${headings.join(', ')}`, () => {
      const expectedJson = JSON.stringify(
        readRecords(kind, headings.join('|'), ...rows),
      );
      for (const index of indexes) {
        const property = fc.property(nonsense, name => {
          const renamed = headings.map((text, other) =>
            other === index ? name : text,
          );
          const { records, issues } = parseLines(kind, [
            renamed.join('|'),
            ...rows,
          ]);
          if (!issues.errors.some(error => error.question)) {
            // A register's heading is its line's label.
            assert.equal(
              JSON.stringify(records).replaceAll(
                `"${name}"`,
                `"${headings[index]}"`,
              ),
              expectedJson,
            );
          }
        });
        fc.assert(property, { seed: 21 + index, numRuns: 10 });
      }
    });
  }
});
