import { isBalanceInUse } from '@muster/domain/leave/balance';
import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useState } from 'react';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { BalanceBreakdown } from './BalanceBreakdown';
import { BalanceCard } from './BalanceCard';
import { BalanceGrid } from './BalanceGrid';
import { NoBalanceNotice } from './NoBalanceNotice';

interface BalancesProps {
  balances: readonly LeaveBalance[];
}

/** A ring for each leave type; pressing one shows the sum behind it. */
export function Balances({ balances }: BalancesProps) {
  const [selectedTypeId, setSelectedTypeId] = useState<string | null>(null);
  const balancesInUse = balances.filter(isBalanceInUse);
  const selectedBalance = balances.find(
    balance => balance.leave_type_id === selectedTypeId,
  );
  if (balancesInUse.length === 0) {
    return <NoBalanceNotice />;
  }

  return (
    <>
      <BalanceGrid
        balances={balancesInUse}
        renderBalance={balance => (
          <BalanceCard
            balance={balance}
            onPress={() => setSelectedTypeId(balance.leave_type_id)}
          />
        )}
      />
      {selectedBalance && (
        <BottomSheet
          isVisible
          title={`${selectedBalance.name} · ${selectedBalance.year}`}
          onClose={() => setSelectedTypeId(null)}
        >
          <BalanceBreakdown balance={selectedBalance} />
        </BottomSheet>
      )}
    </>
  );
}
