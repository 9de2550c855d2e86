import Camera from 'lucide-react-native/icons/camera';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ListCard } from '../../components/cards/ListCard';
import type { StatusBadgeProps } from '../../components/cards/StatusBadge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useScreenLayout } from '../../components/layout/useScreenLayout';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useUnsentDrafts } from '../../hooks/drafts/useUnsentDrafts';
import { useFormat } from '../../hooks/format/useFormat';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';
import { useUploadNow } from '../../hooks/outbox/useUploadNow';
import { translateErrorCode } from '../../i18n/translate-error';
import { spacing } from '../../themes/metrics';
import { DraftCard } from './DraftCard';
import { RefusedPunchCard } from './RefusedPunchCard';

export function PendingUploadsScreen() {
  const { t, i18n } = useTranslation(['uploads', 'common']);
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const drafts = useUnsentDrafts();
  const { uploadNow, isBusy } = useUploadNow();
  const uploads = usePendingUploads();
  const {
    queuedPunches,
    refusedPunches,
    pointCount,
    selfieCount,
    unreadableCount,
    errorCode,
  } = uploads;
  const hasQueuedRecords = uploads.recordCount > 0;
  const isEmpty =
    !hasQueuedRecords && !uploads.needsAttention && drafts.length === 0;
  const layout = useScreenLayout(hasQueuedRecords);
  const failureText = errorCode
    ? translateErrorCode(i18n, errorCode)
    : undefined;
  const badge: StatusBadgeProps = uploads.isUploading
    ? { label: t('status.uploading'), tone: 'neutral' }
    : { label: t('status.queued'), tone: 'waiting' };

  const header = (
    <View style={styles.header}>
      {uploads.needsAttention && (
        <SectionHeader title={t('sections.refused')} />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="bad"
          title={t('unreadable.title', { count: unreadableCount })}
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
      {drafts.length > 0 && <SectionHeader title={t('sections.drafts')} />}
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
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
      {selfieCount > 0 && (
        <ListCard
          icon={Camera}
          title={t('selfies.title', { count: selfieCount })}
          subtitle={t('selfies.message')}
          badge={badge}
        />
      )}
      {pointCount > 0 && (
        <ListCard
          icon={Route}
          title={t('points', { count: pointCount })}
          badge={badge}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('title')}
      footer={
        hasQueuedRecords && (
          <Button label={t('retry')} isBusy={isBusy} onPress={uploadNow} />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={CloudCheck}
          iconColor="good"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <FlatList
          tabIndex={0}
          data={queuedPunches}
          keyExtractor={punch => punch.id}
          renderItem={({ item: punch }) => (
            <ListCard
              icon={punch.type === 'in' ? LogIn : LogOut}
              title={t(`punch.${punch.type}`)}
              subtitle={formatDateTime(punch.taken_at)}
              badge={badge}
            />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={layout.contentStyle}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
