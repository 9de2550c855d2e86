import type { Attachment } from '@muster/domain/media/attachment';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { useReceiptUpload } from '../../hooks/expenses/useReceipts';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

const UPLOAD_TONES = {
  uploading: 'muted',
  uploaded: 'good',
  failed: 'bad',
  offline: 'waiting',
} as const;

interface ReceiptRowProps {
  receipt: Attachment;
  /** Counted from 1. */
  number: number;
  isDisabled: boolean;
  onRemove(): void;
}

export function ReceiptRow({
  receipt,
  number,
  isDisabled,
  onRemove,
}: ReceiptRowProps) {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const { status, progress, rejectionMessage, thumbnail, retryUpload } =
    useReceiptUpload(receipt);
  const label = t('receipts.numbered', { number });
  const statusText = rejectionMessage ?? t(`receipts.upload.${status}`);

  useChangeAnnouncement(`${label}, ${statusText}`);
  return (
    <View style={styles.row}>
      <Thumbnail {...thumbnail} mime={receipt.mime} label={label} />
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {receipt.name || label}
        </Text>
        <Text variant="caption" color={UPLOAD_TONES[status]}>
          {statusText}
        </Text>
        {status === 'uploading' && (
          <ProgressBar label={label} value={progress} max={1} />
        )}
      </View>
      {status === 'failed' && !rejectionMessage && (
        <IconButton
          icon={RotateCw}
          color="good"
          label={t('receipts.retry', { number })}
          onPress={retryUpload}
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
