import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ProgressRing } from '../../components/charts/ProgressRing';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import {
  splitLeaveHours,
  useLeaveFormat,
} from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';
import { getBalanceHeadline } from './balance-headline';

interface BalanceCardProps {
  balance: LeaveBalance;
  onPress(): void;
}

export function BalanceCard({ balance, onPress }: BalanceCardProps) {
  const { t } = useTranslation('leave');
  const { formatDecimal } = useFormat();
  const { formatAmount, formatCompactHours } = useLeaveFormat();
  const { name, entitled_hours, remaining_hours } = balance;
  const headline = getBalanceHeadline(balance);
  const { days, hours } = splitLeaveHours(headline.hours);
  const sign = balance.limited && remaining_hours < 0 ? '−' : '';
  const extraHours = (sign || '+') + formatCompactHours(hours);

  return (
    <Card onPress={onPress} style={styles.card}>
      <ProgressRing
        size="small"
        label={formatAmount(headline.hours)}
        value={remaining_hours}
        max={entitled_hours}
        title={days > 0 ? sign + formatDecimal(days) : '0'}
        caption={hours > 0 ? extraHours : undefined}
      />
      <View style={styles.texts}>
        <Text weight="medium" align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={headline.tone ?? 'muted'} align="center">
          {headline.kind === 'left'
            ? t('balance.ofTotal', { total: formatAmount(entitled_hours) })
            : t(`balance.${headline.kind}`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { alignSelf: 'stretch' },
});
