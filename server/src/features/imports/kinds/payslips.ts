import { currencySchema } from '@muster/domain/money/currency';
import { checkPayslipMonth } from '@muster/domain/payslips/publication';
import type { PayslipContent } from '@muster/domain/payslips/schemas';
import { getText, type Cell } from '../sheet/cells';
import { askAboutUnreadColumns, requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { findMonthNumber } from '../values/calendar-names';
import { containsDate } from '../values/dates';
import { createMonthParser, findMonth } from '../values/months';
import { parseYear } from '../values/numbers';
import { createTextParser } from '../values/text';
import { createEmployeeReader } from './employee-reference';
import { IDENTIFIER_HEADING, type PayslipField } from './headings';
import { createDetailReader } from './payslip-details';
import { createListReader } from './payslip-list';
import { createRegisterReader } from './payslip-register';
import { couldBePay } from './register-columns';

export interface ImportedPayslip extends PayslipContent {
  employee_id: string;
  month: string;
  employeeLabel: string;
  /** The payslip's first row. */
  row: number;
}

const parseCurrency = createTextParser(currencySchema);

/** A month without a year takes it from a Year column, or else from the title. */
function createMonthReader(table: Table<PayslipField>) {
  const { title, context } = table;
  if (!table.columns.month && title.month) {
    table.log.addNotice(`The month, ${title.month}, was taken from the title.`);
    return () => title.month;
  }
  requireFields(table, 'month');
  const lacksYear = (cell: Cell) => /^(\d\d?|\D+)$/.test(getText(cell));
  const texts = table.listValues('month');
  if (!title.year && texts[0] && texts.every(lacksYear)) {
    requireFields(table, 'year');
  }
  const parseMonth = createMonthParser(texts, context);
  const readYear = (row: Row) => row.readCell('year', parseYear) ?? title.year;

  return (row: Row) =>
    row.requireCell('month', cell => {
      const year = lacksYear(cell) && readYear(row);
      return parseMonth(year ? `${getText(cell)} ${year}` : cell);
    });
}

/** Any of a payslip's rows may give a figure or a detail, and those that do must agree. */
function mergeRow(row: Row, payslip: PayslipContent, addition: PayslipContent) {
  function checkAgreement(name: string, earlier: unknown, value: unknown) {
    if (earlier !== null && value !== null && value !== earlier) {
      row.addError(name, `An earlier row gives the ${name} as ${earlier}.`);
    }
  }

  checkAgreement('currency', payslip.currency, addition.currency);
  for (const field of ['paid_days', 'overtime_hours'] as const) {
    checkAgreement(field, payslip[field], addition[field]);
    payslip[field] ??= addition[field];
  }
  for (const detail of addition.details) {
    const earlier = payslip.details.find(({ label }) => label === detail.label);
    if (earlier) {
      checkAgreement(detail.label, earlier.value, detail.value);
    } else {
      payslip.details.push(detail);
    }
  }
  payslip.lines.push(...addition.lines);
}

function checkUnreadColumns(table: Table<PayslipField>, isList: boolean): void {
  const { currency, today } = table.context;
  askAboutUnreadColumns(table, [
    {
      description: 'months',
      isMatch: (text, { heading }) =>
        !IDENTIFIER_HEADING.test(heading) &&
        (findMonthNumber(text) ?? findMonth(text, today) ?? containsDate(text)),
      fields: ['month'],
    },
    {
      description: 'other currencies',
      isMatch: text =>
        (currencySchema.safeParse(text).data ?? currency) !== currency,
      fields: ['currency'],
    },
    {
      description: 'further amounts, although a row has only one',
      isMatch: couldBePay,
      rows: isList ? table.rows : [],
    },
  ]);
}

/** Reads a list with a row for each line, or a register with a row for each payslip. */
export function readPayslips(table: Table<PayslipField>): ImportedPayslip[] {
  const { context, columns } = table;
  const { gross, amount, label } = columns;
  const isList = Boolean(gross ? amount && label : amount || label);
  const { readEmployee, employeeColumn } = createEmployeeReader(table);
  const readMonth = createMonthReader(table);
  const readDetails = createDetailReader(table);
  const readLines = (isList ? createListReader : createRegisterReader)(table);
  const payslips = new Map<string, ImportedPayslip>();

  for (const row of table.rows) {
    const employee = readEmployee(row);
    const month = readMonth(row);
    const violation = month && checkPayslipMonth(month, context.today);
    if (violation) {
      row.addError('month', violation.message);
    }
    const currency =
      row.readCell('currency', parseCurrency) ?? context.currency;
    const lines = readLines(row, currency);
    const content = { currency, lines, ...readDetails(row) };
    if (!employee || !month || !lines[0]) {
      continue;
    }
    const { id, code, email, full_name } = employee;
    const key = id + month;
    if (isList) {
      const lineKey = lines[0].kind + lines[0].label.toLowerCase();
      row.checkUnique('label', 'payslip line', key, lineKey);
    } else {
      row.checkUnique(employeeColumn, 'employee and month', key);
    }
    const payslip = payslips.get(key);
    if (!payslip) {
      const employeeLabel = `${code ?? email} ${full_name ?? ''}`.trim();
      const source = { employeeLabel, row: row.source.number };
      payslips.set(key, { employee_id: id, month, ...content, ...source });
    } else if (isList) {
      mergeRow(row, payslip, content);
    }
  }
  checkUnreadColumns(table, isList);
  return [...payslips.values()];
}
