import {
  compareAmounts,
  subtractAmounts,
  sumAmounts,
} from '../money/arithmetic';
import { getLabelKey } from './labels';
import type {
  LineChange,
  LineKind,
  NewPayslip,
  PayslipComparison,
  PayslipContent,
  PayslipDetail,
  PayslipLine,
  RevisionComparison,
} from './schemas';
import { computeTotals, type PayslipAmounts } from './totals';

export type MonthlyLines = Pick<NewPayslip, 'month' | 'currency' | 'lines'>;

/** Repeated labels are summed. */
function groupByLabel({ lines, currency }: PayslipAmounts, kind: LineKind) {
  const linesByKey = new Map<string, PayslipLine>();
  for (const line of lines.filter(candidate => candidate.kind === kind)) {
    const key = getLabelKey(line);
    const subtotal = linesByKey.get(key)?.amount ?? '0';
    linesByKey.set(key, {
      ...line,
      amount: sumAmounts([subtotal, line.amount], currency),
    });
  }
  return linesByKey;
}

function listChangesOfKind(
  current: PayslipAmounts,
  previous: PayslipAmounts,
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

function listLineChanges(current: PayslipAmounts, previous: PayslipAmounts) {
  return [
    ...listChangesOfKind(current, previous, 'earning'),
    ...listChangesOfKind(current, previous, 'deduction'),
  ];
}

function listDetailChanges(
  current: PayslipDetail[],
  previous: PayslipDetail[],
) {
  const labelsByKey = new Map(
    [...previous, ...current].map(detail => [
      getLabelKey(detail),
      detail.label,
    ]),
  );
  const findValue = (details: PayslipDetail[], key: string) =>
    details.find(detail => getLabelKey(detail) === key)?.value ?? null;
  return [...labelsByKey]
    .map(([key, label]) => ({
      label,
      previous_value: findValue(previous, key),
      value: findValue(current, key),
    }))
    .filter(change => change.value !== change.previous_value);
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
    changes: listLineChanges(current, previous),
  };
}

export function compareRevisions(
  current: PayslipContent,
  previous: PayslipContent,
): RevisionComparison {
  const { currency, paid_days, overtime_hours } = previous;
  const { net } = computeTotals(previous);
  return {
    previous: { currency, net, paid_days, overtime_hours },
    changes:
      currency === current.currency ? listLineChanges(current, previous) : [],
    detail_changes: listDetailChanges(current.details, previous.details),
  };
}

/** True for a larger earning or a smaller deduction. */
export function increasesNetPay({ kind, difference }: LineChange): boolean {
  const isIncrease = compareAmounts(difference, '0') > 0;
  return kind === 'earning' ? isIncrease : !isIncrease;
}
