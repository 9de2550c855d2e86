import { formatMoneyChange } from '@muster/domain/money/format';
import { increasesNetPay } from '@muster/domain/payslips/comparison';
import type { LineChange } from '@muster/domain/payslips/schemas';
import { CaptionedRow } from '../../components/cards/CaptionedRow';

interface LineChangeRowsProps {
  changes: LineChange[];
  currency: string;
  getCaption(change: LineChange): string;
}

export function LineChangeRows({
  changes,
  currency,
  getCaption,
}: LineChangeRowsProps) {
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
