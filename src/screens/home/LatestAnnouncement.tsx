import type { Announcement } from '@muster/domain/announcements/schemas';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { IconText } from '../../components/text/IconText';
import { AnnouncementCard } from '../announcements/AnnouncementCard';

interface LatestAnnouncementProps {
  announcement: Announcement | null;
  unreadCount: number;
}

export function LatestAnnouncement({
  announcement,
  unreadCount,
}: LatestAnnouncementProps) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const label =
    unreadCount > 0
      ? t('announcements.seeAllUnread', { count: unreadCount })
      : t('common:actions.seeAll');

  return (
    <>
      <SectionHeader
        title={t('announcements.title')}
        action={{ label, onPress: () => navigation.navigate('Announcements') }}
      />
      {announcement ? (
        <AnnouncementCard announcement={announcement} />
      ) : (
        <Card>
          <IconText
            icon={Megaphone}
            color="muted"
            text={t('announcements.empty')}
          />
        </Card>
      )}
    </>
  );
}
