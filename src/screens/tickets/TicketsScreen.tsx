import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { ListScreen } from '../../components/layout/ListScreen';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useTickets } from '../../hooks/tickets/useTickets';
import type { ScreenProps } from '../../types/navigation';
import { TicketCard } from './TicketCard';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const { t } = useTranslation(['tickets', 'common']);
  const isApproved = useIsApproved();
  const query = useTickets();

  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItemKey={ticket => ticket.id}
      renderItem={ticket => <TicketCard ticket={ticket} />}
      empty={{
        icon: LifeBuoy,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      footer={
        isApproved ? (
          <Button
            icon={Plus}
            label={t('new')}
            onPress={() => navigation.navigate('TicketForm')}
          />
        ) : (
          <Notice message={t('common:errors.not_approved')} />
        )
      }
    />
  );
}
