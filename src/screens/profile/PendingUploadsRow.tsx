import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/cards/SettingsRow';
import { useUnsentDrafts } from '../../hooks/drafts/useUnsentDrafts';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';

export function PendingUploadsRow() {
  const { t } = useTranslation(['profile', 'uploads']);
  const navigation = useNavigation();
  const { recordCount, refusedPunches } = usePendingUploads();
  const drafts = useUnsentDrafts();
  const queuedCount = recordCount + drafts.length;

  return (
    <SettingsRow
      icon={CloudUpload}
      label={t('uploads:title')}
      description={
        refusedPunches.length > 0
          ? t('uploads.refused', { count: refusedPunches.length })
          : undefined
      }
      value={queuedCount > 0 ? String(queuedCount) : t('uploads.none')}
      onPress={() => navigation.navigate('PendingUploads')}
    />
  );
}
