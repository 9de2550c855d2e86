import type { PayslipDetail } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { SectionHeader } from '../../components/layout/SectionHeader';

interface PayslipDetailsProps {
  details: PayslipDetail[];
}

export function PayslipDetails({ details }: PayslipDetailsProps) {
  const { t } = useTranslation('pay');
  return (
    <>
      <SectionHeader title={t('details')} />
      <Card>
        {details.map((detail, index) => (
          <ValueRow key={index} {...detail} />
        ))}
      </Card>
    </>
  );
}
