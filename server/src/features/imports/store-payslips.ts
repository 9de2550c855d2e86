import { isDeepStrictEqual } from 'node:util';
import { mergePayslips } from '@muster/domain/payslips/merge';
import {
  getPayslipKey,
  normalizeContent,
} from '@muster/domain/payslips/publication';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { differsFromTimesheet } from '@muster/domain/payslips/timesheet-check';
import type { Write } from '../../core/writes/run-write';
import { listEmployeesByIds } from '../employees/identity-queries';
import { publishPayslips } from '../payslips/publish';
import { listPayslipsByKeys } from '../payslips/queries';
import {
  describeMismatches,
  loadTimesheetChecker,
} from '../payslips/timesheet-checks';
import type { ReadOptions } from './kinds/definition';
import { checkPayslipRules, type ImportedPayslip } from './kinds/payslip-rows';
import { addError, addNotice, type IssueLog } from './sheet/issue-log';

async function loadPublishedPayslips(
  { db, actor }: Write,
  payslips: ImportedPayslip[],
): Promise<Map<string, Payslip>> {
  const rows = await listPayslipsByKeys(db, actor, payslips);
  return new Map(rows.map(row => [getPayslipKey(row), row]));
}

function addToPublished(
  published: Payslip,
  addition: ImportedPayslip,
): ImportedPayslip {
  return { ...addition, ...mergePayslips(published, addition) };
}

function checkAddition(
  published: Payslip,
  addition: ImportedPayslip,
  log: IssueLog,
): void {
  if (addition.currency === published.currency) {
    checkPayslipRules(addToPublished(published, addition), log);
  } else {
    addError(
      log,
      { row: addition.row },
      `Amounts in ${addition.currency} cannot be added to the published payslip, which is in ${published.currency}.`,
    );
  }
}

function checkUnchanged(
  published: Payslip,
  payslip: ImportedPayslip,
  log: IssueLog,
): void {
  if (
    !isDeepStrictEqual(normalizeContent(published), normalizeContent(payslip))
  ) {
    addError(
      log,
      { row: payslip.row },
      `A different payslip for ${payslip.month} is already published. Set the existing option to "add" to add these lines to it, or to "replace" to keep only these.`,
    );
  }
}

export async function checkPayslips(
  write: Write,
  payslips: ImportedPayslip[],
  log: IssueLog,
  { existing }: ReadOptions,
): Promise<void> {
  const publishedByKey = await loadPublishedPayslips(write, payslips);
  for (const payslip of payslips) {
    const published = publishedByKey.get(getPayslipKey(payslip));
    if (!published || existing === 'replace') {
      checkPayslipRules(payslip, log);
    } else if (existing === 'add') {
      checkAddition(published, payslip, log);
    } else {
      checkUnchanged(published, payslip, log);
    }
  }
}

async function reportTimesheetMismatches(
  { db, actor }: Write,
  importedPayslips: ImportedPayslip[],
  log: IssueLog,
): Promise<void> {
  const payslips = importedPayslips.map(payslip => ({
    ...payslip,
    ...normalizeContent(payslip),
  }));
  const addCheck = await loadTimesheetChecker(db, payslips);
  const differing = payslips.map(addCheck).filter(differsFromTimesheet);
  const employees = await listEmployeesByIds(
    db,
    actor.companyId,
    differing.map(payslip => payslip.employee_id),
  );
  const labelsById = new Map(
    employees.map(({ id, code, email, full_name }) => [
      id,
      [code ?? email, full_name].filter(Boolean).join(' '),
    ]),
  );
  for (const payslip of differing) {
    addNotice(
      log,
      { row: payslip.row },
      `The payslip of ${labelsById.get(payslip.employee_id)} differs from the closed timesheet: ${describeMismatches(payslip)}.`,
    );
  }
}

export async function storePayslips(
  write: Write,
  importedPayslips: ImportedPayslip[],
  log: IssueLog,
  { existing }: ReadOptions,
) {
  const publishedByKey = await loadPublishedPayslips(write, importedPayslips);
  const payslips = importedPayslips.map(payslip => {
    const published = publishedByKey.get(getPayslipKey(payslip));
    return published && existing === 'add'
      ? addToPublished(published, payslip)
      : payslip;
  });
  const changedPayslips = await publishPayslips(write, payslips);
  await reportTimesheetMismatches(write, payslips, log);
  return changedPayslips.map(({ revision }) => ({ is_new: revision === 1 }));
}
