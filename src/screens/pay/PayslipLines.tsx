import { formatMoney } from '@muster/domain/money/format';
import type { LineKind, Payslip } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { SectionHeader } from '../../components/layout/SectionHeader';

const SECTIONS = {
  earning: { titleKey: 'earnings', totalKey: 'grossPay', totalField: 'gross' },
  deduction: {
    titleKey: 'deductions',
    totalKey: 'totalDeductions',
    totalField: 'deductions',
  },
} as const;

interface PayslipLinesProps {
  payslip: Payslip;
  kind: LineKind;
}

export function PayslipLines({ payslip, kind }: PayslipLinesProps) {
  const { t } = useTranslation('pay');
  const { titleKey, totalKey, totalField } = SECTIONS[kind];
  const { currency } = payslip;
  const lines = payslip.lines.filter(line => line.kind === kind);

  return (
    <>
      <SectionHeader title={t(titleKey)} />
      <Card>
        {lines.map(({ label, amount }, index) => (
          <ValueRow
            key={index}
            label={label}
            value={formatMoney(amount, currency)}
          />
        ))}
        {lines.length > 0 && <Divider />}
        <ValueRow
          isTotal
          label={t(totalKey)}
          value={formatMoney(payslip[totalField], currency)}
        />
      </Card>
    </>
  );
}
