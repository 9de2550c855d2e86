import type { LeaveBalanceInput } from '../leave/balance-schemas';
import type { NewPayslip } from '../payslips/schemas';
import type { NewHoliday, NewShift } from '../schedule/schemas';
import type { ImportContext, ImportDefinition } from './kinds/definition';
import { employeeImport, type ImportedEmployee } from './kinds/employees';
import { holidayImport } from './kinds/holidays';
import { leaveBalanceImport } from './kinds/leave-balances';
import { payslipImport } from './kinds/payslips';
import { rosterImport } from './kinds/roster';
import type { ImportKind, ImportReport } from './schemas';
import type { Sheet } from './sheet/cells';
import { checkRequiredColumns } from './sheet/field-columns';
import { findHeader } from './sheet/header';
import { addError, createIssueLog, type IssueLog } from './sheet/issue-log';
import { Table } from './sheet/table';
import { listTemplateRows } from './templates';

export interface RecordByKind {
  employees: ImportedEmployee;
  roster: NewShift;
  holidays: NewHoliday;
  'leave-balances': LeaveBalanceInput;
  payslips: NewPayslip;
}

export interface ParsedImport<Kind extends ImportKind> {
  /** Complete only if `log` has no errors. */
  records: RecordByKind[Kind][];
  log: IssueLog;
  summary: Pick<
    ImportReport,
    'sheet' | 'row_count' | 'ignored_columns' | 'ignored_sheets'
  >;
}

const DEFINITIONS: {
  [Kind in ImportKind]: ImportDefinition<string, RecordByKind[Kind]>;
} = {
  employees: employeeImport,
  roster: rosterImport,
  holidays: holidayImport,
  'leave-balances': leaveBalanceImport,
  payslips: payslipImport,
};

function checkQuotes({ misquotedRowNumber }: Sheet, log: IssueLog): void {
  if (misquotedRowNumber) {
    addError(
      log,
      { row: { number: misquotedRowNumber } },
      'A quote (") is not closed properly, so the file cannot be read from this row on.',
    );
  }
}

/** Reads the records of `kind` from the sheet whose headings fit it best. */
export function parseSheets<Kind extends ImportKind>(
  kind: Kind,
  sheets: Sheet[],
  context: ImportContext,
): ParsedImport<Kind> {
  const definition = DEFINITIONS[kind];
  const log = createIssueLog();
  sheets.forEach(sheet => checkQuotes(sheet, log));
  const header = findHeader(sheets, definition.headings);
  const summary = {
    sheet: header?.sheet.name ?? null,
    row_count: 0,
    ignored_columns: [],
    ignored_sheets: sheets
      .filter(sheet => sheet !== header?.sheet)
      .flatMap(sheet => sheet.name ?? []),
  };
  const emptyResult = { records: [], log, summary };
  if (!header) {
    const [headings = []] = listTemplateRows(kind);
    addError(
      log,
      {},
      `No row of headings was found. Expected separate columns named: ${headings.join(', ')}.`,
    );
    return emptyResult;
  }

  const table = new Table(header, log);
  const form = definition.selectForm(table);
  if (!checkRequiredColumns(header, form.requiredFields, log)) {
    return emptyResult;
  }
  if (table.rows.length === 0 && log.error_count === 0) {
    addError(log, { row: header.row }, 'There are no rows under the headings.');
    return emptyResult;
  }
  const records = form.readRecords(table, context);
  return {
    records,
    log,
    summary: {
      ...summary,
      row_count: table.rows.length,
      ignored_columns: table.listIgnoredColumns(),
    },
  };
}
