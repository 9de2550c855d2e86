import type { Employment } from '@muster/domain/employees/employment';
import type { Employee } from '@muster/domain/employees/schemas';
import type { ReadOptions } from '@muster/domain/imports/schemas';
import type { Holiday } from '@muster/domain/schedule/schemas';
import type { Column } from './sheet/header';
import type { IssueLog } from './sheet/issue-log';
import type { NamedRecord } from './values/choices';
import type { NamedShifts } from './values/shifts';

export type StoredEmployee = Employment &
  Pick<Employee, 'id' | 'code' | 'email' | 'full_name' | 'site_id' | 'active'>;

/** The company's stored data that a file can refer to. */
export interface CompanyData {
  currency: string;
  employees: StoredEmployee[];
  sites: NamedRecord[];
  leaveTypes: (NamedRecord & { needs_entitlement: boolean })[];
  /** "employee_id,year,leave_type_id" of each balance that has an entitlement. */
  entitlementKeys: string[];
  holidays: Pick<Holiday, 'date' | 'name' | 'site_ids'>[];
  rememberedAnswers: [name: string, answer: string][];
}

export interface ImportContext
  extends CompanyData, Omit<ReadOptions, 'columns' | 'shifts'> {
  today: string;
  /** The operator's answers, by column name in lower case. */
  columns?: Map<string, string>;
  shifts?: NamedShifts;
}

/** What a store needs to report the issues that only the database can show. */
export interface StoreContext extends Pick<ReadOptions, 'existing'> {
  log: IssueLog;
  columns: Partial<Record<string, Column>>;
}
