import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { needsRegularization } from '../../hooks/attendance/day-outcome';
import { useAttendanceDay } from '../../hooks/attendance/useAttendanceDays';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useFormat } from '../../hooks/format/useFormat';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';
import type { ScreenProps } from '../../types/navigation';
import { AskHrButton } from './AskHrButton';
import { DayHistory } from './DayHistory';
import { DayOverview } from './DayOverview';
import { DayPunches } from './DayPunches';
import { PunctualityCards } from './PunctualityCards';
import { IntervalsCard } from './IntervalsCard';

export function DayDetailScreen({
  navigation,
  route,
}: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormat();
  const isApproved = useIsApproved();
  const query = useAttendanceDay(date);
  const requests = useRegularizations({ from: date, to: date });

  function renderFooter(day: DaySummary) {
    return (
      <Button
        label={t('regularize')}
        variant={needsRegularization(day) ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Regularize', { date })}
      />
    );
  }

  return (
    <DetailScreen
      title={formatDate(date)}
      query={query}
      relatedQueries={[requests]}
      renderFooter={isApproved ? renderFooter : undefined}
    >
      {day => (
        <>
          <DayOverview day={day} />
          <DayPunches day={day} />
          {day.stretches.length > 0 && (
            <>
              <SectionHeader title={t('detail.calculation')} />
              <IntervalsCard day={day} />
              <PunctualityCards day={day} />
            </>
          )}
          <DayHistory requests={requests.data} />
          {isApproved && <AskHrButton date={date} />}
        </>
      )}
    </DetailScreen>
  );
}
