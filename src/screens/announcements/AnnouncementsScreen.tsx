import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { useToast } from '../../hooks/feedback/useToast';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsScreen() {
  const { t } = useTranslation('announcements');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { query, hasUnread, isMarkingAllRead, markAllRead } =
    useAnnouncements();

  function markAllReadWithFeedback() {
    markAllRead().then(
      () => showToast(t('markedAllRead')),
      error => showToast(getErrorMessage(error), 'bad'),
    );
  }

  return (
    <ListScreen
      title={t('title')}
      headerAction={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isDisabled={isMarkingAllRead}
            onPress={markAllReadWithFeedback}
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
