import { findCategory } from '@muster/domain/company/categories';
import {
  checkClaimAmount,
  checkClaimDate,
  checkReceiptCount,
} from '@muster/domain/expenses/limits';
import type { ClaimInput } from '@muster/domain/expenses/schemas';
import { normalizeAmount } from '@muster/domain/money/arithmetic';
import type { EmployeeActor } from '../../core/auth/actors';
import { getCompany } from '../company/queries';
import type { Database } from '../../core/db/query';
import {
  assertNoViolation,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { findEmployeeRow } from '../employees/queries';
import { lockOwnMedia } from '../media/queries';
import type { Write } from '../../core/writes/run-write';

async function assertOwnReceipts(
  db: Database,
  employeeId: string,
  paths: string[],
): Promise<void> {
  const uploads = await lockOwnMedia(db, {
    employeeId,
    kind: 'receipt',
    paths,
  });
  if (uploads.length < paths.length) {
    throw createRuleError({
      code: 'unknown_receipt',
      message:
        "receipt_paths must name the employee's own uploads of kind receipt.",
      field: 'receipt_paths',
    });
  }
}

/** Throws a 422 for a broken rule, and otherwise returns `input` in its stored form. */
export async function validateClaim(
  { db, today }: Write,
  actor: EmployeeActor,
  input: ClaimInput,
): Promise<ClaimInput> {
  assertNoViolation(checkClaimAmount(input));
  const employee = requireRecord(
    await findEmployeeRow(db, actor.companyId, actor.employeeId),
    'employee',
  );
  assertNoViolation(checkClaimDate(input, today, employee));
  assertNoViolation(
    checkReceiptCount(input.status, input.receipt_paths.length),
  );
  await assertOwnReceipts(db, actor.employeeId, input.receipt_paths);

  const { expense_categories } = await getCompany(db, actor.companyId);
  const category = findCategory(expense_categories, input.category);
  if (!category) {
    throw createRuleError({
      code: 'unknown_expense_category',
      message: `category must be one of: ${expense_categories.join(', ')}.`,
      field: 'category',
    });
  }
  return {
    ...input,
    category,
    amount: normalizeAmount(input.amount, input.currency),
  };
}
