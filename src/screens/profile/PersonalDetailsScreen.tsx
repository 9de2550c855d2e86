import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useProfile } from '../../hooks/auth/useProfile';
import { useHome } from '../../hooks/home/useHome';
import type { ScreenProps } from '../../types/navigation';
import { ApprovalNotice } from '../home/ApprovalNotice';
import { PersonalDetails } from './PersonalDetails';

export function PersonalDetailsScreen({
  navigation,
}: ScreenProps<'PersonalDetails'>) {
  const { t } = useTranslation('profile');
  const query = { ...useHome(), data: useProfile() };
  const isApproved = useIsApproved();

  function openTicketForm() {
    navigation.navigate('TicketForm', {
      subject: t('details.ticketSubject'),
      category: 'profile',
    });
  }

  return (
    <DetailScreen
      title={t('details.title')}
      query={query}
      header={
        isApproved ? (
          <Notice tone="good" message={t('details.approved')} />
        ) : (
          <ApprovalNotice />
        )
      }
      renderFooter={() =>
        isApproved && (
          <Button
            variant="secondary"
            icon={LifeBuoy}
            label={t('details.askHr')}
            onPress={openTicketForm}
          />
        )
      }
    >
      {profile => <PersonalDetails profile={profile} />}
    </DetailScreen>
  );
}
