import type { Announcement } from '@muster/domain/announcements/schemas';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/cards/ListCard';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { sizes, spacing } from '../../themes/metrics';
import { toPreviewText } from '../../utils/preview-text';

interface AnnouncementCardProps {
  announcement: Announcement;
}

export function AnnouncementCard({ announcement }: AnnouncementCardProps) {
  const { formatRelativeTime } = useFormat();
  const navigation = useNavigation();
  return (
    <ListCard
      icon={Megaphone}
      title={announcement.title}
      caption={formatRelativeTime(announcement.published_at)}
      isUnread={!announcement.read}
      onPress={() =>
        navigation.navigate('AnnouncementDetail', { id: announcement.id })
      }
    >
      <Text
        variant="caption"
        color="muted"
        numberOfLines={2}
        style={styles.preview}
      >
        {toPreviewText(announcement.body)}
      </Text>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: -spacing.xs, marginLeft: sizes.icon + spacing.md },
});
