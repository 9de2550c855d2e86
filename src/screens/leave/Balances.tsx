import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useNavigation } from '@react-navigation/native';
import { BalanceCard } from './BalanceCard';
import { BalanceGrid } from './BalanceGrid';
import { NoBalanceNotice } from './NoBalanceNotice';

interface BalancesProps {
  balances: readonly LeaveBalance[];
}

/** A ring for each leave type; pressing one opens its statement. */
export function Balances({ balances }: BalancesProps) {
  const navigation = useNavigation();
  if (balances.length === 0) {
    return <NoBalanceNotice />;
  }

  return (
    <BalanceGrid
      balances={balances}
      renderBalance={balance => (
        <BalanceCard
          balance={balance}
          onPress={() =>
            navigation.navigate('LeaveStatement', { id: balance.leave_type_id })
          }
        />
      )}
    />
  );
}
