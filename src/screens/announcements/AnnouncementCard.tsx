import type { Announcement } from '@muster/domain/announcements/schemas';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { ListCard } from '../../components/cards/ListCard';
import { useOpenAnnouncement } from '../../hooks/announcements/useOpenAnnouncement';
import { useFormat } from '../../hooks/format/useFormat';
import { toPreviewText } from '../../utils/preview-text';

interface AnnouncementCardProps {
  announcement: Announcement;
}

export function AnnouncementCard({ announcement }: AnnouncementCardProps) {
  const { formatRelativeTime } = useFormat();
  const openAnnouncement = useOpenAnnouncement();
  return (
    <ListCard
      icon={Megaphone}
      title={announcement.title}
      subtitle={toPreviewText(announcement.body)}
      caption={formatRelativeTime(announcement.published_at)}
      isUnread={!announcement.read}
      onPress={() => openAnnouncement(announcement)}
    />
  );
}
