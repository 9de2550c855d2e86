import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { scaleSize } from '../../themes/scale';

interface BalanceGridProps {
  balances: readonly LeaveBalance[];
  renderBalance(balance: LeaveBalance): ReactNode;
}

/** Three to a row; two with large text, or when four would leave one alone. */
export function BalanceGrid({ balances, renderBalance }: BalanceGridProps) {
  const hasLargeText = useHasLargeText();
  const hasTwoColumns = balances.length === 4 || hasLargeText;

  return (
    <View style={styles.grid}>
      {balances.map(balance => (
        <View
          key={balance.leave_type_id}
          style={hasTwoColumns ? styles.halfCell : styles.thirdCell}
        >
          {renderBalance(balance)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: scaleSize(10) },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  thirdCell: { flexGrow: 1, flexBasis: '28%' },
});
