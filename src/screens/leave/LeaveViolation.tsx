import type { LeaveAssessment } from '@muster/domain/leave/assessment';
import { findOverdrawnBalance } from '@muster/domain/leave/spending';
import type { LeaveType } from '@muster/domain/leave/type-schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import type { LeaveDraft } from '../../hooks/leave/useLeaveDraft';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';

interface LeaveViolationProps {
  draft: LeaveDraft;
  assessment: LeaveAssessment;
  unpaidAlternative?: LeaveType;
}

export function LeaveViolation({
  draft,
  assessment,
  unpaidAlternative,
}: LeaveViolationProps) {
  const { t } = useTranslation('leave');
  const { formatInUnit } = useLeaveFormat();
  const getErrorMessage = useErrorMessage();
  const { form, terms } = draft;
  const { violation, count, projectedBalances } = assessment;

  function getMessage(): string {
    const overdrawn = findOverdrawnBalance(projectedBalances);
    if (!overdrawn || violation?.code !== 'leave_balance_exceeded') {
      return getErrorMessage(violation);
    }
    const { year, hours, availableHours } = overdrawn;
    const key = availableHours > 0 ? 'overBalance' : 'noBalance';
    return t(
      count.charges.length > 1 ? `preview.${key}InYear` : `preview.${key}`,
      {
        requested: formatInUnit(terms.unit, hours),
        available: formatInUnit(terms.unit, availableHours),
        year,
      },
    );
  }

  return (
    <View style={styles.message}>
      <FormError message={getMessage()} />
      {unpaidAlternative && (
        <TextButton
          label={t('unpaid.offer')}
          onPress={() => form.setValue('leave_type_id', unpaidAlternative.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm, alignItems: 'flex-start' },
});
