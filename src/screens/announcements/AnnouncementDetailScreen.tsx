import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/cards/Divider';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { IconText } from '../../components/text/IconText';
import { LinkedText } from '../../components/text/LinkedText';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/announcements/useAnnouncement';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import type { ScreenProps } from '../../types/navigation';

export function AnnouncementDetailScreen({
  route,
}: ScreenProps<'AnnouncementDetail'>) {
  const { t } = useTranslation('announcements');
  const { formatDateTime } = useFormat();
  const { company } = useProfile();
  const query = useAnnouncement(route.params.id);

  return (
    <DetailScreen title={t('detailTitle')} query={query}>
      {announcement => (
        <>
          <Text role="heading" variant="title">
            {announcement.title}
          </Text>
          <IconText
            icon={Megaphone}
            iconColor="good"
            variant="caption"
            color="muted"
            text={t('byline', {
              company: company.name,
              time: formatDateTime(announcement.published_at),
            })}
          />
          <Divider />
          <LinkedText variant="input" text={announcement.body} />
        </>
      )}
    </DetailScreen>
  );
}
