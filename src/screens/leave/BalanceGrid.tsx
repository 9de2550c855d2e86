import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scale } from '../../themes/scale';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';

interface BalanceGridProps {
  balances: readonly LeaveBalance[];
  renderBalance(balance: LeaveBalance): ReactNode;
}

/** Three to a row; two with large text, or when four would leave one alone. */
export function BalanceGrid({ balances, renderBalance }: BalanceGridProps) {
  const { fontScale } = useWindowDimensions();
  const hasTwoColumns =
    balances.length === 4 || fontScale > COMPACT_FONT_SCALE_LIMIT;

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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: scale(10) },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  thirdCell: { flexGrow: 1, flexBasis: '28%' },
});
