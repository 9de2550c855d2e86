import type { Page, PageQuery } from '@muster/domain/api/pagination';
import type { Company } from '@muster/domain/company/schemas';
import { findEmploymentPeriod } from '@muster/domain/employees/employment';
import { maskBankAccount } from '@muster/domain/employees/masking';
import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import {
  comparePayslips,
  compareRevisions,
} from '@muster/domain/payslips/comparison';
import type { PayslipListQuery } from '@muster/domain/payslips/admin-endpoints';
import { getPayslipFileName } from '@muster/domain/payslips/endpoints';
import type {
  CheckedPayslip,
  ComparedPayslip,
  YearToDate,
} from '@muster/domain/payslips/schemas';
import {
  getFiscalYearStart,
  sumByCurrency,
} from '@muster/domain/payslips/year-to-date';
import { getMonth } from '@muster/domain/time/calendar';
import { getPayPeriod } from '@muster/domain/timesheets/periods';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import { mapPage } from '../../core/db/pagination';
import { getCompany } from '../company/queries';
import { type Context, getToday } from '../../core/context';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import type { FileResponse } from '../../core/http/route';
import { getPayCalendar } from '../timesheets/period-queries';
import { renderPayslipInWorker } from './pdf/render-pool';
import {
  findPayslip,
  getPayee,
  listCompanyPayslips,
  listEmployeePayslips,
  listMonthlyTotals,
  type PayslipWithPrevious,
} from './queries';
import { loadTimesheetChecker } from './timesheet-checks';

function addComparison({
  previous_payslip,
  previous_revision,
  ...payslip
}: PayslipWithPrevious & CheckedPayslip): ComparedPayslip {
  return {
    ...payslip,
    comparison: comparePayslips(payslip, previous_payslip),
    revision_comparison:
      previous_revision && compareRevisions(payslip, previous_revision),
  };
}

export async function listPayslips(
  { db }: Context,
  actor: EmployeeActor,
  query: PageQuery,
): Promise<Page<ComparedPayslip>> {
  const page = await listEmployeePayslips(db, actor, query);
  const addCheck = await loadTimesheetChecker(db, page.items);
  return mapPage(page, payslip => addComparison(addCheck(payslip)));
}

export async function listCheckedPayslips(
  { db }: Context,
  actor: AdminActor,
  query: PayslipListQuery,
): Promise<Page<CheckedPayslip>> {
  const page = await listCompanyPayslips(db, actor.companyId, query);
  const addCheck = await loadTimesheetChecker(db, page.items);
  return mapPage(page, addCheck);
}

export async function getPayslip(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<ComparedPayslip> {
  const payslip = requireRecord(await findPayslip(db, actor, id), 'payslip');
  const addCheck = await loadTimesheetChecker(db, [payslip]);
  return addComparison(addCheck(payslip));
}

async function sumFiscalYear(
  db: Database,
  company: Company,
  employeeId: string,
  toMonth: string,
): Promise<YearToDate> {
  const fromMonth = getFiscalYearStart(
    toMonth,
    company.fiscal_year_start_month,
  );
  const payslips = await listMonthlyTotals(db, employeeId, fromMonth, toMonth);
  return {
    from_month: fromMonth,
    to_month: toMonth,
    items: sumByCurrency(payslips),
    next_cursor: null,
  };
}

export async function getYearToDate(
  context: Context,
  actor: EmployeeActor,
  month = getMonth(getToday(context, actor)),
): Promise<YearToDate> {
  const company = await getCompany(context.db, actor.companyId);
  return sumFiscalYear(context.db, company, actor.employeeId, month);
}

/** Rendered for each request, so a replaced payslip leaves no stale file. */
export async function getPayslipPdf(
  { db, secrets }: Context,
  actor: Actor,
  id: string,
): Promise<FileResponse> {
  const payslip = requireRecord(await findPayslip(db, actor, id), 'payslip');
  const { employee_id, month } = payslip;
  const company = await getCompany(db, actor.companyId);
  const { encrypted_bank_account, ...payee } = await getPayee(db, id);
  const bank_account =
    encrypted_bank_account &&
    maskBankAccount(secrets.decryptText(encrypted_bank_account));
  const period = getPayPeriod(await getPayCalendar(db, company.id), month);
  // Someone who was hired again has a later `joined_on` than this payslip's.
  const { joined_on } =
    findEmploymentPeriod(payee, period.to) ??
    findEmploymentPeriod(payee, period.from) ??
    payee;
  const content = await renderPayslipInWorker({
    company,
    employee: { ...payee, joined_on, bank_account },
    payslip,
    period,
    yearToDate: await sumFiscalYear(db, company, employee_id, month),
  });
  return {
    mime: PDF_MIME_TYPE,
    fileName: getPayslipFileName(month),
    content,
  };
}
