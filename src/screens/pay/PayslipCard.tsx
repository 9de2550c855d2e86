import { formatMoney } from '@muster/domain/money/format';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { useFormat } from '../../hooks/format/useFormat';

interface PayslipCardProps {
  payslip: Payslip;
}

export function PayslipCard({ payslip }: PayslipCardProps) {
  const { id, month, gross, net, currency, revision } = payslip;
  const { t } = useTranslation('pay');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();

  return (
    <ListCard
      title={formatMonth(month)}
      subtitle={t('grossAmount', { amount: formatMoney(gross, currency) })}
      value={formatMoney(net, currency)}
      badge={
        revision > 1 ? { label: t('revised'), tone: 'neutral' } : undefined
      }
      onPress={() => navigation.navigate('PayslipDetail', { id })}
    />
  );
}
