import { sessionEndpoints } from '@muster/domain/sessions/endpoints';
import type { Session } from '@muster/domain/sessions/schemas';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { ListCard } from '../../components/cards/ListCard';
import { ConfirmedAction } from '../../components/feedback/ConfirmedAction';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useFormat } from '../../hooks/format/useFormat';

interface SessionCardProps {
  session: Session;
}

export function SessionCard({ session }: SessionCardProps) {
  const { id, created_at, last_used_at, is_current } = session;
  const { t } = useTranslation(['profile', 'auth']);
  const { formatDateTime } = useFormat();
  const name = session.device_name ?? t('sessions.unnamed');
  const removal = useApiMutation(
    sessionEndpoints.deleteSession,
    t('sessions.done', { name }),
  );
  const details = [
    created_at && t('sessions.signedIn', { time: formatDateTime(created_at) }),
    !is_current &&
      t('sessions.lastUsed', { time: formatDateTime(last_used_at) }),
  ];

  return (
    <ListCard
      icon={Smartphone}
      iconColor={is_current ? 'good' : 'muted'}
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
      badge={
        is_current ? { label: t('sessions.current'), tone: 'good' } : undefined
      }
    >
      {!is_current && (
        <ConfirmedAction
          title={t('sessions.confirmTitle', { name })}
          message={t('sessions.confirmMessage')}
          confirmLabel={t('auth:signOut.action')}
          onConfirm={() => removal.mutateAsync({ params: { id } })}
        >
          {open => (
            <TextButton
              icon={LogOut}
              label={t('sessions.signOut')}
              color="bad"
              onPress={open}
            />
          )}
        </ConfirmedAction>
      )}
    </ListCard>
  );
}
