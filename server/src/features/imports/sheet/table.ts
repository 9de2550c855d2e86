import { groupBy } from '@muster/domain/collections/group-by';
import type { ImportContext } from '../import-context';
import { findTitlePeriod } from '../values/months';
import { getText, isBlank, listTexts, type Cell } from './cells';
import { listDataRows } from './data-rows';
import type { Column, Header } from './header';
import type { IssueLog } from './issue-log';
import { Row, type ColumnKey } from './row';
import { toComparisonKey } from './synonyms';

/** An answer wins over the field's own name, which wins over a synonym. */
function listBestColumns(field: string, columns: Column[]): Column[] {
  const answeredColumns = columns.filter(column => column.answer);
  const exactColumns = columns.filter(
    column => toComparisonKey(column.heading) === toComparisonKey(field),
  );
  return [answeredColumns, exactColumns].find(list => list[0]) ?? columns;
}

/** The data rows under a header, with a record of which columns were read. */
export class Table<Field extends string = string> {
  readonly columns: Partial<Record<Field, Column>> = {};
  readonly readColumns = new Set<Column>();
  readonly rowNumbersByScope = new Map<string, Map<string, number>>();
  /** The month and the year that the rows above the header name. */
  readonly title: ReturnType<typeof findTitlePeriod>;
  readonly rows: Row<Field>[];

  constructor(
    readonly header: Header,
    readonly context: ImportContext,
    readonly log: IssueLog,
  ) {
    const { sheet, row, columns } = header;
    const titleRows = sheet.rows.slice(0, sheet.rows.indexOf(row));
    this.title = findTitlePeriod(titleRows.flatMap(listTexts));
    this.rows = listDataRows(header, log).map(item => new Row(this, item));
    for (const [field, matches] of groupBy(columns, column => column.field)) {
      if (field && !matches[0]?.isPerDate) {
        this.assignField(field as Field, listBestColumns(field, matches));
      }
    }
  }

  private assignField(field: Field, columns: Column[]): void {
    const [first, second] = columns;
    this.columns[field] = first;
    if (first && second) {
      const choices = columns.map(({ name }) => `${name}=${field}`);
      const reason = `"${first.name}" and "${second.name}" both mean ${field}.`;
      this.addHeaderError(second, reason, choices);
      this.markAsRead(columns);
    }
  }

  /** With `choices`, which are values of the `columns` option, the error is a question. */
  addHeaderError(column: Column | null, reason: string, choices?: string[]) {
    this.log.addError(
      reason,
      { row: this.header.row.number, column: column?.name ?? null },
      choices?.length ? { option: 'columns', choices } : undefined,
    );
  }

  listCells(...keys: ColumnKey<Field>[]): Cell[] {
    return keys.flatMap(key => this.rows.map(row => row.getCell(key)));
  }

  /** The column's distinct texts, without blanks. */
  listValues(key: ColumnKey<Field>, rows = this.rows): string[] {
    const texts = new Set(rows.map(row => getText(row.getCell(key))));
    return [...texts].filter(text => !isBlank(text));
  }

  markAsRead(columns: Column[]): void {
    columns.forEach(column => this.readColumns.add(column));
  }

  /** The columns that hold something and have not been read. */
  listUnreadColumns(): Column[] {
    return this.header.columns
      .filter(column => !this.readColumns.has(column))
      .filter(column => this.rows.some(row => row.getCell(column)));
  }

  /** The unread columns that neither hold a field nor are to be ignored. */
  listUnassignedColumns(): Column[] {
    const taken = [...Object.values(this.columns), ...this.readColumns];
    return this.header.columns.filter(
      column => column.answer !== 'ignore' && !taken.includes(column),
    );
  }

  /** The unassigned columns that have a matching value. */
  listColumnsWith(isMatch: (text: string) => unknown): Column[] {
    const columns = this.listUnassignedColumns();
    return columns.filter(column => this.listValues(column).some(isMatch));
  }
}
