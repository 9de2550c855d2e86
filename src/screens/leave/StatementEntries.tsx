import type { LeaveEntry } from '@muster/domain/leave/ledger-schemas';
import { getYear } from '@muster/domain/time/calendar';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { sizes, spacing } from '../../themes/metrics';

/** The row of a request or its cancellation opens that request. */
function EntryRow({ entry }: { entry: LeaveEntry }) {
  const { t } = useTranslation('leave');
  const { formatDateRange } = useFormat();
  const { formatChange } = useLeaveFormat();
  const navigation = useNavigation();
  const { kind, date, end_date = date, hours, leave_request_id: id } = entry;
  const period =
    kind === 'carry_forward'
      ? t('preview.fromYear', { year: getYear(date) - 1 })
      : formatDateRange(date, end_date);

  const content = (
    <>
      <View style={styles.labels}>
        <Text>{t(`statement.kinds.${kind}`)}</Text>
        <Text variant="caption" color="muted">
          {entry.reason ? `${period} · ${entry.reason}` : period}
        </Text>
      </View>
      <Text color={hours > 0 ? 'good' : 'text'}>{formatChange(hours)}</Text>
    </>
  );
  return id ? (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('LeaveDetail', { id })}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

interface StatementEntriesProps {
  entries: readonly LeaveEntry[];
}

export function StatementEntries({ entries }: StatementEntriesProps) {
  const { t } = useTranslation('leave');
  return (
    <Card>
      {entries.length === 0 && (
        <Text color="muted">{t('statement.empty')}</Text>
      )}
      {entries.map((entry, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <EntryRow entry={entry} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
});
