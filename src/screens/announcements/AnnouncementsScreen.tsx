import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { useToast } from '../../hooks/feedback/useToast';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { AnnouncementCard } from './AnnouncementCard';

const { listAnnouncements, markAllRead } = announcementEndpoints;

export function AnnouncementsScreen() {
  const { t } = useTranslation('announcements');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const query = usePagedQuery(listAnnouncements, { query: {} });
  const { mutateAsync, isPending } = useApiMutation(
    markAllRead,
    t('markedAllRead'),
  );

  function markListRead() {
    mutateAsync({ params: { id: query.data?.[0]?.id ?? '' } }).catch(error =>
      showToast(getErrorMessage(error), 'bad'),
    );
  }

  return (
    <ListScreen
      title={t('title')}
      headerAction={
        query.data?.some(announcement => !announcement.read) && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={isPending}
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
