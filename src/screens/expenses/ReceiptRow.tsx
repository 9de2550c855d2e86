import type { Attachment } from '@muster/domain/media/attachment';
import { skipToken, useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useServices } from '../../hooks/app/useServices';
import { useChangeAnnouncement } from '../../hooks/feedback/useChangeAnnouncement';
import {
  toRejectionReason,
  type ReceiptRejection,
} from '../../services/expenses/receipt-files';
import {
  buildProgressKey,
  buildUploadQuery,
} from '../../services/media/attachments';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

const UPLOAD_STATUSES = {
  pending: 'uploading',
  success: 'uploaded',
  error: 'failed',
} as const;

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
  formatRejection(rejection: ReceiptRejection): string;
  onRemove(): void;
}

export function ReceiptRow({
  receipt,
  number,
  isDisabled,
  formatRejection,
  onRemove,
}: ReceiptRowProps) {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const services = useServices();
  const isOnline = useIsOnline();
  const upload = useQuery(buildUploadQuery(services, 'receipt', receipt));
  const { data: progress = 0 } = useQuery<number>({
    queryKey: buildProgressKey(receipt),
    queryFn: skipToken,
  });
  const label = t('receipts.numbered', { number });
  const status =
    upload.isError && !isOnline ? 'offline' : UPLOAD_STATUSES[upload.status];
  const reason = toRejectionReason(upload.error);
  const statusText = reason
    ? formatRejection({ name: receipt.name, reason })
    : t(`receipts.upload.${status}`);
  const uri = services.device.files.getUri(receipt.path);
  const source = upload.data
    ? {
        path: upload.data.path,
        previewUri: receipt.location === 'phone' ? uri : undefined,
      }
    : { uri };

  useChangeAnnouncement(`${label}, ${statusText}`);
  return (
    <View style={styles.row}>
      <Thumbnail {...source} mime={receipt.mime} label={label} />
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
      {status === 'failed' && !reason && (
        <IconButton
          icon={RotateCw}
          color="good"
          label={t('receipts.retry', { number })}
          onPress={() => upload.refetch()}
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
