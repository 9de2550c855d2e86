import type { Employee } from '@muster/domain/employees/schemas';
import type { Clock } from '../../core/context';
import type { Database } from '../../core/db/query';

/** Every statement on `db` sees the same snapshot. */
export interface SheetSource {
  db: Database;
  clock: Clock;
}

export type CellValue = string | number | null;

export interface ColumnFormat {
  heading: string;
  /** A `date` is `YYYY-MM-DD` and an `amount` is a decimal string. */
  type: 'text' | 'number' | 'date' | 'amount';
  /** In characters. Defaults to what the heading needs. */
  width?: number;
}

export interface Column<Item> extends ColumnFormat {
  getValue(item: Item): CellValue;
}

export interface Sheet {
  columns: ColumnFormat[];
  /** Lazy: a batch is read from the database when the encoder asks for it. */
  rowBatches: AsyncIterable<CellValue[][]>;
}

export type ExportedEmployee = Pick<Employee, 'code' | 'full_name' | 'email'>;

export function defineColumn<Item>(
  heading: string,
  type: ColumnFormat['type'],
  getValue: (item: Item) => CellValue,
  width?: number,
): Column<Item> {
  return { heading, type, getValue, width };
}

export const EMPLOYEE_COLUMNS: Column<ExportedEmployee>[] = [
  defineColumn('Code', 'text', employee => employee.code, 12),
  defineColumn('Name', 'text', employee => employee.full_name, 26),
  defineColumn('Email', 'text', employee => employee.email, 30),
];

export function createSheet<Item>(
  columns: Column<Item>[],
  itemBatches: AsyncIterable<Item[]>,
): Sheet {
  async function* generateRows() {
    for await (const items of itemBatches) {
      yield items.map(item => columns.map(column => column.getValue(item)));
    }
  }
  return { columns, rowBatches: generateRows() };
}
