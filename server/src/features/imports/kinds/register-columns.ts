import type { LineKind } from '@muster/domain/payslips/schemas';
import { getText, isBlank, type Column } from '../sheet/cells';
import type { Table } from '../sheet/table';
import type { PayslipField } from './headings';
import { listDetailColumns } from './payslip-details';

/** Headings of numbers that are not pay: counts, rates, dates and identifiers. */
const NON_AMOUNT_HEADING =
  /\b(days?|hours|hrs|no|number|id|code|date|year|rate|name)\W*$|^(#|s\W*[lr]?\W*(no)?\W*|(no\.? of |total )?(days|hours) .*|date of .*|present|absent|department|designation|grade|site|location|branch|phone|mobile|doj|dob|uan|pan|ifsc|iban|ctc|bank( account| a\/c)?|.*employer.*|total)$/i;

/** Loss of pay counts days before Gross, and is a deduction after it. */
const UNPAID_DAYS_HEADING = /^(lop|lwp)$/i;

/** A number with at most a currency mark beside it, or a formula's error. */
const AMOUNT_LIKE_TEXT = /^#|^[^\p{N} ]{0,3} ?[-(]?\p{N}\P{L}*\p{L}{0,3}$/u;

function holdsOnlyText(table: Table<PayslipField>, column: Column): boolean {
  const texts = table
    .listCells(column)
    .filter(cell => !isBlank(cell))
    .map(getText);
  return texts.length > 0 && !texts.some(text => AMOUNT_LIKE_TEXT.test(text));
}

/**
 * Amounts before Gross are earnings. Those after it, up to Total Deductions or
 * Net Pay, are deductions.
 */
export function classifyRegisterColumns(
  table: Table<PayslipField>,
): Record<LineKind, Column[]> {
  const { gross, total_deductions, net } = table.columns;
  const grossIndex = gross?.index ?? 0;
  const fieldIndexes = [
    ...Object.values(table.columns),
    ...listDetailColumns(table),
  ].map(({ index }) => index);
  const candidates = table.allColumns.filter(
    ({ index, heading }) =>
      heading &&
      !fieldIndexes.includes(index) &&
      !NON_AMOUNT_HEADING.test(heading.replace(/_/g, ' ')),
  );
  const closingTotals = [total_deductions, net].filter(
    column => column !== undefined,
  );
  const endIndex = Math.min(
    ...closingTotals
      .map(({ index }) => index)
      .filter(index => index > grossIndex),
  );

  // A column of text is ignored only where a total shows that no amount is missing.
  return {
    earning: candidates
      .filter(({ index }) => index < grossIndex)
      .filter(({ heading }) => !UNPAID_DAYS_HEADING.test(heading))
      .filter(column => !holdsOnlyText(table, column)),
    deduction: candidates
      .filter(({ index }) => index > grossIndex && index < endIndex)
      .filter(
        column => closingTotals.length === 0 || !holdsOnlyText(table, column),
      ),
  };
}
