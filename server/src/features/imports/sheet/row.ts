import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import { CellError, UNCALCULATED_FORMULA, isBlank, tryParse } from './cells';
import type { Cell, CellParser, SheetRow } from './cells';
import type { Column } from './header';
import { StopReadingError, type IssueLog } from './issue-log';

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#{2,})$/;

/** A column, or the field that it holds. Undefined stands for the whole row. */
export type ColumnKey<Field extends string> = Field | Column | undefined;

/** What the rows of one table share. */
interface TableState<Field extends string> {
  columns: Partial<Record<Field, Column>>;
  log: IssueLog;
  readColumns: Set<Column>;
  rowNumbersByScope: Map<string, Map<string, number>>;
}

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

/** A table's row. A cell that cannot be read becomes an error in the table's log. */
export class Row<Field extends string = string> {
  constructor(
    private readonly table: TableState<Field>,
    readonly source: SheetRow,
  ) {}

  private findColumn(key: ColumnKey<Field>): Column | undefined {
    return typeof key === 'string' ? this.table.columns[key] : key;
  }

  getAddress(key?: ColumnKey<Field>) {
    const column = this.findColumn(key)?.name ?? null;
    return { row: this.source.number, column };
  }

  getCell(key: ColumnKey<Field>): Cell {
    const column = this.findColumn(key);
    return (column && this.source.cells[column.index]) ?? '';
  }

  hasValue(key: ColumnKey<Field>): boolean {
    return !isBlank(this.getCell(key));
  }

  addError(key: ColumnKey<Field>, message: string): void {
    this.table.log.addError(message, this.getAddress(key));
  }

  addNotice(key: ColumnKey<Field>, message: string): void {
    this.table.log.addNotice(message, this.getAddress(key));
  }

  /** Returns undefined for a blank cell, a missing column or an error. */
  readCell<Value>(key: ColumnKey<Field>, parseCell: CellParser<Value>) {
    const { log, readColumns } = this.table;
    if (log.errorCount >= MAX_ISSUE_COUNT) {
      log.addNotice('There are too many errors, so the rest was not checked.');
      throw new StopReadingError();
    }
    const column = this.findColumn(key);
    if (!column) {
      return undefined;
    }
    readColumns.add(column);
    const cell = this.getCell(column);
    return tryParse(
      () => {
        assertNoFormulaError(cell);
        return isBlank(cell) ? undefined : parseCell(cell);
      },
      ({ message, question }) =>
        log.addError(message, this.getAddress(column), question),
    );
  }

  requireCell<Value>(key: ColumnKey<Field>, parseCell: CellParser<Value>) {
    if (!this.hasValue(key)) {
      this.addError(key, 'A value is required.');
    }
    return this.readCell(key, parseCell);
  }

  /** Logs an error, and returns false, if an earlier row has the same `values` for `subject`. */
  checkUnique(key: ColumnKey<Field>, subject: string, ...values: string[]) {
    // A map for each scope spares a long file one joined string for each row.
    const value = values.pop() ?? '';
    const scope = subject + values.join();
    const rowNumbers = this.table.rowNumbersByScope.get(scope) ?? new Map();
    this.table.rowNumbersByScope.set(scope, rowNumbers);
    const earlierNumber = rowNumbers.get(value);
    if (earlierNumber) {
      this.addError(key, `Repeats the ${subject} of row ${earlierNumber}.`);
    } else {
      rowNumbers.set(value, this.source.number);
    }
    return !earlierNumber;
  }
}
