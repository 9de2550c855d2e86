import type { Adjustment } from '@muster/domain/timesheets/schemas';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useTimesheetFormat } from '../../hooks/timesheets/useTimesheetFormat';
import { TimesheetRow } from './TimesheetRow';

function isLoss({
  paid_days,
  overtime_minutes,
  worked_minutes,
}: Adjustment): boolean {
  return (paid_days || overtime_minutes || worked_minutes) < 0;
}

export function Adjustments({ adjustments }: { adjustments: Adjustment[] }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const { listChanges } = useTimesheetFormat();
  const visibleAdjustments = adjustments.filter(
    adjustment => listChanges(adjustment).length > 0,
  );
  if (visibleAdjustments.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('adjustments.title')} />
      <Card>
        {visibleAdjustments.map((adjustment, index) => (
          <Fragment key={adjustment.date}>
            {index > 0 && <Divider />}
            <TimesheetRow
              date={adjustment.date}
              caption={t('adjustments.caption', {
                month: formatMonth(adjustment.month),
              })}
              captionTone="muted"
              onPress={() =>
                navigation.navigate('DayDetail', { date: adjustment.date })
              }
            >
              <Text color={isLoss(adjustment) ? 'bad' : 'good'}>
                {listChanges(adjustment).join(', ')}
              </Text>
            </TimesheetRow>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
