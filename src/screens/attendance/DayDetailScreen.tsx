import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { needsRegularization } from '../../hooks/attendance/day-outcome';
import { DayZoneContext } from '../../hooks/app/useTimeZone';
import { useAttendanceDay } from '../../hooks/attendance/useAttendanceDays';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useFormat } from '../../hooks/format/useFormat';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';
import type { ScreenProps } from '../../types/navigation';
import { DayLeaveAction } from '../leave/DayLeaveAction';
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
  const canRequest = useCanRequest();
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
      renderFooter={canRequest ? renderFooter : undefined}
    >
      {day => (
        <DayZoneContext value={day.plan.timezone}>
          <DayOverview day={day} />
          {canRequest && <DayLeaveAction day={day} />}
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
        </DayZoneContext>
      )}
    </DetailScreen>
  );
}
