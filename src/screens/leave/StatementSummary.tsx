import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { getBalanceHeadline } from './balance-headline';

interface StatementSummaryProps {
  balance: LeaveBalance;
  isCurrentYear: boolean;
}

/** The balance, what comes next, and what lapses. */
export function StatementSummary({
  balance,
  isCurrentYear,
}: StatementSummaryProps) {
  const { t } = useTranslation('leave');
  const { formatShortDate } = useFormat();
  const { formatAmount } = useLeaveFormat();
  const { year, next_credit, carry_forward_max_hours, lapsing_hours } = balance;
  const { kind, hours, tone } = getBalanceHeadline(balance);
  const isClosingBalance = kind === 'left' && !isCurrentYear;
  const outlook = [
    !balance.paid && t('unpaid.message'),
    next_credit &&
      t(kind === 'left' ? 'statement.nextCredit' : 'statement.nextEarned', {
        amount: formatAmount(next_credit.hours),
        date: formatShortDate(next_credit.date),
      }),
    isCurrentYear &&
      carry_forward_max_hours > 0 &&
      t('statement.carries', {
        amount: formatAmount(carry_forward_max_hours),
        year: year + 1,
      }),
  ].filter(Boolean);

  return (
    <>
      <Card style={styles.card}>
        <Text color="muted">
          {isClosingBalance
            ? t('statement.leftAtYearEnd')
            : t(`balance.${kind}`)}
        </Text>
        <Text variant="headline" color={tone}>
          {formatAmount(hours)}
        </Text>
        {outlook.length > 0 && (
          <Text variant="caption" color="muted">
            {outlook.join(' ')}
          </Text>
        )}
      </Card>
      {lapsing_hours > 0 && (
        <Notice
          tone={isCurrentYear ? 'waiting' : 'muted'}
          message={t(isCurrentYear ? 'statement.lapses' : 'statement.lapsed', {
            amount: formatAmount(lapsing_hours),
            date: formatShortDate(`${year}-12-31`),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
