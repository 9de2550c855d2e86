import type { Page, PageQuery } from '@muster/domain/api/pagination';
import type { Company } from '@muster/domain/company/schemas';
import { maskBankAccount } from '@muster/domain/employees/masking';
import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import {
  comparePayslips,
  compareRevisions,
} from '@muster/domain/payslips/comparison';
import { getPayslipFileName } from '@muster/domain/payslips/endpoints';
import type {
  ComparedPayslip,
  YearToDate,
} from '@muster/domain/payslips/schemas';
import {
  getFiscalYearStart,
  sumByCurrency,
} from '@muster/domain/payslips/year-to-date';
import { getMonth } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { getCompany } from '../company/queries';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import type { FileResponse } from '../../core/http/route';
import { renderPayslipInWorker } from './pdf/render-pool';
import {
  findPayslip,
  getPayee,
  listEmployeePayslips,
  listMonthlyTotals,
  type PayslipWithPrevious,
} from './queries';

function addComparison({
  previous_payslip,
  previous_revision,
  ...payslip
}: PayslipWithPrevious): ComparedPayslip {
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
  return { ...page, items: page.items.map(addComparison) };
}

export async function getPayslip(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<ComparedPayslip> {
  return addComparison(
    requireRecord(await findPayslip(db, actor, id), 'payslip'),
  );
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
  { db, clock }: Context,
  actor: EmployeeActor,
  month = getMonth(toLocalDate(clock.now(), actor.timeZone)),
): Promise<YearToDate> {
  const company = await getCompany(db, actor.companyId);
  return sumFiscalYear(db, company, actor.employeeId, month);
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
  const content = await renderPayslipInWorker({
    company,
    employee: { ...payee, bank_account },
    payslip,
    yearToDate: await sumFiscalYear(db, company, employee_id, month),
  });
  return {
    mime: PDF_MIME_TYPE,
    fileName: getPayslipFileName(month),
    content,
  };
}
