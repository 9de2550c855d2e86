import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import { ListScreen } from '../../components/layout/ListScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useLeaveBalances } from '../../hooks/leave/useLeaveBalances';
import { useLeaveRequests } from '../../hooks/leave/useLeaveRequests';
import { Balances } from './Balances';
import { LeaveListCard } from './LeaveListCard';

export function LeaveScreen() {
  const { t } = useTranslation(['leave', 'common']);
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
      renderItem={request => <LeaveListCard request={request} />}
      empty={{
        icon: TreePalm,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
