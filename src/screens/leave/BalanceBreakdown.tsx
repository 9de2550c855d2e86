import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';

const BALANCE_PARTS = ['entitled', 'used', 'pending'] as const;

interface BalanceBreakdownProps {
  balance: LeaveBalance;
}

export function BalanceBreakdown({ balance }: BalanceBreakdownProps) {
  const { t } = useTranslation('leave');
  const { formatAmount } = useLeaveFormat();
  return (
    <Card>
      {BALANCE_PARTS.map(part => (
        <ValueRow
          key={part}
          label={t(`balance.${part}`)}
          value={formatAmount(balance[`${part}_hours`])}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={t('balance.remaining')}
        value={formatAmount(balance.remaining_hours)}
        valueColor={balance.remaining_hours < 0 ? 'bad' : 'text'}
      />
    </Card>
  );
}
