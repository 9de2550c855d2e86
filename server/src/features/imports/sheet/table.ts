import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import {
  CellError,
  UNCALCULATED_FORMULA,
  getCell,
  getText,
  isBlank,
  type Cell,
  type Column,
  type MergedRange,
  type Row,
} from './cells';
import { assignColumns } from './field-columns';
import type { Header } from './header';
import { addError, addNotice, type IssueLog } from './issue-log';
import { isFootnoteRow, isRepeatedHeader, isTotalRow } from './skipped-rows';

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#{2,})$/;

/** Throws a `CellError` for a cell that it cannot read. */
export type CellParser<Value> = (cell: Cell) => Value | undefined;

/** Ends the reading of a table whose log has `MAX_ISSUE_COUNT` errors. */
export class TooManyErrorsError extends Error {}

function assertNoFormulaError(cell: Cell): void {
  if (cell === UNCALCULATED_FORMULA) {
    throw new CellError(
      'The formula has no saved result. Open the workbook in a spreadsheet program, recalculate it and save it again.',
    );
  }
  if (typeof cell === 'string' && FORMULA_ERROR.test(cell)) {
    throw new CellError(`The cell shows the spreadsheet error ${cell}.`);
  }
}

function selectDataRows(header: Header<string>, log: IssueLog): Row[] {
  const { sheet, row: headerRow } = header;
  const isDelimitedText = sheet.name === null;
  return sheet.rows.filter(row => {
    if (row.number < headerRow.number || isRepeatedHeader(row, headerRow)) {
      return false;
    }
    if (isTotalRow(row, header)) {
      addNotice(log, { row }, 'This row of totals was skipped.');
      return false;
    }
    if (isFootnoteRow(row)) {
      addNotice(log, { row }, 'This footnote was skipped.');
      return false;
    }
    if (
      isDelimitedText &&
      row.cells.slice(headerRow.cells.length).some(Boolean)
    ) {
      addError(
        log,
        { row },
        'The row has more values than there are headings. Put quotes around any value that contains the separator.',
      );
      return false;
    }
    return true;
  });
}

/** The data rows under a header. A cell that cannot be read becomes an error in `log`. */
export class Table<Field extends string> {
  readonly headerRow: Row;
  readonly titleRows: Row[];
  readonly rows: Row[];
  readonly mergedRanges: MergedRange[];
  readonly columns: Partial<Record<Field, Column>>;
  readonly allColumns: Column[];
  private readonly readColumnIndexes = new Set<number>();
  private readonly rowNumbersByScope = new Map<string, Map<string, number>>();

  constructor(
    header: Header<Field>,
    readonly log: IssueLog,
  ) {
    const { sheet, row: headerRow } = header;
    this.headerRow = headerRow;
    this.titleRows = sheet.rows.slice(0, sheet.rows.indexOf(headerRow));
    this.rows = selectDataRows(header, log);
    this.mergedRanges = sheet.mergedRanges ?? [];
    this.columns = assignColumns(header, log);
    const columnCount = this.rows.reduce(
      (count, row) => Math.max(count, row.cells.length),
      headerRow.cells.length,
    );
    this.allColumns = Array.from({ length: columnCount }, (_item, index) => ({
      index,
      heading: getText(headerRow.cells[index] ?? ''),
    }));
  }

  /** Returns undefined for a blank cell, a missing column or an error. */
  readCell<Value>(
    row: Row,
    column: Column | undefined,
    parseCell: CellParser<Value>,
  ): Value | undefined {
    if (this.log.error_count >= MAX_ISSUE_COUNT) {
      throw new TooManyErrorsError();
    }
    if (!column) {
      return undefined;
    }
    this.readColumnIndexes.add(column.index);
    const cell = getCell(row, column);
    try {
      assertNoFormulaError(cell);
      return isBlank(cell) ? undefined : parseCell(cell);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      addError(this.log, { row, column }, error.message);
      return undefined;
    }
  }

  readRequiredCell<Value>(
    row: Row,
    column: Column | undefined,
    parseCell: CellParser<Value>,
  ): Value | undefined {
    if (isBlank(getCell(row, column))) {
      addError(this.log, { row, column }, 'A value is required.');
    }
    return this.readCell(row, column, parseCell);
  }

  /** For columns whose blank cells are examined without `readCell`. */
  markAsRead(columns: (Column | undefined)[]): void {
    columns.forEach(
      column => column && this.readColumnIndexes.add(column.index),
    );
  }

  listCells(column: Column | undefined): Cell[] {
    return column ? this.rows.map(row => getCell(row, column)) : [];
  }

  /** Logs an error, and returns false, when `key` has occurred before in `scope`. */
  checkUnique(
    row: Row,
    column: Column | undefined,
    keyName: string,
    key: string,
    scope = '',
  ): boolean {
    const columnScope = `${column?.index} ${scope}`;
    const rowNumbersByKey =
      this.rowNumbersByScope.get(columnScope) ?? new Map<string, number>();
    this.rowNumbersByScope.set(columnScope, rowNumbersByKey);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber === undefined) {
      rowNumbersByKey.set(key, row.number);
      return true;
    }
    addError(
      this.log,
      { row, column },
      `Repeats the ${keyName} of row ${firstRowNumber}.`,
    );
    return false;
  }

  /** The columns that hold something and that `readCell` never read. */
  listUnreadColumns(): Column[] {
    return this.allColumns
      .filter(column => !this.readColumnIndexes.has(column.index))
      .filter(column => column.heading || this.listCells(column).some(Boolean));
  }
}
