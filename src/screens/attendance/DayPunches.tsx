import type { DaySummary } from '@muster/domain/attendance/schemas';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { spacing } from '../../themes/metrics';
import { PunchRow } from './PunchRow';

interface DayPunchesProps {
  day: DaySummary;
}

/** Every punch of the day in time order, unpaired and voided ones included. */
export function DayPunches({ day }: DayPunchesProps) {
  const { t } = useTranslation('attendance');
  const punches = [
    ...day.punches,
    ...day.extra_punches,
    ...day.voided_punches,
  ].sort((a, b) => Date.parse(a.taken_at) - Date.parse(b.taken_at));
  if (punches.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('detail.punches')} />
      <Card style={styles.card}>
        {punches.map((punch, index) => (
          <Fragment key={punch.id}>
            {index > 0 && <Divider />}
            <PunchRow day={day} punch={punch} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
