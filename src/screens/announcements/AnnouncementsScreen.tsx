import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsScreen() {
  const { t } = useTranslation('announcements');
  const { query, markListRead, isMarking } = useAnnouncements();

  return (
    <ListScreen
      title={t('title')}
      headerAction={
        query.data?.some(announcement => !announcement.read) && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={isMarking}
            onPress={markListRead}
          />
        )
      }
      query={query}
      getItemKey={announcement => announcement.id}
      renderItem={announcement => (
        <AnnouncementCard announcement={announcement} />
      )}
      empty={{
        icon: Megaphone,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
