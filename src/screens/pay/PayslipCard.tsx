import { formatMoney } from '@muster/domain/money/format';
import type { CheckedPayslip } from '@muster/domain/payslips/schemas';
import { differsFromTimesheet } from '@muster/domain/payslips/timesheet-check';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { IconText } from '../../components/text/IconText';
import { useFormat } from '../../hooks/format/useFormat';

interface PayslipCardProps {
  payslip: CheckedPayslip;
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
    >
      {differsFromTimesheet(payslip) && (
        <IconText
          icon={TriangleAlert}
          text={t('check.differs')}
          variant="caption"
          color="waiting"
          iconColor="waiting"
        />
      )}
    </ListCard>
  );
}
