import { formatMoneyChange } from '@muster/domain/money/format';
import { increasesNetPay } from '@muster/domain/payslips/comparison';
import type { LineChange } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { CaptionedRow } from '../../components/cards/CaptionedRow';

interface LineChangeRowsProps {
  changes: LineChange[];
  currency: string;
  /** Replaces the caption that compares a removed line with last month. */
  removedCaption?: string;
}

export function LineChangeRows({
  changes,
  currency,
  removedCaption,
}: LineChangeRowsProps) {
  const { t } = useTranslation('pay');

  function getCaption(change: LineChange): string {
    const { kind, type } = change;
    if (type === 'removed' && removedCaption) {
      return removedCaption;
    }
    const isLowerDeduction = kind === 'deduction' && increasesNetPay(change);
    return t(`changes.${kind}.${type}`, {
      context: isLowerDeduction ? 'lower' : undefined,
    });
  }

  return changes.map(change => (
    <CaptionedRow
      key={`${change.kind} ${change.label}`}
      label={change.label}
      value={formatMoneyChange(change.difference, currency)}
      valueColor={increasesNetPay(change) ? 'good' : 'waiting'}
      caption={getCaption(change)}
    />
  ));
}
