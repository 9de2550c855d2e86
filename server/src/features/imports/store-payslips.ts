import { isDeepStrictEqual } from 'node:util';
import { mergePayslips } from '@muster/domain/payslips/merge';
import {
  getPayslipKey,
  normalizeContent,
} from '@muster/domain/payslips/publication';
import { newPayslipSchema } from '@muster/domain/payslips/schemas';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { differsFromTimesheet } from '@muster/domain/payslips/timesheet-check';
import { checkPayslip } from '@muster/domain/payslips/totals';
import type { Write } from '../../core/writes/run-write';
import { publishPayslips } from '../payslips/publish';
import { listPayslipsByKeys } from '../payslips/queries';
import {
  describeMismatches,
  loadTimesheetChecker,
} from '../payslips/timesheet-checks';
import type { StoreContext } from './import-context';
import type { ImportedPayslip } from './kinds/payslips';
import { CellError, tryParse } from './sheet/cells';

/** Returns what to publish. Throws a `CellError` if that is unclear or not valid. */
function resolvePayslip(
  imported: ImportedPayslip,
  published: Payslip | undefined,
  { existing }: StoreContext,
): ImportedPayslip {
  const isChange =
    published &&
    !isDeepStrictEqual(normalizeContent(published), normalizeContent(imported));
  if (isChange && !existing) {
    throw new CellError(
      `A different payslip for ${imported.month} is already published, here and perhaps in later rows. The file's lines can be added to such payslips, or replace them.`,
      { option: 'existing', choices: ['add', 'replace'] },
    );
  }
  const base = existing === 'add' ? published : undefined;
  if (base && base.currency !== imported.currency) {
    throw new CellError(
      `Amounts in ${imported.currency} cannot be added to the published payslip, which is in ${base.currency}.`,
    );
  }
  const payslip = { ...imported, ...(base && mergePayslips(base, imported)) };
  const problem =
    newPayslipSchema.shape.lines.safeParse(payslip.lines).error?.issues[0] ??
    checkPayslip(payslip);
  if (problem) {
    throw new CellError(`The payslip is not valid. ${problem.message}`);
  }
  return payslip;
}

export async function storePayslips(
  write: Write,
  records: ImportedPayslip[],
  context: StoreContext,
) {
  const { log } = context;
  const stored = await listPayslipsByKeys(write.db, write.actor, records);
  const storedByKey = new Map(stored.map(item => [getPayslipKey(item), item]));
  const payslips = records.flatMap(record => {
    const published = storedByKey.get(getPayslipKey(record));
    const payslip = tryParse(
      () => resolvePayslip(record, published, context),
      error => log.addError(error.message, { row: record.row }, error.question),
    );
    return payslip ? { ...payslip, ...normalizeContent(payslip) } : [];
  });
  if (log.errorCount > 0) {
    return [];
  }
  const changes = await publishPayslips(write, payslips);

  const addCheck = await loadTimesheetChecker(write.db, payslips);
  for (const payslip of payslips.map(addCheck).filter(differsFromTimesheet)) {
    log.addNotice(
      `The payslip of ${payslip.employeeLabel} differs from the closed timesheet: ${describeMismatches(payslip)}.`,
      { row: payslip.row },
    );
  }
  return changes.map(({ revision }) => ({ is_new: revision === 1 }));
}
