import type { ImportKind } from '@muster/domain/imports/schemas';
import type { ImportContext } from './import-context';
import { readEmployees } from './kinds/employees';
import { HEADINGS } from './kinds/headings';
import { readHolidays } from './kinds/holidays';
import { readLeaveBalances } from './kinds/leave-balances';
import { readPayslips } from './kinds/payslips';
import { readRoster } from './kinds/roster';
import { findDateText } from './kinds/roster-grid';
import {
  createAnswerLookup,
  listLastingAnswers,
  reportAnswers,
} from './sheet/answers';
import type { Sheet } from './sheet/cells';
import { findHeader, type Column } from './sheet/header';
import { IssueLog, StopReadingError } from './sheet/issue-log';
import { createSynonymLookup } from './sheet/synonyms';
import { Table } from './sheet/table';

const READERS = {
  employees: readEmployees,
  roster: readRoster,
  holidays: readHolidays,
  'leave-balances': readLeaveBalances,
  payslips: readPayslips,
};

export type RecordByKind = {
  [Kind in ImportKind]: ReturnType<(typeof READERS)[Kind]>[number];
};

type Readers = {
  [Kind in ImportKind]: (table: Table, sheets: Sheet[]) => RecordByKind[Kind][];
};

function countFields(columns: Column[]): number {
  return new Set(columns.flatMap(column => column.field ?? [])).size;
}

/** Without dates, "Code, From, To" heads a legend and not a roster. */
function countRosterFields(columns: Column[]): number {
  const hasDates = columns.some(
    item => item.field === 'date' || findDateText(item),
  );
  return hasDates ? countFields(columns) : 0;
}

/** Logs an error, and returns undefined, unless exactly one sheet fits best. */
function selectTable(
  kind: ImportKind,
  sheets: Sheet[],
  context: ImportContext,
  log: IssueLog,
): Table | undefined {
  const sheetName = context.sheet?.trim().toLowerCase();
  const candidates = sheets.filter(({ name, isHidden }) =>
    sheetName ? name?.trim().toLowerCase() === sheetName : !isHidden,
  );
  const lookup = {
    findField: createSynonymLookup<string>(HEADINGS[kind]),
    findAnswer: createAnswerLookup(context),
    countFields: kind === 'roster' ? countRosterFields : countFields,
  };
  const headers = candidates.flatMap(sheet => findHeader(sheet, lookup) ?? []);
  const maxFieldCount = Math.max(...headers.map(header => header.fieldCount));
  const best = headers.filter(header => header.fieldCount === maxFieldCount);

  if (best.length > 1) {
    const choices = best.flatMap(header => header.sheet.name ?? []);
    log.addError('Several sheets fit.', {}, { option: 'sheet', choices });
  } else if (best[0]) {
    return new Table(best[0], context, log);
  } else if (sheetName && candidates.length === 0) {
    const names = sheets.flatMap(({ name }) => (name ? `"${name}"` : []));
    log.addError(
      `There is no sheet named "${context.sheet}". The file has ${names.join(', ') || 'no sheets'}.`,
    );
  } else {
    const fields = Object.keys(HEADINGS[kind]).join(', ');
    log.addError(`The file is empty. Its columns can be: ${fields}.`);
  }
  return undefined;
}

function readTable<Kind extends ImportKind>(
  kind: Kind,
  table: Table,
  sheets: Sheet[],
): RecordByKind[Kind][] {
  const readers: Readers = READERS;
  try {
    const records = readers[kind](table, sheets);
    if (table.rows.length === 0 && table.log.errorCount === 0) {
      table.addHeaderError(null, 'There are no rows under the headings.');
    }
    // Only the employees' store can add to the errors of a file that has some.
    return table.log.errorCount === 0 || kind === 'employees' ? records : [];
  } catch (error) {
    if (error instanceof StopReadingError) {
      return [];
    }
    throw error;
  } finally {
    reportAnswers(table);
  }
}

/** Reads the records of `kind` from the sheet whose headings fit it best. */
export function parseSheets<Kind extends ImportKind>(
  kind: Kind,
  sheets: Sheet[],
  context: ImportContext,
  log = new IssueLog(),
) {
  const table = selectTable(kind, sheets, context, log);
  const otherSheets = sheets.filter(sheet => sheet !== table?.header.sheet);
  return {
    records: table ? readTable(kind, table, sheets) : [],
    issues: log.issues,
    columns: table?.columns ?? {},
    answers: table ? listLastingAnswers(table) : [],
    summary: {
      sheet: table?.header.sheet.name ?? null,
      row_count: table?.rows.length ?? 0,
      ignored_columns: table?.listUnreadColumns().map(({ name }) => name) ?? [],
      ignored_sheets: otherSheets.flatMap(sheet => sheet.name ?? []),
    },
  };
}
