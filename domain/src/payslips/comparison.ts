import {
  compareAmounts,
  subtractAmounts,
  sumAmounts,
} from '../money/arithmetic';
import type {
  LineChange,
  LineKind,
  NewPayslip,
  PayslipComparison,
  PayslipLine,
} from './schemas';
import { computeTotals } from './totals';

export type MonthlyLines = Pick<NewPayslip, 'month' | 'currency' | 'lines'>;

/** Labels match regardless of case and spacing; repeated labels are summed. */
function groupByLabel({ lines, currency }: MonthlyLines, kind: LineKind) {
  const linesByKey = new Map<string, PayslipLine>();
  for (const line of lines.filter(candidate => candidate.kind === kind)) {
    const key = line.label.toLowerCase().replace(/\s+/g, ' ');
    const subtotal = linesByKey.get(key)?.amount ?? '0';
    linesByKey.set(key, {
      ...line,
      amount: sumAmounts([subtotal, line.amount], currency),
    });
  }
  return linesByKey;
}

function listChanges(
  current: MonthlyLines,
  previous: MonthlyLines,
  kind: LineKind,
): LineChange[] {
  const { currency } = current;
  const currentLines = groupByLabel(current, kind);
  const previousLines = groupByLabel(previous, kind);
  const changes: LineChange[] = [];

  for (const [key, { label, amount }] of currentLines) {
    const previousAmount = previousLines.get(key)?.amount;
    const type = previousAmount === undefined ? 'added' : 'changed';
    const difference = subtractAmounts(amount, previousAmount ?? '0', currency);
    changes.push({ kind, label, type, difference });
  }
  for (const [key, { label, amount }] of previousLines) {
    if (!currentLines.has(key)) {
      const difference = subtractAmounts('0', amount, currency);
      changes.push({ kind, label, type: 'removed', difference });
    }
  }
  return changes.filter(change => compareAmounts(change.difference, '0') !== 0);
}

export function comparePayslips(
  current: MonthlyLines,
  previous: MonthlyLines | null,
): PayslipComparison | null {
  if (previous?.currency !== current.currency) {
    return null;
  }
  return {
    previous_month: previous.month,
    net_difference: subtractAmounts(
      computeTotals(current).net,
      computeTotals(previous).net,
      current.currency,
    ),
    changes: [
      ...listChanges(current, previous, 'earning'),
      ...listChanges(current, previous, 'deduction'),
    ],
  };
}

/** True for a larger earning or a smaller deduction. */
export function increasesNetPay({ kind, difference }: LineChange): boolean {
  const isIncrease = compareAmounts(difference, '0') > 0;
  return kind === 'earning' ? isIncrease : !isIncrease;
}
