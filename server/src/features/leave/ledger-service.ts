import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@muster/domain/api/pagination';
import { buildAccount, type LeaveAccount } from '@muster/domain/leave/account';
import type { LeaveBalanceListQuery } from '@muster/domain/leave/admin-endpoints';
import { computeBalance, listBalances } from '@muster/domain/leave/balance';
import type {
  AdminLeaveBalance,
  LeaveBalance,
} from '@muster/domain/leave/balance-schemas';
import type { LeaveEntryListQuery } from '@muster/domain/leave/endpoints';
import type {
  LeaveEntry,
  LeaveLedger,
} from '@muster/domain/leave/ledger-schemas';
import { buildStatement } from '@muster/domain/leave/statement';
import type { LeaveType } from '@muster/domain/leave/type-schemas';
import { getYear } from '@muster/domain/time/calendar';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import { slicePage, mapPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import { listBalanceKeys } from './balance-queries';
import { getLeaveLedger, getLedgersByEmployee } from './ledger-queries';

/** A context, or its clock with an open transaction. */
type Reader = Pick<Context, 'clock'> & { db: Database };

export function requireType(ledger: LeaveLedger, id: string): LeaveType {
  return requireRecord(
    ledger.types.find(type => type.id === id),
    'leave type',
  );
}

export function requireAccount(
  ledger: LeaveLedger,
  typeId: string,
): LeaveAccount {
  return buildAccount(ledger, requireType(ledger, typeId));
}

/** By default from last year, so that a phone's copy serves on both sides of New Year. */
export function getEmployeeLedger(
  context: Context,
  actor: EmployeeActor,
  firstYear = getYear(getToday(context, actor)) - 1,
): Promise<LeaveLedger> {
  return getLeaveLedger(context.db, actor, firstYear);
}

/** Lists every leave type. `query.year` defaults to the company's current year. */
export async function listEmployeeBalances(
  context: Context,
  actor: EmployeeActor,
  query: PageQuery & { year?: number } = { limit: MAX_PAGE_SIZE },
): Promise<Page<LeaveBalance>> {
  const today = getToday(context, actor);
  const { year = getYear(today) } = query;
  const ledger = await getLeaveLedger(context.db, actor, year);
  return slicePage(listBalances(ledger, year, today), query);
}

export async function listLeaveEntries(
  context: Context,
  actor: Actor,
  employeeId: string,
  query: LeaveEntryListQuery,
): Promise<Page<LeaveEntry>> {
  const today = getToday(context, actor);
  const { year = getYear(today), leave_type_id } = query;
  const ledger = await getLeaveLedger(
    context.db,
    { ...actor, employeeId },
    year,
  );
  const account = requireAccount(ledger, leave_type_id);
  return slicePage(buildStatement(account, year, today), query);
}

export async function listCompanyBalances(
  reader: Reader,
  actor: AdminActor,
  query: LeaveBalanceListQuery,
): Promise<Page<AdminLeaveBalance>> {
  const today = getToday(reader, actor);
  const { year = getYear(query.to ?? query.from ?? today) } = query;
  const page = await listBalanceKeys(reader.db, actor.companyId, query, year);
  const ledgers = await getLedgersByEmployee(
    reader.db,
    actor.companyId,
    page.items.map(key => key.employee_id),
    Math.min(year, ...page.items.map(key => key.year)),
  );
  return mapPage(page, key => {
    const ledger = requireRecord(ledgers.get(key.employee_id), 'employee');
    const account = requireAccount(ledger, key.leave_type_id);
    return { ...key, ...computeBalance(account, key.year, today) };
  });
}
