import type { DaySummary } from '@muster/domain/attendance/schemas';
import { isWorkedInFull } from '@muster/domain/timesheets/day-pay';
import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { useProfile } from '../../hooks/auth/useProfile';
import { WorkedLeaveNotice } from './WorkedLeaveNotice';

interface DayLeaveActionProps {
  day: DaySummary;
}

/** Offers leave for an absence, or its cancellation for a day that was worked. */
export function DayLeaveAction({ day }: DayLeaveActionProps) {
  const { t } = useTranslation('leave');
  const { company } = useProfile();
  const navigation = useNavigation();
  const { date } = day;
  const fullDayLeave = day.leave.find(leave => leave.unit === 'full');

  if (fullDayLeave && isWorkedInFull(day, company)) {
    return <WorkedLeaveNotice requestId={fullDayLeave.id} date={date} />;
  }
  return day.status === 'absent' ? (
    <TextButton
      icon={TreePalm}
      label={t('applyForDay')}
      onPress={() => navigation.navigate('LeaveForm', { date })}
    />
  ) : null;
}
