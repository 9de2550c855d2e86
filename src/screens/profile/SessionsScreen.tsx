import { sessionEndpoints } from '@muster/domain/sessions/endpoints';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { Text } from '../../components/text/Text';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { SessionCard } from './SessionCard';

export function SessionsScreen() {
  const { t } = useTranslation('profile');
  const query = usePagedQuery(sessionEndpoints.listSessions, { query: {} });
  return (
    <ListScreen
      title={t('sessions.title')}
      query={query}
      header={<Text color="muted">{t('sessions.hint')}</Text>}
      getItemKey={session => session.id}
      renderItem={session => <SessionCard session={session} />}
      empty={{ icon: Smartphone, title: t('sessions.empty') }}
    />
  );
}
