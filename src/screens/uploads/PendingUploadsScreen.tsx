import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ListCard } from '../../components/cards/ListCard';
import type { StatusBadgeProps } from '../../components/cards/StatusBadge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useFormat } from '../../hooks/format/useFormat';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';
import { translateErrorCode } from '../../i18n/translate-error';
import { RefusedPunchCard } from './RefusedPunchCard';

export function PendingUploadsScreen() {
  const { t, i18n } = useTranslation(['uploads', 'common']);
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const uploads = usePendingUploads();
  const { queuedPunches, refusedPunches, pointCount, errorCode } = uploads;
  const hasQueuedRecords = queuedPunches.length + pointCount > 0;
  const needsAttention = refusedPunches.length + uploads.unreadableCount > 0;
  const failureText = errorCode
    ? translateErrorCode(i18n, errorCode)
    : undefined;
  const badge: StatusBadgeProps = uploads.isUploading
    ? { label: t('status.uploading'), tone: 'neutral' }
    : { label: t('status.queued'), tone: 'waiting' };

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        hasQueuedRecords && (
          <Button
            label={t('retry')}
            isBusy={uploads.isUploading}
            onPress={uploads.retryUpload}
          />
        )
      }
    >
      {!hasQueuedRecords && !needsAttention && (
        <EmptyState
          icon={CloudCheck}
          iconColor="good"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {needsAttention && <SectionHeader title={t('sections.refused')} />}
      {uploads.unreadableCount > 0 && (
        <Notice
          tone="bad"
          title={t('unreadable.title', { count: uploads.unreadableCount })}
          message={t('unreadable.message')}
          action={{
            label: t('dismiss'),
            onPress: uploads.dismissUnreadablePunches,
          }}
        />
      )}
      {refusedPunches.map(({ punch, rejectionCode }) => (
        <RefusedPunchCard
          key={punch.id}
          punch={punch}
          rejectionCode={rejectionCode}
          onDismiss={() => uploads.dismissRefusedPunch(punch.id)}
        />
      ))}
      {hasQueuedRecords && (
        <>
          <SectionHeader title={t('sections.queued')} />
          <Notice
            title={isOnline ? failureText : t('common:states.offlineTitle')}
            message={t('queuedMessage')}
          />
        </>
      )}
      {queuedPunches.map(punch => (
        <ListCard
          key={punch.id}
          icon={punch.type === 'in' ? LogIn : LogOut}
          title={t(`punch.${punch.type}`)}
          subtitle={formatDateTime(punch.taken_at)}
          badge={badge}
        />
      ))}
      {pointCount > 0 && (
        <ListCard
          icon={Route}
          title={t('points', { count: pointCount })}
          badge={badge}
        />
      )}
    </ScrollScreen>
  );
}
