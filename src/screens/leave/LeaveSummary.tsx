import { isBalanceInUse } from '@muster/domain/leave/balance';
import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';
import { BalanceGrid } from './BalanceGrid';

interface LeaveSummaryProps {
  balances: readonly LeaveBalance[];
}

/** Home's "Leave left" section with its heading; absent without balances. */
export function LeaveSummary({ balances }: LeaveSummaryProps) {
  const { t } = useTranslation('leave');
  const { formatCompactAmount } = useLeaveFormat();
  const navigation = useNavigation();
  const balancesInUse = balances.filter(isBalanceInUse);
  if (balancesInUse.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('summaryTitle')} />
      <BalanceGrid
        balances={balancesInUse}
        renderBalance={({ name, remaining_hours }) => (
          <Card
            style={styles.card}
            onPress={() => navigation.navigate('Tabs', { screen: 'Leave' })}
          >
            <Text
              variant="section"
              color={remaining_hours < 0 ? 'bad' : 'text'}
            >
              {formatCompactAmount(remaining_hours)}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {name}
            </Text>
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
});
