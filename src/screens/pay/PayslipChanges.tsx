import { formatMoneyChange } from '@muster/domain/money/format';
import type { PayslipComparison } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { LineChangeRows } from './LineChangeRows';

interface PayslipChangesProps {
  comparison: PayslipComparison;
  currency: string;
}

export function PayslipChanges({ comparison, currency }: PayslipChangesProps) {
  const { previous_month, net_difference, changes } = comparison;
  const { t } = useTranslation('pay');
  const { formatMonth } = useFormat();

  return (
    <>
      <SectionHeader
        title={t('changes.title', { month: formatMonth(previous_month) })}
      />
      {changes.length === 0 ? (
        <Card>
          <Text color="muted">{t('changes.none')}</Text>
        </Card>
      ) : (
        <Card>
          <LineChangeRows changes={changes} currency={currency} />
          <Divider />
          <ValueRow
            isTotal
            label={t('changes.net')}
            value={formatMoneyChange(net_difference, currency)}
          />
        </Card>
      )}
    </>
  );
}
