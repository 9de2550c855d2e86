import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { useFormat } from '../../hooks/format/useFormat';

interface AskHrButtonProps {
  date: string;
}

export function AskHrButton({ date }: AskHrButtonProps) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <TextButton
      icon={LifeBuoy}
      label={t('detail.askHr')}
      onPress={() =>
        navigation.navigate('TicketForm', {
          subject: t('detail.ticketSubject', { date: formatDate(date) }),
          category: 'attendance',
        })
      }
    />
  );
}
