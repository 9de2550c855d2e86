import type { Employee } from '@muster/domain/employees/schemas';
import type { ExistingMode } from '@muster/domain/imports/schemas';
import type { Holiday } from '@muster/domain/schedule/schemas';
import type { Synonyms } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import type { NamedRecord } from '../values/choices';
import type { DateOptions } from '../values/date-order';
import type { NamedShifts } from '../values/shifts';

export type StoredEmployee = Pick<
  Employee,
  | 'id'
  | 'code'
  | 'email'
  | 'site_id'
  | 'active'
  | 'joined_on'
  | 'left_on'
  | 'earlier_periods'
>;

/** The company's stored data that a file can refer to. */
export interface CompanyData {
  currency: string;
  employees: StoredEmployee[];
  sites: NamedRecord[];
  leaveTypes: NamedRecord[];
  holidays: Pick<Holiday, 'date' | 'name' | 'site_ids'>[];
}

/** What the operator says about a file, where the file itself is ambiguous. */
export interface ReadOptions extends Pick<DateOptions, 'dateOrder'> {
  sheetName?: string;
  existing?: ExistingMode;
  namedShifts?: NamedShifts;
}

export type ImportContext = CompanyData & DateOptions & ReadOptions;

/** One layout of a sheet, such as a roster's list or its grid. */
export interface SheetForm<Field extends string, Item> {
  /** The header must have one field of each list. */
  requiredFields: Field[][];
  /** The records are complete only if `table.log` has no errors. */
  readRecords(table: Table<Field>, context: ImportContext): Item[];
}

export interface ImportDefinition<Field extends string, Item> {
  headings: Synonyms<Field>;
  selectForm(table: Table<Field>): SheetForm<Field, Item>;
}
