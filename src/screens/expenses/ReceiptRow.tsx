import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import type { QueuedReceipt } from '../../services/expenses/queued-receipt';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

const UPLOAD_TONES = {
  uploading: 'muted',
  uploaded: 'good',
  failed: 'bad',
  offline: 'waiting',
} as const;

interface ReceiptRowProps {
  receipt: QueuedReceipt;
  /** Counted from 1. */
  number: number;
  isDisabled: boolean;
  onRetry(): void;
  onRemove(): void;
}

export function ReceiptRow({
  receipt,
  number,
  isDisabled,
  onRetry,
  onRemove,
}: ReceiptRowProps) {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const { files } = useDevice();
  const isOnline = useIsOnline();
  const label = t('receipts.numbered', { number });
  const status =
    receipt.status === 'failed' && !isOnline ? 'offline' : receipt.status;
  const statusText = t(`receipts.upload.${status}`);
  const source =
    receipt.status === 'uploaded'
      ? {
          path: receipt.media.path,
          mime: receipt.media.mime,
          previewUri: receipt.file && files.getUri(receipt.file.path),
        }
      : { uri: files.getUri(receipt.file.path), mime: receipt.file.mime };

  useChangeAnnouncement(`${label}, ${statusText}`);
  return (
    <View style={styles.row}>
      <Thumbnail {...source} label={label} />
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {receipt.file?.name ?? label}
        </Text>
        <Text variant="caption" color={UPLOAD_TONES[status]}>
          {statusText}
        </Text>
        {receipt.status === 'uploading' && (
          <ProgressBar label={label} value={receipt.progress} max={1} />
        )}
      </View>
      {status === 'failed' && (
        <IconButton
          icon={RotateCw}
          color="good"
          label={t('receipts.retry', { number })}
          onPress={onRetry}
        />
      )}
      <IconButton
        icon={X}
        color="muted"
        label={t('receipts.remove', { number })}
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
}));
