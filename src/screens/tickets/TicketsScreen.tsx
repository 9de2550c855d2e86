import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ApprovedOnly } from '../../components/feedback/ApprovedOnly';
import { ListScreen } from '../../components/layout/ListScreen';
import { useTickets } from '../../hooks/tickets/useTickets';
import type { ScreenProps } from '../../types/navigation';
import { TicketCard } from './TicketCard';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const { t } = useTranslation('tickets');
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
        <ApprovedOnly>
          <Button
            icon={Plus}
            label={t('new')}
            onPress={() => navigation.navigate('TicketForm')}
          />
        </ApprovedOnly>
      }
    />
  );
}
