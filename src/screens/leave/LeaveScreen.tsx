import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ListCard } from '../../components/cards/ListCard';
import { Notice } from '../../components/feedback/Notice';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import { ListScreen } from '../../components/layout/ListScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useLeaveBalances } from '../../hooks/leave/useLeaveBalances';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { useLeaveRequests } from '../../hooks/leave/useLeaveRequests';
import { Balances } from './Balances';
import { LEAVE_TONES } from './leave-tones';

export function LeaveScreen() {
  const { t } = useTranslation(['leave', 'common']);
  const { formatTitle, formatPeriod } = useLeaveFormat();
  const navigation = useNavigation();
  const isApproved = useIsApproved();
  const balances = useLeaveBalances();
  const requests = useLeaveRequests();

  const header = (
    <>
      {balances.data ? (
        <Balances balances={balances.data} />
      ) : (
        <SectionFallback query={balances} />
      )}
      <Button
        icon={Plus}
        label={t('apply')}
        isDisabled={!isApproved || balances.data?.length === 0}
        onPress={() => navigation.navigate('LeaveForm')}
      />
      {!isApproved && <Notice message={t('common:errors.not_approved')} />}
      <SectionHeader title={t('applications')} />
    </>
  );

  return (
    <ListScreen
      query={requests}
      relatedQueries={[balances]}
      // Without any data, the list's own fallback stands for both queries.
      header={balances.data || requests.data ? header : null}
      getItemKey={request => request.id}
      renderItem={request => (
        <ListCard
          title={formatTitle(request)}
          subtitle={formatPeriod(request)}
          badge={{
            label: t(`status.${request.status}`),
            tone: LEAVE_TONES[request.status],
          }}
          onPress={() => navigation.navigate('LeaveDetail', { id: request.id })}
        />
      )}
      empty={{
        icon: TreePalm,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
