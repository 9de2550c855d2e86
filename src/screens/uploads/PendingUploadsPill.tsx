import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint } from '../../themes/colors';
import { radii, sizes, spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';

export function PendingUploadsPill() {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const {
    queuedPunches,
    refusedPunches,
    recordCount,
    unreadableCount,
    needsAttention,
    errorCode,
  } = usePendingUploads();
  // Other records count only after a failure, or the pill would flash at every point.
  const queuedCount = errorCode ? recordCount : queuedPunches.length;
  if (!needsAttention && queuedCount === 0) {
    return null;
  }

  const attentionLabel =
    refusedPunches.length > 0
      ? t('pill.refused', { count: refusedPunches.length })
      : t('pill.unreadable', { count: unreadableCount });
  const tone = needsAttention ? 'bad' : 'waiting';
  return (
    <Touchable
      onPress={() => navigation.navigate('PendingUploads')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: toTint(colors[tone]) }]}>
        <Icon
          icon={needsAttention ? CircleAlert : CloudUpload}
          color={tone}
          size={sizes.iconSmall}
        />
        <Text
          variant="caption"
          weight="medium"
          color={tone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {needsAttention
            ? attentionLabel
            : t('pill.queued', { count: queuedCount })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.pill,
  },
});
