import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const { query, isHighlighted, openNotification } = useNotifications();

  return (
    <ListScreen
      title={t('title')}
      query={query}
      getItemKey={notification => notification.id}
      renderItem={notification => (
        <NotificationCard
          notification={notification}
          isUnread={isHighlighted(notification)}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={{ icon: Bell, title: t('empty.title'), message: t('empty.hint') }}
    />
  );
}
