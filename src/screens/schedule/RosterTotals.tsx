import type { RosterDay } from '@muster/domain/schedule/schemas';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Columns } from '../../components/layout/Columns';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';

const DAY_KINDS = ['work', 'week_off', 'holiday'] as const;

interface RosterTotalsProps {
  /** Not empty. */
  days: RosterDay[];
}

export function RosterTotals({ days }: RosterTotalsProps) {
  const { t } = useTranslation('schedule');
  const { formatDateRange } = useFormat();
  const { from, to } = getEnclosingRange(days);
  const totals = DAY_KINDS.map(kind => ({
    kind,
    count: days.filter(day => day.kind === kind).length,
  }));

  return (
    <Card>
      <Text color="good" weight="medium">
        {formatDateRange(from, to)}
      </Text>
      <Columns>
        {totals.map(({ kind, count }) => (
          <View key={kind} accessible>
            <Text variant="title">{count}</Text>
            <Text variant="caption" color="muted">
              {t(`roster.totals.${kind}`, { count })}
            </Text>
          </View>
        ))}
      </Columns>
    </Card>
  );
}
