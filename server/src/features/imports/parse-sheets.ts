import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import type { NewHoliday, NewShift } from '@muster/domain/schedule/schemas';
import type {
  ImportContext,
  ImportDefinition,
  SheetForm,
} from './kinds/definition';
import { employeeImport, type ImportedEmployee } from './kinds/employees';
import { holidayImport } from './kinds/holidays';
import { leaveBalanceImport } from './kinds/leave-balances';
import type { ImportedPayslip } from './kinds/payslip-rows';
import { payslipImport } from './kinds/payslips';
import { rosterImport } from './kinds/roster';
import { checkUnreadColumns } from './kinds/unread-columns';
import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import type { ImportKind, ImportReport } from '@muster/domain/imports/schemas';
import { selectHeader } from './select-header';
import { getColumnName, getText, quoteCell, type Sheet } from './sheet/cells';
import { checkRequiredColumns } from './sheet/field-columns';
import {
  addError,
  addNotice,
  createIssueLog,
  type IssueLog,
} from './sheet/issue-log';
import { Table, TooManyErrorsError } from './sheet/table';

export interface RecordByKind {
  employees: ImportedEmployee;
  roster: NewShift;
  holidays: NewHoliday;
  'leave-balances': LeaveBalanceInput;
  payslips: ImportedPayslip;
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

const SAMPLE_ROW_COUNT = 2 * MAX_ISSUE_COUNT;
const MIN_SAMPLED_ROW_COUNT = 5 * SAMPLE_ROW_COUNT;

function checkQuotes({ misquotedRowNumber }: Sheet, log: IssueLog): void {
  if (misquotedRowNumber) {
    addError(
      log,
      { row: { number: misquotedRowNumber } },
      'A quote (") is not closed properly, so the file cannot be read from this row on.',
    );
  }
}

/** Any single-byte encoding decodes as Windows-1252, so only a reader can tell. */
function reportAssumedEncoding(
  { assumedEncoding, rows }: Sheet,
  log: IssueLog,
): void {
  if (!assumedEncoding) {
    return;
  }
  for (const row of rows) {
    const sample = row.cells.find(cell => /\P{ASCII}/u.test(getText(cell)));
    if (sample) {
      addNotice(
        log,
        { row },
        `The file is not UTF-8, so it was read as ${assumedEncoding}. If ${quoteCell(sample)} looks wrong, save it as "CSV UTF-8" and import it again.`,
      );
      return;
    }
  }
}

function readRecords<Item>(
  form: SheetForm<string, Item>,
  table: Table<string>,
  context: ImportContext,
): Item[] {
  try {
    return form.readRecords(table, context);
  } catch (error) {
    if (!(error instanceof TooManyErrorsError)) {
      throw error;
    }
    addNotice(
      table.log,
      {},
      'There are too many errors, so the rest of the file was not checked.',
    );
    return [];
  }
}

function parseAllRows<Kind extends ImportKind>(
  kind: Kind,
  sheets: Sheet[],
  context: ImportContext,
): ParsedImport<Kind> {
  const definition = DEFINITIONS[kind];
  const log = createIssueLog();
  for (const sheet of sheets) {
    checkQuotes(sheet, log);
    reportAssumedEncoding(sheet, log);
  }
  const header = selectHeader(
    sheets,
    { kind, headings: definition.headings, sheetName: context.sheetName },
    log,
  );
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
  const records = readRecords(form, table, context);
  // An error can end the reading early, and leave any column unread.
  if (log.error_count === 0) {
    checkUnreadColumns(kind, table);
  }
  return {
    records,
    log,
    summary: {
      ...summary,
      row_count: table.rows.length,
      ignored_columns: table.listUnreadColumns().map(getColumnName),
    },
  };
}

/** Reads the records of `kind` from the sheet whose headings fit it best. */
export function parseSheets<Kind extends ImportKind>(
  kind: Kind,
  sheets: Sheet[],
  context: ImportContext,
): ParsedImport<Kind> {
  // Inferring date order and notation scans whole columns, which is slow when
  // every value differs. A long file of junk is refused by its first rows.
  if (sheets.some(sheet => sheet.rows.length > MIN_SAMPLED_ROW_COUNT)) {
    const samples = sheets.map(sheet => ({
      ...sheet,
      rows: sheet.rows.slice(0, SAMPLE_ROW_COUNT),
    }));
    const sampleResult = parseAllRows(kind, samples, context);
    if (sampleResult.log.error_count >= MAX_ISSUE_COUNT) {
      return sampleResult;
    }
  }
  return parseAllRows(kind, sheets, context);
}
