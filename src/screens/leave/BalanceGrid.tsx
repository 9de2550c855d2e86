import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { scaleSize } from '../../themes/scale';

/** The body text that fits in a row's cells on the narrowest phone. */
const CHARACTERS_PER_ROW = 30;

interface BalanceGridProps {
  balances: readonly LeaveBalance[];
  renderBalance(balance: LeaveBalance): ReactNode;
}

/** Up to three to a row, and fewer where a word of a name would have to break. */
function getCellStyle(
  balances: readonly LeaveBalance[],
  hasLargeText: boolean,
) {
  const words = balances.flatMap(balance => balance.name.split(/\s/));
  const wordLength = Math.max(...words.map(word => word.length));
  const rowLength = hasLargeText
    ? CHARACTERS_PER_ROW / 1.5
    : CHARACTERS_PER_ROW;
  if (wordLength > rowLength / 2) {
    return styles.fullCell;
  }
  // Three columns would leave a fourth balance alone.
  return hasLargeText || balances.length === 4 || wordLength > rowLength / 3
    ? styles.halfCell
    : styles.thirdCell;
}

export function BalanceGrid({ balances, renderBalance }: BalanceGridProps) {
  const cellStyle = getCellStyle(balances, useHasLargeText());

  return (
    <View style={styles.grid}>
      {balances.map(balance => (
        <View key={balance.leave_type_id} style={cellStyle}>
          {renderBalance(balance)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: scaleSize(10) },
  fullCell: { flexBasis: '100%' },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  thirdCell: { flexGrow: 1, flexBasis: '28%' },
});
