import type { LeaveAssessment } from '@muster/domain/leave/assessment';
import { findOverdrawnBalance } from '@muster/domain/leave/balance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormError } from '../../components/feedback/FormError';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';

interface LeaveViolationProps {
  assessment: LeaveAssessment;
}

export function LeaveViolation({ assessment }: LeaveViolationProps) {
  const { t } = useTranslation('leave');
  const { formatAmount } = useLeaveFormat();
  const getErrorMessage = useErrorMessage();
  const { violation, count, projectedBalances } = assessment;
  const overdrawn = findOverdrawnBalance(projectedBalances);
  const spansYears = count.charges.length > 1;

  const message =
    overdrawn && violation?.code === 'leave_balance_exceeded'
      ? t(spansYears ? 'preview.overBalanceInYear' : 'preview.overBalance', {
          requested: formatAmount(overdrawn.hours),
          available: formatAmount(overdrawn.availableHours),
          year: overdrawn.year,
        })
      : getErrorMessage(violation);

  return (
    <View style={styles.message}>
      <FormError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm },
});
