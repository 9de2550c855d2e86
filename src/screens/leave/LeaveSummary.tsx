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
import { getBalanceHeadline } from './balance-headline';
import { BalanceGrid } from './BalanceGrid';

function SummaryCard({ balance }: { balance: LeaveBalance }) {
  const { t } = useTranslation('leave');
  const { formatCompactAmount } = useLeaveFormat();
  const navigation = useNavigation();
  const { kind, hours, tone } = getBalanceHeadline(balance);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Tabs', { screen: 'Leave' })}
    >
      <Text variant="section" color={tone}>
        {formatCompactAmount(hours)}
      </Text>
      {tone && (
        <Text variant="caption" color={tone}>
          {t(`balance.${kind}`)}
        </Text>
      )}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {balance.name}
      </Text>
    </Card>
  );
}

interface LeaveSummaryProps {
  balances: readonly LeaveBalance[];
}

/** Home's "Leave left" section with its heading; absent without balances. */
export function LeaveSummary({ balances }: LeaveSummaryProps) {
  const { t } = useTranslation('leave');
  const balancesInUse = balances.filter(
    balance => balance.limited && isBalanceInUse(balance),
  );
  if (balancesInUse.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('summaryTitle')} />
      <BalanceGrid
        balances={balancesInUse}
        renderBalance={balance => <SummaryCard balance={balance} />}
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
