import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { useLeaveRequests } from '../../hooks/leave/useLeaveRequests';

/** Offers leave for a date's unworked time, and shows the application once it is sent. */
export function AbsenceLeaveAction({ date }: { date: string }) {
  const { t } = useTranslation('leave');
  const navigation = useNavigation();
  const pendingRequest = useLeaveRequests().data?.find(
    ({ status, counted_dates }) =>
      status === 'pending' && counted_dates.includes(date),
  );

  return (
    <>
      {pendingRequest && (
        <Notice
          tone="waiting"
          icon={TreePalm}
          message={t('pendingForDay.message')}
          action={{
            label: t('pendingForDay.action'),
            onPress: () =>
              navigation.navigate('LeaveDetail', { id: pendingRequest.id }),
          }}
        />
      )}
      {pendingRequest?.unit !== 'full' && (
        <TextButton
          icon={TreePalm}
          label={t('applyForDay')}
          onPress={() => navigation.navigate('LeaveForm', { date })}
        />
      )}
    </>
  );
}
