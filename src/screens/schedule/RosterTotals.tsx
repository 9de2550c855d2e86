import type { RosterDay } from '@muster/domain/schedule/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Columns } from '../../components/layout/Columns';
import { Text } from '../../components/text/Text';

const DAY_KINDS: RosterDay['kind'][] = ['work', 'week_off', 'holiday'];

interface RosterTotalsProps {
  title: string;
  days: readonly RosterDay[];
}

export function RosterTotals({ title, days }: RosterTotalsProps) {
  const { t } = useTranslation('schedule');
  const totals = DAY_KINDS.map(kind => ({
    kind,
    count: days.filter(day => day.kind === kind).length,
  }));

  return (
    <Card>
      <Text color="good" weight="medium">
        {title}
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
