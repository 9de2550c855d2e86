import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';

export function TimesheetLink() {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  return (
    <ListCard
      icon={ClipboardCheck}
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('Timesheet')}
    />
  );
}
